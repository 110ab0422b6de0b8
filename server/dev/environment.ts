/** Settings that development, tests and benchmarks share. The secrets are public: they protect only invented data. */
export const DEVELOPMENT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  TOKEN_SECRET: 'development-only-token-secret-0123456789',
  MASTER_KEYS: `1:${Buffer.alloc(32, 'development-only').toString('base64')}`,
  MAIL_FROM: '장비로 <no-reply@jangbiro.example>',
};

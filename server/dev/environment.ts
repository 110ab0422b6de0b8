import type { MailInbox } from './mail-inbox.js';
import type { Workspace } from './workspace.js';

/** Settings that development, tests and benchmarks share. The secrets are public: they protect only invented data. */
export const DEVELOPMENT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  TOKEN_SECRET: 'development-only-token-secret-0123456789',
  MASTER_KEYS: `1:${Buffer.alloc(32, 'development-only').toString('base64')}`,
  MAIL_FROM: '장비로 <no-reply@jangbiro.example>',
  // Beside bundlers and browsers, a thread with a lower priority would miss the scan's deadline.
  THREAD_NICE_INCREMENT: '0',
};

type ServerEnvironment = Record<
  keyof typeof DEVELOPMENT_ENVIRONMENT | 'DATABASE_URL' | 'FILE_DIRECTORY' | 'SMTP_URL' | 'PUBLIC_URL',
  string
>;

/** Returns every required setting, for a server that uses `workspace` and `inbox`. */
export function createDevelopmentEnvironment(
  workspace: Workspace,
  inbox: MailInbox,
  publicUrl: string,
): ServerEnvironment {
  return {
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: workspace.databaseUrl,
    FILE_DIRECTORY: workspace.directory,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: publicUrl,
  };
}

import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { masterKeysSchema } from './storage/encryption.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().default(4000),
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  TOKEN_SECRET: z.string().min(32),
  MASTER_KEYS: masterKeysSchema,
  FILE_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url(),
  MAIL_FROM: z.string().min(1),
  OCR_THREAD_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.max(1, Math.floor(availableParallelism() / 2))),
  OCR_QUEUE_LENGTH: z.coerce.number().int().min(1).default(20),
  PDF_THREAD_COUNT: z.coerce.number().int().min(1).default(1),
  THREAD_NICE_INCREMENT: z.coerce.number().int().min(0).max(19).default(19),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export function loadConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

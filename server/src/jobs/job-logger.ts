import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (level, message, metadata) => {
    logger[PINO_LEVELS[level]]({ ...scope, error: metadata?.error }, message);
  });
}

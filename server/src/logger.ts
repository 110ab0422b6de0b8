import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits the other properties of `error`: a database error's `detail` and an SMTP error's `rejected` hold user data. */
function serializeError(error: Error & { code?: string }): Record<string, string | undefined> {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits the other properties of `error`: a database error's `detail` and an SMTP error's `rejected` hold user data. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { name, message, stack, cause } = error;
  return { type: name, code: 'code' in error ? error.code : undefined, message, stack, cause: serializeError(cause) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

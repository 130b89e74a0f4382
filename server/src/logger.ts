import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

import { ApiError } from './http/api-error.ts';

/**
 * Libraries put URLs, headers, query parameters and request bodies into an error's message and
 * properties. Only the message of an ApiError is written by this server, so only that one is kept.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    ...(error instanceof ApiError
      ? { message: error.message }
      : { stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')) }),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.warn({ error }, 'Message.')`, so that it passes through the serializer. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}

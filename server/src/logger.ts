import { DrizzleQueryError } from 'drizzle-orm';
import { pino, stdSerializers, stdTimeFunctions, type Logger } from 'pino';

import type { Settings } from './settings.ts';

export type { Logger };

/** Drizzle's error quotes the query's parameters, which can be megabytes of forecast. */
function serializeError(error: Error): unknown {
  return stdSerializers.err(
    error instanceof DrizzleQueryError && error.cause ? error.cause : error,
  );
}

/** Writes one JSON object a line to standard output. */
export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({
    level,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: serializeError },
  });
}

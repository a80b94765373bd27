import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

/**
 * Keeps only the name, code, message and stack. Other properties of driver and HTTP errors hold row
 * values, addresses and secret URLs, and a `DrizzleQueryError` has its parameters in its message.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  // pg-boss emits its errors as plain objects.
  if (typeof error !== "object" || error === null) return { message: String(error) };
  const { name, code, message, stack } = error as NodeJS.ErrnoException;
  return { name, code, message, stack };
}

/** Log an exception under the `error` key, which is the one that is sanitised. */
export function createLogger(level = "info", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

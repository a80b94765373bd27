import { DrizzleQueryError } from "drizzle-orm";

/** Unwraps a `DrizzleQueryError`, whose own message is the statement with its parameters. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Database error: ${getErrorMessage(error.cause)}`;
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join("; ");
  return error instanceof Error ? error.message : String(error);
}

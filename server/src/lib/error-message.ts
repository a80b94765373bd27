import { DrizzleQueryError } from "drizzle-orm";

/** Unwraps a `DrizzleQueryError`, whose own message is the statement with its parameters. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Database error: ${getErrorMessage(error.cause)}`;
  return error instanceof Error ? error.message : String(error);
}

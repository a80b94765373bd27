import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Connection exception, too many connections, and shutdown or start-up of PostgreSQL. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53300|57P0)/;

/** True if a query failed for lack of a connection, so that repeating it later can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return !(cause instanceof DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? "");
}

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: Pool };

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** Runs a query, either on the pool or inside a transaction. */
export type Executor = Database | Transaction;

/** JIT compilation costs more than it saves on these queries; the page cost assumes SSDs. */
const SESSION_SETTINGS =
  "-c jit=off -c random_page_cost=1.1 -c statement_timeout=60s -c timezone=UTC";

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    options: SESSION_SETTINGS,
    max: 16,
    connectionTimeoutMillis: 30_000,
  });
  // An `error` event without a listener ends the process. The pool listens only on idle clients;
  // the failure of a checked-out client reaches its caller through the rejected query.
  pool.on("error", (error) => logger.warn({ error }, "Idle database connection failed"));
  pool.on("connect", (client) => client.on("error", () => {}));
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Returns the row of a statement that always produces one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected one row, received 0");
  return row;
}

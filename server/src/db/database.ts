import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: Pool };

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** Runs a query, either on the pool or inside a transaction. */
export type Executor = Database | Transaction;

const SESSION_SETTINGS = [
  // JIT compilation costs more than it saves on these queries; the page cost assumes SSDs.
  "jit=off",
  "random_page_cost=1.1",
  "statement_timeout='60s'",
  // Releases the locks of a server that lost network access without closing its connections.
  "idle_in_transaction_session_timeout='60s'",
  "timezone=UTC",
];

/** A request times out before the app's 8-second timeout. A job can wait longer. */
const POOL_LIMITS = {
  requests: { max: 12, connectionTimeoutMillis: 5000 },
  jobs: { max: 16, connectionTimeoutMillis: 30_000 },
};

/**
 * Replaces Drizzle's `transaction` on a pool, which never releases a client whose `BEGIN` fails.
 * Each dropped connection could then shrink the pool permanently.
 */
function createTransactionRunner(pool: Pool): Database["transaction"] {
  const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>();
  return async (run, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError("begin", [], error);
    });
    try {
      const db = databasesByClient.get(client) ?? drizzle({ client, casing: "snake_case" });
      databasesByClient.set(client, db);
      return await db.transaction(run, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  purpose: keyof typeof POOL_LIMITS = "requests",
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    // PgBouncer rejects these as start-up options.
    onConnect: (client) =>
      client.query(SESSION_SETTINGS.map((setting) => `set ${setting};`).join("")),
    application_name: `sevline-${purpose}`,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...POOL_LIMITS[purpose],
  });
  // An `error` event without a listener ends the process. The pool listens only on idle clients;
  // the failure of a checked-out client reaches its caller through the rejected query.
  pool.on("error", (error) => logger.warn({ error }, "Idle database connection failed"));
  pool.on("connect", (client) => client.on("error", () => {}));
  const db = drizzle({ client: pool, casing: "snake_case" });
  return Object.assign(db, { transaction: createTransactionRunner(pool) });
}

/** Returns the row of a statement that always produces one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected one row, received 0");
  return row;
}

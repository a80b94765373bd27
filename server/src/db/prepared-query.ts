import type { Database } from "./database.ts";

/**
 * For queries that run on most requests. Drizzle builds the SQL once for each database, and
 * PostgreSQL parses it once for each connection. It also reuses a plan that it estimates to be no
 * worse, so a query whose cost is hard to estimate, such as a search, must not use it.
 */
export function definePreparedQuery<Query>(
  statementName: string,
  buildQuery: (db: Database) => { prepare(name: string): Query },
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db).prepare(statementName);
    queries.set(db, query);
    return query;
  };
}

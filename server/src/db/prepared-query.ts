import type { Database } from "./database.ts";

/**
 * Builds a query's SQL once for each database instead of once for each request. The statement is
 * unnamed, so PostgreSQL still plans it with the values of its placeholders.
 */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => { prepare(name: string): Query },
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db).prepare("");
    queries.set(db, query);
    return query;
  };
}

import { pipeline } from "node:stream/promises";

import { drizzle } from "drizzle-orm/node-postgres";
import { from as copyFrom } from "pg-copy-streams";

import type { Database, Transaction } from "../../db/database.ts";
import type { EpssFile } from "./epss-file.ts";

/** Runs `handleRows` in a transaction whose temporary table `epss_file` holds the file's rows. */
export async function withStagedFile<Result>(
  db: Database,
  file: EpssFile,
  handleRows: (tx: Transaction, rowCount: number) => Promise<Result>,
): Promise<Result> {
  // COPY needs the connection itself, which a transaction on the pool does not expose.
  const client = await db.$client.connect();
  try {
    return await drizzle({ client, casing: "snake_case" }).transaction(async (tx) => {
      // `work_mem` keeps the joins of two full files in memory.
      await client.query(`
        set local work_mem = '64MB';
        create temporary table epss_file (cve_id text, score float8, percentile float8)
        on commit drop
      `);
      const copyStream = client.query(copyFrom("copy epss_file from stdin (format csv)"));
      await pipeline(file.rowChunks, copyStream);
      await client.query("analyze epss_file");
      return handleRows(tx, copyStream.rowCount);
    });
  } finally {
    client.release();
  }
}

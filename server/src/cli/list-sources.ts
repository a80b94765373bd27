import { eq } from "drizzle-orm";

import { connectDatabase } from "../db/database.ts";
import { getSourceHealth } from "../features/sources/source-health.ts";
import { sources } from "../features/sources/tables.ts";
import { systemClock } from "../lib/clock.ts";
import { createLogger } from "../lib/logger.ts";

/** Returns the health of each active source, with the technical cause of its last failure. */
export async function listSources({ DATABASE_URL }: NodeJS.ProcessEnv): Promise<object[]> {
  if (!DATABASE_URL) throw new Error("DATABASE_URL is required");
  const db = connectDatabase(DATABASE_URL, createLogger("silent"));
  try {
    const rows = await db
      .select()
      .from(sources)
      .where(eq(sources.active, true))
      .orderBy(sources.id);
    return rows.map((row) => ({
      id: row.id,
      ...getSourceHealth(row, systemClock.now()),
      lastSuccessAt: row.lastSuccessAt,
      lastError: row.lastError,
      consecutiveFailureCount: row.consecutiveFailureCount,
      lastFetchedAt: row.lastFetchedAt,
      nextPollAt: row.nextPollAt,
    }));
  } finally {
    await db.$client.end();
  }
}

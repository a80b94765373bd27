import type { Context } from "./context.ts";
import { connectDatabase } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { loadKeys } from "./features/secrets/load-keys.ts";
import type { SourceDefinition } from "./features/sources/source-definition.ts";
import { syncCatalogue } from "./features/sources/sync-catalogue.ts";
import { startJobQueue } from "./jobs/job-queue.ts";
import { createMetrics } from "./lib/metrics.ts";
import { workers } from "./workers.ts";

const JOB_DRAIN_TIMEOUT_MS = 20_000;

/** The options that an entry point provides; the rest of the context is built from them. */
export interface ContextOptions extends Pick<Context, "config" | "clock" | "logger" | "gateways"> {
  catalogue: SourceDefinition[];
}

/** Migrates the database, stores the catalogue and connects to the job queue. */
export async function openContext({ catalogue, ...options }: ContextOptions): Promise<Context> {
  const { config, logger } = options;
  await migrateDatabase(config.DATABASE_URL);
  const db = connectDatabase(config.DATABASE_URL, logger);
  const jobs = workers.map((worker) => worker.job);
  return {
    ...options,
    db,
    keys: await loadKeys(db, config),
    metrics: createMetrics(),
    sources: await syncCatalogue(db, catalogue),
    jobQueue: await startJobQueue(config.DATABASE_URL, jobs, logger),
  };
}

/** Waits for running jobs, then closes every database connection. */
export async function closeContext(context: Context): Promise<void> {
  await context.jobQueue.stop({ timeout: JOB_DRAIN_TIMEOUT_MS });
  await context.db.$client.end();
}

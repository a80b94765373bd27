import type { Logger } from "pino";

import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { SourceDefinition } from "./features/sources/source-definition.ts";
import type { Gateways } from "./gateways/gateways.ts";
import type { JobQueue } from "./jobs/job-queue.ts";
import type { Clock } from "./lib/clock.ts";
import type { Metrics } from "./lib/metrics.ts";
import type { Keys } from "./lib/secrets.ts";

/** Everything that a route or a job depends on. */
export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  gateways: Gateways;
  keys: Keys;
  metrics: Metrics;
  db: Database;
  jobQueue: JobQueue;
  /** Every known source by id, including inactive ones that stored items still name. */
  sources: ReadonlyMap<string, SourceDefinition>;
}

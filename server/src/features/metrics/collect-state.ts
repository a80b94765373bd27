import { eq, sql } from "drizzle-orm";
import { Gauge, Registry } from "prom-client";

import type { Context } from "../../context.ts";
import { getSourceHealth } from "../sources/source-health.ts";
import { sources } from "../sources/tables.ts";

async function collectSources({ db, clock }: Context, registry: Registry): Promise<void> {
  const lastSuccessTime = new Gauge({
    name: "sevline_source_last_success_timestamp_seconds",
    help: "Time of the source's last successful poll, or 0 before the first.",
    labelNames: ["source"],
    registers: [registry],
  });
  const isDelayed = new Gauge({
    name: "sevline_source_delayed",
    help: "1 while the source is failing, unpolled or unusually silent.",
    labelNames: ["source"],
    registers: [registry],
  });
  for (const row of await db.select().from(sources).where(eq(sources.active, true))) {
    const labels = { source: row.id };
    lastSuccessTime.set(labels, (row.lastSuccessAt?.getTime() ?? 0) / 1000);
    isDelayed.set(labels, Number(getSourceHealth(row, clock.now()).status === "delayed"));
  }
}

async function collectQueues({ db }: Context, registry: Registry): Promise<void> {
  const queueDepth = new Gauge({
    name: "sevline_queue_depth",
    help: "Jobs that are due and have not started.",
    labelNames: ["queue"],
    registers: [registry],
  });
  const { rows } = await db.execute<{ name: string; depth: number }>(sql`
    select queue.name, count(job.id)::int as depth
    from pgboss.queue
    left join pgboss.job
      on job.name = queue.name and job.state < 'active' and job.start_after <= now()
    group by queue.name`);
  for (const { name, depth } of rows) queueDepth.set({ queue: name }, depth);
}

/** Reads the gauges from the database, so every process reports the same values. */
export async function collectState(context: Context): Promise<Registry> {
  const registry = new Registry();
  await Promise.all([collectSources(context, registry), collectQueues(context, registry)]);
  return registry;
}

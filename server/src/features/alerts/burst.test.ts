import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import {
  buildUnrelatedEntries,
  createSubscriber,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import type { Severity } from "../../lib/severity.ts";
import { assignStoriesJob } from "../stories/jobs.ts";
import { createAlerts } from "./create-alerts.ts";
import { deliverPushes } from "./deliver-pushes.ts";
import {
  type AlertRequest,
  createAlertsJob,
  deliverPushesJob,
  PRIORITIES,
  type PushRequest,
} from "./jobs.ts";
import { matchItems } from "./match-items.ts";
import { releasePushes } from "./schedule-pushes.ts";
import { alertDeliveries } from "./tables.ts";

const { server, pushGateway } = setUpAlertServer();

const buildEntries = (count: number, statedSeverity: Severity) =>
  buildUnrelatedEntries(count, { statedSeverity });
const listPushTitles = () => pushGateway.sends.map(({ payload }) => payload.title);

/** Imports three batches of 20 High and 3 Critical items, and splits each into jobs. */
async function importBurst() {
  for (const _ of range(3)) {
    await storeTestEntries(server, [...buildEntries(20, "high"), ...buildEntries(3, "critical")]);
    await matchItems(server.context, await takeItemChanges(server));
  }
}

/** Runs the `create-alerts` job that a worker would take next, and returns its items' severity. */
async function runNextAlertJob() {
  const { jobQueue } = server.context;
  const [job] = await jobQueue.fetch<AlertRequest>(createAlertsJob.name, {
    ignoreStartAfter: true,
  });
  if (job === undefined) return null;
  await createAlerts(server.context, job.data);
  await jobQueue.complete(createAlertsJob.name, job.id);
  return job.data.changes[0]!.current.severity;
}

/** Runs the queued `deliver-pushes` jobs only. */
async function runPushJobs() {
  const { jobQueue } = server.context;
  for (const job of await jobQueue.fetch<PushRequest>(deliverPushesJob.name, { batchSize: 10 })) {
    await deliverPushes(server.context, job.data, { retryCount: 0 });
    await jobQueue.complete(deliverPushesJob.name, job.id);
  }
}

/** Imports a burst and creates its alerts. Returns each job's severity, in the order of running. */
async function createBurstAlerts() {
  await importBurst();
  const severities = [];
  for (let severity; (severity = await runNextAlertJob());) severities.push(severity);
  return severities;
}

describe("a burst", () => {
  it("creates the alerts of every batch's Critical items first", async () => {
    await createSubscriber(server);
    const severities = await createBurstAlerts();

    expect(severities).toEqual(["critical", "critical", "critical", "high", "high", "high"]);
  });

  it("sends a user one Critical push, a summary of the other Critical items and one of the rest", async () => {
    await createSubscriber(server, { name: "All" });
    await createBurstAlerts();
    await server.runJobs({ withRetries: true });

    expect(listPushTitles()).toEqual([
      "Critical · All",
      "8 new alerts, 8 Critical",
      "60 new alerts",
    ]);
  });

  it("leaves no delivery pending", async () => {
    await createSubscriber(server);
    await createSubscriber(server, { severities: ["critical"] });
    await createBurstAlerts();
    await server.runJobs({ withRetries: true });

    const deliveries = await server.context.db.select().from(alertDeliveries);
    expect(deliveries.map(({ status }) => status)).toEqual(range(78).map(() => "sent"));
  });

  it("sends one Critical push before any create-alerts job runs", async () => {
    await createSubscriber(server, { name: "All" });
    await importBurst();
    await runPushJobs();

    expect(listPushTitles()).toEqual(["Critical · All"]);
  });

  it("sends a first Critical push to a user whom only a later batch matches", async () => {
    await createSubscriber(server, { name: "Routers", keywords: ["router"] });
    await createSubscriber(server, { name: "All" });
    await importBurst();
    await storeTestEntries(server, [
      ...buildEntries(20, "high"),
      { title: "Flaw in a router", statedSeverity: "critical" },
    ]);
    await matchItems(server.context, await takeItemChanges(server));
    await runPushJobs();

    expect(listPushTitles().toSorted()).toEqual(["Critical · All", "Critical · Routers"]);
  });

  it("holds its other pushes while alerts remain to be created", async () => {
    await createSubscriber(server);
    await importBurst();
    await runNextAlertJob();
    await releasePushes(server.context, { priority: PRIORITIES.urgentBurst });
    await runPushJobs();

    expect(listPushTitles()).toHaveLength(1);
  });

  it("sends a first Critical push again in the next burst", async () => {
    await createSubscriber(server, { name: "All" });
    await createBurstAlerts();
    await server.runJobs({ withRetries: true });
    await importBurst();
    await runPushJobs();

    expect(listPushTitles().slice(3)).toEqual(["Critical · All"]);
  });

  it("does not delay or summarise the push of an unrelated item", async () => {
    await createSubscriber(server, { name: "All" });
    await createBurstAlerts();
    await publishEntries(server, [{ statedSeverity: "low" }]);

    expect(listPushTitles()).toContain("Low · All");
  });

  it("matches an unrelated item before its own queued batches", async () => {
    await storeTestEntries(server, buildEntries(21, "high"));
    await storeTestEntries(server, buildEntries(1, "low"));

    const [job] = await server.context.jobQueue.fetch<{ changes: [] }>(assignStoriesJob.name);
    expect(job!.data.changes).toHaveLength(1);
  });

  it("queues no job for items that fire no rule", async () => {
    await createSubscriber(server, { keywords: ["router"] });

    expect(await createBurstAlerts()).toEqual([]);
  });
});

import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { setUpEpssHost } from "../../../test/epss-host.ts";
import { storeTestEntries } from "../../../test/test-items.ts";
import { buildCveRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import {
  followProduct,
  getFirstTask,
  getTaskSummary,
  listCveInKev,
  listTasks,
  publishCve,
  resolveTasks,
  TASK_CVE_ID,
} from "../../../test/test-tasks.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { createAlertsJob } from "../alerts/jobs.ts";
import { saveRecords } from "../ingestion/save-cves.ts";
import { syncCveTasks } from "./sync-follows.ts";
import { tasks } from "./tables.ts";

const OLD_TIME = "2020-01-01T00:00:00.000Z";

const server = setUpTestServer();
const epssHost = setUpEpssHost(server);
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function publishUnscoredHighCve() {
  await publishCve(server, { score: null });
  await storeTestEntries(server, [{ cveIds: [TASK_CVE_ID], statedSeverity: "high" }]);
  await server.runJobs();
}

test("a follow lists its tasks before any job has run", async () => {
  await publishCve(server);
  await followProduct(user, "7.4.2");

  expect(await listTasks(user)).toMatchObject([
    {
      cveId: TASK_CVE_ID,
      productId: "fortios",
      priority: "planned",
      versionStatus: "affected",
      fixedVersion: "7.4.3",
    },
  ]);
});

test("a follow gets its tasks without a request for them", async () => {
  await publishCve(server);
  await followProduct(user);
  await server.runJobs();

  expect(await server.context.db.$count(tasks)).toBe(1);
});

test("concurrent first requests open a task once", async () => {
  await publishCve(server);
  await followProduct(user);
  await Promise.all([listTasks(user), getTaskSummary(user), server.runJobs()]);

  expect((await getFirstTask(user)).history).toHaveLength(1);
});

describe("with an affected version", () => {
  beforeEach(async () => {
    await followProduct(user, "7.4.2");
    await server.runJobs();
  });

  test("a new Critical CVE opens a task", async () => {
    await publishCve(server);

    expect((await getFirstTask(user)).history).toMatchObject([
      { type: "opened", reason: "critical", isAutomatic: true, author: null },
    ]);
  });

  test("a Medium CVE opens a task once it is rescored High", async () => {
    await publishCve(server, { score: 5 });
    expect(await listTasks(user)).toEqual([]);

    await publishCve(server, { score: 7 });
    expect(await listTasks(user)).toMatchObject([{ severity: "high" }]);
  });

  test("a task stays open when its CVE is rescored Medium", async () => {
    await publishCve(server);
    await publishCve(server, { score: 5 });

    expect(await listTasks(user)).toMatchObject([{ severity: "medium" }]);
  });

  test("an unscored CVE opens a task by the severity that an advisory states", async () => {
    await publishUnscoredHighCve();

    expect(await listTasks(user)).toMatchObject([{ severity: "high", cvssScore: null }]);
  });

  test("a first score below High withdraws the task", async () => {
    await publishUnscoredHighCve();
    await publishCve(server, { score: 5 });

    expect((await getFirstTask(user)).history[0]).toMatchObject({
      type: "withdrawn",
      reason: "low_score",
    });
  });

  test("a CVE of any age that was listed long ago opens a task", async () => {
    await publishCve(server, { publishedAt: OLD_TIME });
    await listCveInKev(server, { kevDateAdded: "2021-11-03", kevDueDate: "2021-11-17" });

    expect(await listTasks(user)).toMatchObject([{ priority: "now", kevDueDate: "2021-11-17" }]);
  });

  test("an EPSS import moves a task to Act now", async () => {
    await publishCve(server);
    await epssHost.importDay("2027-01-10", { [TASK_CVE_ID]: 0.12 });
    await server.runJobs();

    expect(await listTasks(user)).toMatchObject([{ priority: "now", priorityReason: "epss" }]);
  });

  test("a corrected range moves a task to not_listed", async () => {
    await publishCve(server);
    await publishCve(server, { fixedIn: "7.4.1" });

    expect(await getTaskSummary(user)).toMatchObject({ plannedCount: 0, notListedCount: 1 });
  });

  test("a rejection withdraws a task and keeps its history", async () => {
    await publishCve(server);
    await publishCve(server, { isRejected: true });

    expect(await getFirstTask(user)).toMatchObject({
      status: "withdrawn",
      history: [{ type: "withdrawn", reason: "cve_rejected" }, { type: "opened" }],
    });
  });

  test("a withdrawn task opens again with its restored CVE", async () => {
    await publishCve(server);
    await publishCve(server, { isRejected: true });
    await publishCve(server);

    expect(await listTasks(user)).toHaveLength(1);
  });

  test("a rejection keeps a decision", async () => {
    await publishCve(server);
    await resolveTasks(user, { note: "Change 4417" });
    await publishCve(server, { isRejected: true });

    expect(await listTasks(user, { status: "resolved" })).toMatchObject([
      { decision: { note: "Change 4417" } },
    ]);
  });

  test("an accepted risk reopens when the CVE becomes exploited", async () => {
    await publishCve(server);
    await resolveTasks(user, { resolution: "risk_accepted" });
    await listCveInKev(server);

    expect(await getFirstTask(user)).toMatchObject({
      status: "open",
      decision: null,
      history: [{ type: "reopened", reason: "exploited" }, { resolution: "risk_accepted" }, {}],
    });
  });

  test("a risk that was accepted while exploited stays accepted", async () => {
    await publishCve(server);
    await listCveInKev(server);
    await resolveTasks(user, { resolution: "risk_accepted" });
    await listCveInKev(server, { kevDueDate: "2027-01-12" });

    expect(await listTasks(user)).toEqual([]);
  });

  test("a remediated task stays resolved when the CVE becomes exploited", async () => {
    await publishCve(server);
    await resolveTasks(user);
    await listCveInKev(server);

    expect(await listTasks(user)).toEqual([]);
  });
});

test("a CVE that does not list the version gets a not_listed task", async () => {
  await publishCve(server);
  await followProduct(user, "7.4.3");

  expect(await listTasks(user)).toEqual([]);
  expect(await listTasks(user, { status: "not_listed" })).toHaveLength(1);
});

test("clearing the version opens a not_listed task", async () => {
  await publishCve(server);
  await followProduct(user, "7.4.3");
  await server.runJobs();
  await followProduct(user, null);

  expect(await listTasks(user)).toHaveLength(1);
});

describe("adding manually", () => {
  const body = { cveId: TASK_CVE_ID, productId: "fortios" };

  test.each([
    ["is old and Low", { score: 2, publishedAt: OLD_TIME }],
    ["does not list the version", { fixedIn: "7.4.1" }],
    ["names another product", { vendor: "OpenSSL", product: "OpenSSL" }],
  ])("opens a manual task for a CVE that %s", async (_name, fields) => {
    await publishCve(server, fields);
    await followProduct(user, "7.4.2");
    await user.api.post("/tasks").send(body).expect(201);
    await publishCve(server, { ...fields, description: "Edited." });

    expect(await getFirstTask(user)).toMatchObject({
      status: "open",
      history: [{ reason: "added_by_hand", author: { email: user.email } }],
    });
  });

  test("keeps a decision", async () => {
    await publishCve(server);
    await followProduct(user);
    await resolveTasks(user);

    expect((await user.api.post("/tasks").send(body)).body.status).toBe("resolved");
  });

  test("needs a followed product", async () => {
    await publishCve(server);

    expect((await user.api.post("/tasks").send(body)).body.fieldErrors).toHaveProperty("productId");
  });

  test("needs a CVE with a record", async () => {
    await followProduct(user);

    expect((await user.api.post("/tasks").send(body)).body.fieldErrors).toHaveProperty("cveId");
  });
});

describe("a sync of several batches", () => {
  const CVE_COUNT = 501;

  beforeEach(async () => {
    await followProduct(user);
    await followProduct(await createTestUser(server));
    const records = range(CVE_COUNT).map((index) =>
      buildCveRecord({
        id: `CVE-2027-${1000 + index}`,
        metrics: [{ scorer: "nvd", version: "3.1", score: 9.8, vector: "" }],
        affected: [{ vendor: "Fortinet", product: "FortiOS", versions: [] }],
      }),
    );
    await saveRecords(server.context, "nvd", records, { shouldAlert: false });
    await server.context.jobQueue.deleteAllJobs();
    await server.context.jobQueue.send(createAlertsJob.name, { changes: [], priority: 0 });
    await syncCveTasks(
      server.context,
      records.map(({ id }) => id),
    );
  });

  test("waits while the alerts of a burst are being created", async () => {
    expect(await server.context.db.$count(tasks)).toBe(0);
  });

  test("opens every task after the burst", async () => {
    await server.runJobs({ withRetries: true });

    expect(await server.context.db.$count(tasks)).toBe(2 * CVE_COUNT);
  });
});

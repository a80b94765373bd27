import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { range, uniq } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { listStoredItems, storeTestEntries } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { BREACH_REPORTS } from "../../../../test/test-stories.ts";
import { createTestUser } from "../../../../test/test-users.ts";
import type { Context } from "../../../context.ts";
import { matchItemsJob } from "../../alerts/jobs.ts";
import { type AssignmentRequest, assignStoriesJob } from "../jobs.ts";
import { storyDocuments } from "../tables.ts";
import { assignAndMatchItems, assignStories } from "./assign-stories.ts";
import { withStoryIndex } from "./index-cache.ts";
import { maintainStories } from "./maintain-stories.ts";

const server = setUpTestServer();

const CVE_ID = "CVE-2027-1001";
const SOURCE_IDS = ["news", "regulator", "cert"];

function storeReport(index: number, shouldAlert = true) {
  const options = { sourceId: SOURCE_IDS[index], shouldAlert };
  return storeTestEntries(server, [BREACH_REPORTS[index]!], options);
}

async function takeRequest() {
  const [job] = await server.context.jobQueue.fetch<AssignmentRequest>(assignStoriesJob.name);
  return job!.data;
}

async function countStories() {
  return uniq((await listStoredItems(server)).map(({ storyId }) => storyId)).length;
}

/** A worker on the same database, with no cached index. */
function createWorkerContext(): Context {
  return { ...server.context, db: drizzle(server.context.db.$client, { casing: "snake_case" }) };
}

describe("assignment", () => {
  it("gives three reports one card in Latest", async () => {
    for (const index of range(3)) await storeReport(index);
    await server.runJobs();

    const { api } = await createTestUser(server);
    const { body } = await api.get("/items").expect(200);
    expect(body.items).toMatchObject([{ story: { itemCount: 3 } }]);
  });

  it("precedes matching", async () => {
    const { jobQueue } = server.context;
    await storeReport(0);
    expect(await jobQueue.fetch(matchItemsJob.name)).toHaveLength(0);

    await assignAndMatchItems(server.context, await takeRequest());
    expect(await jobQueue.fetch(matchItemsJob.name)).toHaveLength(1);
  });

  it("covers a first import, which alerts no one", async () => {
    for (const index of range(2)) await storeReport(index, false);
    for (const _ of range(2)) await assignAndMatchItems(server.context, await takeRequest());

    expect(await countStories()).toBe(1);
    expect(await server.context.jobQueue.fetch(matchItemsJob.name)).toHaveLength(0);
  });

  it("processes a small change before the queued batches of a first import", async () => {
    await storeReport(0, false);
    await storeReport(1);

    expect((await takeRequest()).changes).toHaveLength(1);
  });

  it("joins an article to its flaw when an edit adds the CVE", async () => {
    const article = { externalId: "article", title: "Router flaw exploited" };
    const listing = { kind: "kev_listing" as const, cveIds: [CVE_ID] };
    await storeTestEntries(server, [listing], { sourceId: "cisa-kev" });
    await storeTestEntries(server, [article]);
    await server.runJobs();
    server.clock.advance({ hours: 2 });

    await storeTestEntries(server, [{ ...article, cveIds: [CVE_ID] }]);
    await server.runJobs();

    expect(await countStories()).toBe(1);
  });

  it("changes nothing when its job runs again", async () => {
    for (const index of range(2)) await storeReport(index);
    const request = await takeRequest();
    await assignAndMatchItems(server.context, request);
    await server.runJobs();
    const expectedItems = await listStoredItems(server);

    await assignAndMatchItems(createWorkerContext(), request);

    expect(await listStoredItems(server)).toEqual(expectedItems);
  });
});

describe("a failing assignment", () => {
  async function storeReportsWhileFailing() {
    const { db } = server.context;
    await db.execute(sql`alter table ${storyDocuments} add constraint failure check (false)`);
    try {
      for (const index of range(2)) await storeReport(index);
      for (const _ of range(2)) await assignAndMatchItems(server.context, await takeRequest());
    } finally {
      await db.execute(sql`alter table ${storyDocuments} drop constraint failure`);
    }
  }

  it("does not delay matching", async () => {
    await storeReportsWhileFailing();

    const jobs = await server.context.jobQueue.fetch(matchItemsJob.name, { batchSize: 10 });
    expect(jobs).toHaveLength(2);
  });

  it("is retried", async () => {
    await storeReportsWhileFailing();
    await server.runJobs();

    expect(await countStories()).toBe(1);
  });
});

describe("several workers", () => {
  it("that assign three reports immediately make one story", async () => {
    for (const index of range(3)) await storeReport(index);
    const requests = [await takeRequest(), await takeRequest(), await takeRequest()];

    await Promise.all(
      requests.map((request) => assignAndMatchItems(createWorkerContext(), request)),
    );

    expect(await countStories()).toBe(1);
  });

  it("use an article that another added after they cached the index", async () => {
    await storeTestEntries(server, [{}]);
    await server.runJobs();
    await storeReport(0);
    await assignAndMatchItems(createWorkerContext(), await takeRequest());

    await storeReport(1);
    await server.runJobs();

    expect(await countStories()).toBe(2);
  });
});

describe("the index", () => {
  it("discards a merge that was rolled back", async () => {
    for (const index of range(2)) await storeReport(index);
    await assignAndMatchItems(server.context, await takeRequest());
    const request = await takeRequest();
    const failedAttempt = withStoryIndex(server.context, async (tx, index) => {
      await assignStories(server.context, tx, index, request.itemIds);
      await tx.execute(sql`select 1 / 0`);
    });
    await expect(failedAttempt).rejects.toThrow("1 / 0");

    await assignAndMatchItems(server.context, request);

    expect(await countStories()).toBe(1);
  });

  it("keeps an article for 14 days", async () => {
    await storeReport(0);
    await server.runJobs();
    server.clock.advance({ days: 2 });
    await storeTestEntries(server, [{}]);
    await server.runJobs();
    server.clock.advance({ days: 13 });

    await maintainStories(server.context, new AbortController().signal);

    expect(await server.context.db.$count(storyDocuments)).toBe(1);
  });
});

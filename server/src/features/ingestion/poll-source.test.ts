import { addSeconds } from "date-fns";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { setUpLoopbackHost } from "../../../test/loopback-host.ts";
import { buildRss, buildRssItem } from "../../../test/test-feeds.ts";
import { takeItemChanges } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { items } from "../items/tables.ts";
import { sources } from "../sources/tables.ts";
import { pollSource } from "./poll-source.ts";

const server = setUpTestServer();
const host = setUpLoopbackHost();

beforeEach(() => server.setSources([buildSource({ id: "news", url: host.getUrl("/feed") })]));

function pollReply(reply: Parameters<typeof host.serve>[1]) {
  host.serve("/feed", reply);
  return pollSource(server.context, "news");
}

function pollItems(...rssItems: string[]) {
  return pollReply({ body: buildRss(...rssItems), headers: { etag: '"v1"' } });
}

async function getState() {
  const [state] = await server.context.db.select().from(sources).where(eq(sources.id, "news"));
  return state!;
}

function listItems() {
  return server.context.db.select().from(items).orderBy(items.title);
}

function listLogEntries() {
  return server.logLines.map((line) => JSON.parse(line));
}

describe("a successful poll", () => {
  it("logs counts that add up to the document's entries", async () => {
    await pollItems(buildRssItem(), buildRssItem(), buildRssItem({ link: "ftp://news.example/1" }));

    expect(listLogEntries().slice(-1)).toMatchObject([
      {
        sourceId: "news",
        stored: 1,
        merged: 1,
        rejected: 1,
        updated: 0,
        unchanged: 0,
        filtered: 0,
      },
    ]);
  });

  it("logs a warning that names a rejected entry", async () => {
    await pollItems(buildRssItem(), buildRssItem({ title: "Proxy fix", link: undefined }));

    expect(listLogEntries()[0]).toMatchObject({
      level: server.context.logger.levels.values.warn,
      warnings: ['Entry 2 is rejected for no http(s) link: "Proxy fix"'],
    });
  });

  it("stores an entry with 60,000 CVE ids and the rest of its feed", async () => {
    const description = range(10_000, 70_000)
      .map((sequence) => `CVE-2027-${sequence}`)
      .join();

    const result = await pollItems(buildRssItem({ guid: "1", description }), buildRssItem());

    expect(result).toMatchObject({ counts: { stored: 2 } });
  });

  it("adds nothing the second time", async () => {
    await pollItems(buildRssItem());

    expect(await pollItems(buildRssItem())).toMatchObject({ counts: { stored: 0, unchanged: 1 } });
  });

  it("sends the previous ETag and treats 304 as success", async () => {
    await pollItems(buildRssItem());

    expect(await pollReply({ status: 304 })).toMatchObject({ status: "ok" });
    expect(host.requests[1]?.headers["if-none-match"]).toBe('"v1"');
    expect(await getState()).toMatchObject({ etag: '"v1"' });
  });

  it("enqueues matching only after the first import", async () => {
    await pollItems(buildRssItem());
    expect(await takeItemChanges(server)).toHaveLength(0);

    await pollItems(buildRssItem({ guid: "2", title: "Another article" }));
    expect(await takeItemChanges(server)).toHaveLength(1);
  });

  it("keeps the summary when only a later revision is listed", async () => {
    await pollItems(buildRssItem({ description: "An overflow." }, ' Revision="1.0"'));
    await pollItems(buildRssItem({ description: "Added credits." }, ' Revision="1.1"'));

    expect(await listItems()).toMatchObject([{ summary: "An overflow." }]);
  });

  it("keeps articles with one guid distinct as they enter and leave the feed", async () => {
    const [first, second] = ["First", "Second"].map((title) => buildRssItem({ guid: "1", title }));
    await pollItems(first!);
    await pollItems(second!, first!);
    await pollItems(second!);

    expect(await listItems()).toMatchObject([{ title: "First" }, { title: "Second" }]);
  });

  it("clears an earlier failure", async () => {
    await pollReply({ status: 500 });
    await pollItems(buildRssItem());

    expect(await getState()).toMatchObject({ lastError: null, consecutiveFailureCount: 0 });
  });
});

describe("a failed poll", () => {
  it("records the cause and keeps the stored items", async () => {
    await pollItems(buildRssItem());
    await pollReply({ status: 500 });

    expect(await getState()).toMatchObject({ lastError: "HTTP 500", consecutiveFailureCount: 1 });
    expect(await listItems()).toHaveLength(1);
  });

  it("saves no validator for a document that was not stored", async () => {
    await pollReply({ body: "<html></html>", headers: { etag: '"page"' } });

    expect(await getState()).toMatchObject({ etag: null, lastSuccessAt: null });
  });

  it.each([
    [1, 900],
    [2, 1800],
    [5, 3600],
  ])(
    "after %i consecutive failures is retried in %i seconds",
    async (failureCount, delaySeconds) => {
      for (const _ of range(failureCount)) await pollReply({ status: 500 });

      expect((await getState()).nextPollAt).toEqual(addSeconds(server.clock.now(), delaySeconds));
    },
  );

  it("waits for Retry-After", async () => {
    await pollReply({ status: 429, headers: { "retry-after": "2000" } });

    expect((await getState()).nextPollAt).toEqual(addSeconds(server.clock.now(), 2000));
  });

  it("is logged as an error from the third time", async () => {
    for (const _ of range(3)) await pollReply({ status: 500 });

    const { warn, error } = server.context.logger.levels.values;
    expect(listLogEntries().map((entry) => entry.level)).toEqual([warn, warn, error]);
  });
});

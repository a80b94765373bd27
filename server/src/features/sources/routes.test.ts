import { subDays } from "date-fns";
import { range } from "es-toolkit";
import { expect, it } from "vitest";

import { setUpLoopbackHost } from "../../../test/loopback-host.ts";
import { buildRss, buildRssItem } from "../../../test/test-feeds.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { pollSource } from "../ingestion/poll-source.ts";

const server = setUpTestServer();
const host = setUpLoopbackHost();

async function listSources() {
  const user = await createTestUser(server);
  return (await user.api.get("/sources").expect(200)).body.items;
}

async function pollReply(reply: Parameters<typeof host.serve>[1]) {
  await server.setSources([buildSource({ id: "news", url: host.serve("/feed", reply) })]);
  await pollSource(server.context, "news");
}

it("lists an active source as pending before its first poll", async () => {
  await server.setSources([buildSource({ id: "news", name: "Example News" })]);

  expect(await listSources()).toEqual([
    {
      id: "news",
      name: "Example News",
      shortName: "Example News",
      type: "industry",
      feedKind: "rss",
      homepage: null,
      publishesItems: true,
      status: "pending",
      lastFetchedAt: null,
      lastSuccessAt: null,
      delayKind: null,
      lastError: null,
    },
  ]);
});

it("lists a source as ok after a successful poll", async () => {
  await pollReply({ body: buildRss() });

  expect(await listSources()).toMatchObject([
    { status: "ok", lastSuccessAt: server.clock.now().toISOString() },
  ]);
});

it.each([
  [{ status: 500 }, "The publisher's site returned an error."],
  [{ status: 403 }, "The publisher refused the request."],
  [{ body: "<html></html>" }, "The publisher sent a web page (HTML) instead of a feed."],
  [{ body: "<rss><channel>" }, "The feed was cut off before its end."],
  [{ body: "Maintenance" }, "The latest update could not be read."],
])("lists a source as delayed after the reply %j", async (reply, lastError) => {
  await pollReply(reply);

  expect(await listSources()).toMatchObject([{ status: "delayed", lastError }]);
});

it("lists a source whose last poll was 5 days ago as delayed", async () => {
  await pollReply({ body: buildRss() });
  server.clock.advance({ days: 5 });

  expect(await listSources()).toMatchObject([
    {
      status: "delayed",
      delayKind: "unpolled",
      lastError: "Sevline has not checked this source for 5 days.",
    },
  ]);
});

function buildDailyItems(ageDays: number) {
  return range(ageDays, ageDays + 10).map((dayCount) =>
    buildRssItem({
      guid: String(dayCount),
      pubDate: subDays(server.clock.now(), dayCount).toISOString(),
    }),
  );
}

it("lists a daily feed without a new entry for 200 days as delayed", async () => {
  await pollReply({ body: buildRss(...buildDailyItems(200)) });

  expect(await listSources()).toMatchObject([
    {
      status: "delayed",
      delayKind: "silent",
      lastError: "Nothing new for 200 days, far longer than usual. The feed may have moved.",
    },
  ]);
});

it("lists an inactive feed as ok once it publishes, even without a date", async () => {
  const oldItems = buildDailyItems(200);
  await pollReply({ body: buildRss(...oldItems) });

  await pollReply({ body: buildRss(buildRssItem({ pubDate: undefined }), ...oldItems) });

  expect(await listSources()).toMatchObject([{ status: "ok", lastError: null }]);
});

it("counts a general feed's off-topic entries as publications", async () => {
  const url = host.serve("/feed", { body: buildRss(...buildDailyItems(200)) });
  await server.setSources([buildSource({ id: "news", url, isGeneralFeed: true })]);
  await pollSource(server.context, "news");

  host.serve("/feed", { body: buildRss(buildRssItem({ title: "Board approves budget" })) });
  await pollSource(server.context, "news");

  expect(await listSources()).toMatchObject([{ status: "ok" }]);
});

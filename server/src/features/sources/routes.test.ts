import { expect, it } from "vitest";

import { setUpLoopbackHost } from "../../../test/loopback-host.ts";
import { buildRss } from "../../../test/test-feeds.ts";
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
      status: "pending",
      lastFetchedAt: null,
      lastSuccessAt: null,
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

import { describe, expect, it } from "vitest";

import { buildNvdResponse, type NvdRecordFields } from "../../../dev/nvd-api.ts";
import { setUpLoopbackHost } from "../../../test/loopback-host.ts";
import { createSubscriber, listInbox, setUpAlertServer } from "../../../test/test-alerts.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { pollSource } from "../ingestion/poll-source.ts";

const { server, pushGateway } = setUpAlertServer();
const host = setUpLoopbackHost();

/** Serves a feed with one entry for each title, polls it and runs the dependent jobs. */
async function pollFeed(...titles: string[]) {
  const entries = titles.map(
    (title) =>
      `<item><title>${title}</title><link>https://news.example/${encodeURI(title)}</link></item>`,
  );
  const body = `<rss version="2.0"><channel><title>News</title>${entries.join("")}</channel></rss>`;
  await server.setSources([buildSource({ id: "news", url: host.serve("/feed", { body }) })]);
  expect(await pollSource(server.context, "news")).toMatchObject({ status: "ok" });
  await server.runJobs();
}

describe("polling a feed", () => {
  it("alerts no one on the first import", async () => {
    const user = await createSubscriber(server, { keywords: ["openssl"] });
    await pollFeed("OpenSSL backlog");

    expect(await listInbox(user)).toEqual([]);
  });

  it("pushes a later entry once, however often it is polled", async () => {
    const user = await createSubscriber(server, { keywords: ["openssl"] });
    await pollFeed("OpenSSL backlog");
    await pollFeed("OpenSSL backlog", "OpenSSL advisory");
    await pollFeed("OpenSSL advisory", "OpenSSL backlog");

    expect(await listInbox(user)).toMatchObject([{ item: { title: "OpenSSL advisory" } }]);
    expect(pushGateway.sends).toHaveLength(1);
  });
});

describe("polling NVD", () => {
  /** Serves `records` five minutes later, polls them and runs the dependent jobs. */
  async function pollNvd(...records: NvdRecordFields[]) {
    server.clock.advance({ minutes: 5 });
    const url = host.serve("/nvd", ({ url }) => ({
      body: buildNvdResponse(records, url.searchParams),
    }));
    await server.setSources([buildSource({ id: "nvd", parserId: "nvd", url })]);
    expect(await pollSource(server.context, "nvd")).toMatchObject({ status: "ok" });
    await server.runJobs();
  }

  it("fires a critical rule once when an unscored CVE later scores 9.8", async () => {
    const user = await createSubscriber(server, {}, "free");
    await pollNvd();
    const record = { id: "CVE-2027-1001", published: server.clock.now() };
    await pollNvd(record);

    const scoredRecord = {
      ...record,
      lastModified: server.clock.now(),
      scores: [{ baseScore: 9.8 }],
    };
    await pollNvd(scoredRecord);
    await pollNvd({ ...scoredRecord, description: "A revised description." });

    expect(await listInbox(user)).toMatchObject([{ matchReason: "Now Critical: CVSS 9.8" }]);
    expect(pushGateway.sends).toHaveLength(1);
  });
});

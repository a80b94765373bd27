import { eq, ilike, or } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { epssDays } from "../../src/features/epss/tables.ts";
import { pollSource } from "../../src/features/ingestion/poll-source.ts";
import { items } from "../../src/features/items/tables.ts";
import { TEST_START_TIME } from "../../test/test-clock.ts";
import { insertItem } from "../../test/test-items.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { CAMPAIGN_ARTICLE_COUNT, CAMPAIGN_WORD } from "./data/campaign-articles.ts";
import { loadSamples } from "./load-samples.ts";
import { SAMPLE_MARKER_SCHEMA } from "./sample-database.ts";
import { type SampleHost, startSampleHost } from "./sample-host.ts";

const LOAD_TIMEOUT_MS = 120_000;

const server = setUpTestServer();
let host: SampleHost;

beforeAll(async () => {
  host = await startSampleHost({ now: TEST_START_TIME });
});

beforeEach(() => server.context.db.execute(`create schema if not exists ${SAMPLE_MARKER_SCHEMA}`));

afterAll(() => host.close());

function countCampaignItems() {
  const pattern = `%${CAMPAIGN_WORD}%`;
  return server.context.db.$count(
    items,
    or(ilike(items.title, pattern), ilike(items.summary, pattern)),
  );
}

test(
  "a later day replaces the samples instead of adding to them",
  { timeout: LOAD_TIMEOUT_MS },
  async () => {
    await server.setSources(host.catalogue);
    await loadSamples(server.context);
    server.clock.advance({ days: 3 });
    const laterHost = await startSampleHost({ now: server.clock.now() });
    await server.setSources(laterHost.catalogue);
    await loadSamples(server.context).finally(() => laterHost.close());

    expect(await countCampaignItems()).toBe(CAMPAIGN_ARTICLE_COUNT);
    expect(await server.context.db.$count(epssDays)).toBe(91);
  },
);

test("a second start on the same day loads nothing", async () => {
  await server.context.db
    .insert(epssDays)
    .values({ scoreDate: "2027-01-10", modelVersion: "sample-2", rowCount: 1 });
  expect(await loadSamples(server.context)).toBe(false);
});

test("a database without the marker schema keeps its items", async () => {
  await server.context.db.execute(`drop schema ${SAMPLE_MARKER_SCHEMA}`);
  await insertItem(server);

  await expect(loadSamples(server.context)).rejects.toThrow("not marked as a sample database");
  expect(await server.context.db.$count(items)).toBe(1);
});

test("a marked database that has gained real scores is never replaced", async () => {
  await server.context.db
    .insert(epssDays)
    .values({ scoreDate: "2027-01-09", modelVersion: "v2026.06.15", rowCount: 1 });
  await expect(loadSamples(server.context)).rejects.toThrow("real data");
});

test.each(["bleepingcomputer", "cccs", "jvn", "nist-csrc-drafts"])(
  "an item published on %s is ingested with its stated severity",
  async (sourceId) => {
    await server.setSources(host.catalogue);
    const { url } = host.publishItem({
      title: "Maps & <charts> update",
      severity: "low",
      sourceId,
    });
    await pollSource(server.context, sourceId);
    expect(await server.context.db.select().from(items).where(eq(items.url, url))).toMatchObject([
      { title: "Maps & <charts> update", severity: "low", sourceId },
    ]);
  },
);

import { beforeEach, describe, expect, test } from "vitest";

import { setUpEpssHost } from "../../../test/epss-host.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { cves } from "../cves/tables.ts";

const CVE = "CVE-2026-1001";
const OTHER_CVE = "CVE-2026-1002";

const server = setUpTestServer();
const { importDay } = setUpEpssHost(server);
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getBody(path: string) {
  return (await user.api.get(path).expect(200)).body;
}

describe("GET /cves/{id}/epss", () => {
  const getTrend = (query = "") => getBody(`/cves/${CVE}/epss${query}`);

  test("has a point for each imported day, including unchanged ones", async () => {
    await importDay("2027-01-07", { [CVE]: 0.1 });
    await importDay("2027-01-08", { [CVE]: 0.1 });
    await importDay("2027-01-10", { [CVE]: 0.25 });

    expect(await getTrend()).toMatchObject({
      score: 0.25,
      scoreDate: "2027-01-10",
      isStale: false,
      points: [
        { date: "2027-01-07", score: 0.1 },
        { date: "2027-01-08", score: 0.1 },
        { date: "2027-01-10", score: 0.25 },
      ],
    });
  });

  test("has no point for the days before the CVE was scored", async () => {
    await importDay("2027-01-09", {});
    await importDay("2027-01-10", { [CVE]: 0.02 });
    expect((await getTrend()).points).toEqual([{ date: "2027-01-10", score: 0.02 }]);
  });

  test("reports an unscored CVE as null, never as 0", async () => {
    await importDay("2027-01-10", {});
    expect(await getTrend()).toMatchObject({ score: null, percentile: null, points: [] });
  });

  test("includes a day 60 days back only in the 90-day window", async () => {
    await importDay("2026-11-11", { [CVE]: 0.1 });
    await importDay("2027-01-10", { [CVE]: 0.2 });
    expect((await getTrend("?days=30")).points).toHaveLength(1);
    expect((await getTrend("?days=90")).points).toHaveLength(2);
  });

  test.each([
    ["2027-01-07", false],
    ["2027-01-06", true],
  ])("on 10 January, a score from %s has isStale %s", async (scoreDate, expected) => {
    await importDay(scoreDate, { [CVE]: 0.1 });
    expect((await getTrend()).isStale).toBe(expected);
  });

  test("measures the 7-day change from the day a week before", async () => {
    await importDay("2027-01-02", { [CVE]: 0.9 });
    await importDay("2027-01-03", { [CVE]: 0.3 });
    await importDay("2027-01-10", { [CVE]: 0.1 });
    expect((await getTrend()).sevenDayChange).toBe(-0.2);
  });

  test("has no 7-day change with less than a week of history", async () => {
    await importDay("2027-01-04", { [CVE]: 0.1 });
    await importDay("2027-01-10", { [CVE]: 0.3 });
    expect((await getTrend()).sevenDayChange).toBeNull();
  });

  test("has no 7-day change across a model change", async () => {
    await importDay("2027-01-03", { [CVE]: 0.1 }, "v4");
    await importDay("2027-01-09", { [CVE]: 0.3 }, "v5");
    await importDay("2027-01-10", { [CVE]: 0.4 }, "v5");
    expect((await getTrend()).sevenDayChange).toBeNull();
  });

  test("marks the KEV listing and the model change in date order", async () => {
    await server.context.db.insert(cves).values({ id: CVE, kev: true, kevDateAdded: "2027-01-08" });
    await importDay("2027-01-07", { [CVE]: 0.1 }, "v4");
    await importDay("2027-01-09", { [CVE]: 0.3 }, "v5");
    expect((await getTrend()).markers).toEqual([
      { kind: "kev_listing", date: "2027-01-08" },
      { kind: "model_change", date: "2027-01-09" },
    ]);
  });

  test("accepts a CVE id in lower case", async () => {
    await importDay("2027-01-10", { [CVE]: 0.1 });
    expect((await getBody(`/cves/${CVE.toLowerCase()}/epss`)).score).toBe(0.1);
  });
});

describe("GET /epss/increases", () => {
  async function listIncreasesByCve(days: number) {
    const { items } = await getBody(`/epss/increases?days=${days}`);
    return items.map((item: { cveId: string; increase: number }) => [item.cveId, item.increase]);
  }

  test("is empty before the first import", async () => {
    expect(await getBody("/epss/increases")).toMatchObject({ items: [], scoreDate: null });
  });

  test("ranks each window by its own increase and omits decreases", async () => {
    await importDay("2026-12-11", { [CVE]: 0.9, [OTHER_CVE]: 0.1 });
    await importDay("2027-01-03", { [CVE]: 0.1, [OTHER_CVE]: 0.2 });
    await importDay("2027-01-09", { [CVE]: 0.5, [OTHER_CVE]: 0.2 });
    await importDay("2027-01-10", { [CVE]: 0.6, [OTHER_CVE]: 0.4 });

    expect(await listIncreasesByCve(1)).toEqual([
      [OTHER_CVE, 0.2],
      [CVE, 0.1],
    ]);
    expect(await listIncreasesByCve(7)).toEqual([
      [CVE, 0.5],
      [OTHER_CVE, 0.2],
    ]);
    expect(await listIncreasesByCve(30)).toEqual([[OTHER_CVE, 0.3]]);
  });

  test("describes a row with its product, KEV flag and sparkline", async () => {
    const affectedProducts = [{ vendor: "Acme", product: "Gateway", versions: [] }];
    await server.context.db.insert(cves).values({ id: CVE, kev: true, affectedProducts });
    await importDay("2027-01-08", { [CVE]: 0.1 });
    await importDay("2027-01-09", { [CVE]: 0.1 });
    await importDay("2027-01-10", { [CVE]: 0.3 });

    expect((await getBody("/epss/increases?days=1")).items).toEqual([
      {
        cveId: CVE,
        productLabel: "Acme Gateway",
        kev: true,
        score: 0.3,
        previousScore: 0.1,
        increase: 0.2,
        sparkline: [0.1, 0.1, 0.3],
      },
    ]);
  });

  test("measures from the model change when the window contains one", async () => {
    await importDay("2027-01-03", { [CVE]: 0.1 }, "v4");
    await importDay("2027-01-08", { [CVE]: 0.7 }, "v5");
    await importDay("2027-01-10", { [CVE]: 0.75 }, "v5");
    expect(await getBody("/epss/increases?days=7")).toMatchObject({
      baselineDate: "2027-01-08",
      items: [{ increase: 0.05, sparkline: [0.7, 0.75] }],
    });
  });

  test("pages through equal increases without repeating one", async () => {
    await importDay("2027-01-09", { [CVE]: 0.1, [OTHER_CVE]: 0.1 });
    await importDay("2027-01-10", { [CVE]: 0.3, [OTHER_CVE]: 0.3 });

    const firstPage = await getBody("/epss/increases?limit=1");
    const secondPage = await getBody(`/epss/increases?limit=1&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ cveId: OTHER_CVE }]);
    expect(secondPage).toMatchObject({ items: [{ cveId: CVE }], nextCursor: null });
  });
});

test.each(["/epss/increases?days=2", `/cves/${CVE}/epss?days=7`, "/cves/log4j/epss"])(
  "rejects %s",
  async (path) => {
    expect((await user.api.get(path)).status).toBe(400);
  },
);

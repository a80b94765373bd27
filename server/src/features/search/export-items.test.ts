import { beforeEach, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { buildFrameworkMatch, getTimeDaysAgo, insertManyItems } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

async function exportCsv(query: object = {}) {
  const response = await user.api.get("/items/export").query(query).expect(200);
  const [header, ...rows] = response.text.split("\r\n").slice(0, -1);
  return { header, rows, headers: response.headers };
}

test("25 results give a header and 25 rows", async () => {
  await insertManyItems(server, 25);

  const { header, rows, headers } = await exportCsv();

  expect(header).toBe("\uFEFFpublishedAt,severity,title,source,cveIds,cvss,epss,kev,url");
  expect(rows).toHaveLength(25);
  expect(headers).toMatchObject({
    "content-type": "text/csv; charset=utf-8",
    "content-disposition": "attachment; filename=sevline-2027-01-10.csv",
    "x-row-count": "25",
    "x-truncated": "false",
  });
});

test("a row holds the item's values", async () => {
  await insertItem(server, {
    title: "Faille détectée",
    severity: "high",
    sourceIds: ["news", "cert"],
    cveIds: ["CVE-2026-1000", "CVE-2026-1001"],
    cvssScore: 7.5,
    epss: 0.842,
    kev: true,
    url: "https://news.example/a",
  });

  expect((await exportCsv()).rows).toEqual([
    '2027-01-10T12:00:00.000Z,high,Faille détectée,"Example News, Example CERT",CVE-2026-1000 CVE-2026-1001,7.5,0.842,true,https://news.example/a',
  ]);
});

test("a title that starts with = stays text", async () => {
  await insertItem(server, { title: "=SUM(A1:A9)" });

  expect((await exportCsv()).rows[0]).toContain(",'=SUM(A1:A9),");
});

test("the export applies the search's filters and window", async () => {
  const frameworkMatches = [buildFrameworkMatch("gdpr", "direct")];
  await insertItem(server, { title: "Expected", frameworkMatches });
  await insertItem(server, { title: "Too old", frameworkMatches, publishedAt: getTimeDaysAgo(89) });
  await insertItem(server, { title: "No framework" });
  server.clock.advance({ days: 2 });

  const { rows } = await exportCsv({ framework: "gdpr", days: 365 });

  expect(rows).toEqual([expect.stringContaining(",Expected,")]);
});

test.each([
  [5000, "false"],
  [5001, "true"],
])(
  "%i results give 5,000 rows, with X-Truncated %s",
  async (itemCount, expected) => {
    await insertManyItems(server, itemCount);

    const { rows, headers } = await exportCsv();

    expect(rows).toHaveLength(5000);
    expect(headers["x-truncated"]).toBe(expected);
  },
  60_000,
);

test("a Free user's export is rejected", async () => {
  const freeUser = await createTestUser(server);

  const response = await freeUser.api.get("/items/export").expect(403);

  expect(response.body).toMatchObject({ code: "tier_limit", featureId: "csv_export" });
});

import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { NVD_NOTICE } from "../../lib/data-notices.ts";
import { cves } from "../cves/tables.ts";
import { epssScores } from "../epss/tables.ts";

const APP_STORE_URL = "https://apps.apple.com/app/id1";
const CVE_ID = "CVE-2027-0001";
const MARKUP = `"><script>alert(1)</script>`;

const server = setUpTestServer({ environment: { APP_STORE_URL } });

async function getItemPage(fields = {}) {
  const item = await insertItem(server, fields);
  const { text } = await server.api.get(`/share/items/${item.id}`).expect(200);
  return { item, text };
}

async function getCvePage(fields = {}) {
  await server.context.db.insert(cves).values({ id: CVE_ID, ...fields });
  const { text } = await server.api.get(`/share/cves/${CVE_ID.toLowerCase()}`).expect(200);
  return text;
}

describe("an item's page", () => {
  test("links to the app, the original and the store", async () => {
    const { item, text } = await getItemPage();

    for (const url of [`sevline://items/${item.id}`, item.url, APP_STORE_URL]) {
      expect(text).toContain(`href="${url}"`);
    }
  });

  test("has preview metadata", async () => {
    const { item, text } = await getItemPage({ severity: "high", kev: true, summary: "Update." });

    expect(text).toContain(`"og:title" content="${item.title}"`);
    expect(text).toContain(`"og:description" content="High · Known exploited · Update."`);
    expect(text).toContain(`"og:url" content="https://sevline.example/share/items/${item.id}"`);
  });

  test("escapes the publisher's text", async () => {
    const url = `https://news.example/${MARKUP}`;

    const { text } = await getItemPage({ title: MARKUP, summary: MARKUP, url });

    expect(text).not.toContain("<script");
  });

  test("loads nothing", async () => {
    const { text } = await getItemPage({ cveIds: [CVE_ID] });

    expect(text).not.toMatch(/<script|<link|src=|url\(|@import/);
  });

  test.each([
    [[CVE_ID], true],
    [[], false],
  ])("with the CVEs %j, NVD's notice is shown: %s", async (cveIds, isShown) => {
    const { text } = await getItemPage({ cveIds });

    expect(text.includes(NVD_NOTICE)).toBe(isShown);
  });

  test("counts the CVEs that it does not list", async () => {
    const cveIds = Array.from({ length: 300 }, (_, index) => `CVE-2027-${1000 + index}`);

    const { text } = await getItemPage({ cveIds });

    expect(text).toContain("The 5 worst of 300 CVEs");
  });

  test("reports that a hidden item was withdrawn", async () => {
    const { text } = await getItemPage({ isHidden: true });

    expect(text).toContain("This item was withdrawn");
  });
});

describe("a CVE's page", () => {
  test("shows the scores and the KEV deadline", async () => {
    const score = { cveId: CVE_ID, score: 0.842, percentile: 0.994, scoreDate: "2027-01-09" };
    await server.context.db.insert(epssScores).values(score);

    const text = await getCvePage({ cvssScore: 9.8, kev: true, kevDueDate: "2027-01-13" });

    for (const expected of ["9.8", "84.2%", "Due 13 Jan 2027"]) expect(text).toContain(expected);
  });

  test("shows the title, the fix and the vendor's advisory", async () => {
    const versions = [{ status: "affected", version: "2.0", lessThan: "2.0.7" }];
    await saveTestRecord(server, {
      title: "Acme Gateway trusts a forged header",
      affected: [{ vendor: "Acme", product: "Gateway", versions }],
      references: [{ url: "https://acme.com/psirt/1", tags: [] }],
    });

    const { text } = await server.api.get(`/share/cves/${CVE_ID}`);

    expect(text).toContain("<h1>Acme Gateway trusts a forged header</h1>");
    expect(text).toContain("<code>2.0.7</code>");
    expect(text).toMatch(/href="https:\/\/acme.com\/psirt\/1"[^>]*>Vendor advisory/);
  });

  test("includes MITRE's notice and licence", async () => {
    expect(await getCvePage()).toMatch(/The MITRE Corporation\. CVE Usage: .* any such copy\./);
  });

  test("rates a known exploited CVE at least High", async () => {
    expect(await getCvePage({ cvssScore: 5, kev: true })).toContain(">High<");
  });

  test("shows no zero for a missing score", async () => {
    expect((await getCvePage()).match(/Not scored yet/g)).toHaveLength(2);
  });

  test("links to the items that name the CVE", async () => {
    const item = await insertItem(server, { cveIds: [CVE_ID] });

    expect(await getCvePage()).toContain(`https://sevline.example/share/items/${item.id}`);
  });

  test("escapes the record's text", async () => {
    const text = await getCvePage({
      description: MARKUP,
      cvssScore: 5,
      cvssScorer: MARKUP,
      cvssVector: MARKUP,
      kev: true,
      kevRequiredAction: MARKUP,
      kevNotes: `A remark that holds ${MARKUP} ; https://acme.com/${MARKUP}`,
      affectedProducts: [{ vendor: MARKUP, product: MARKUP, versions: [MARKUP] }],
    });

    expect(text).not.toContain("<script");
  });
});

test.each([`items/${randomUUID()}`, "items/0b9d6f0e", "cves/CVE-2027-9999", "cves/%3Cb%3E%00"])(
  "/share/%s gets an uncached 404 page",
  async (path) => {
    const response = await server.api.get(`/share/${path}`);

    expect(response).toMatchObject({
      status: 404,
      type: "text/html",
      headers: { "cache-control": "no-store" },
    });
    expect(response.text).toContain("Nothing at this link");
  },
);

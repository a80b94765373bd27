import { range } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { getSearchPage, searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

test("the last CVE id of an item with thousands is found", async () => {
  const cveIds = range(10_000, 15_000).map((number) => `CVE-2026-${number}`);
  await insertItem(server, { title: "Quarterly update", cveIds });

  expect(await searchTitles(user, { q: "CVE-2026-14999" })).toEqual(["Quarterly update"]);
});

test("the response lists the normalised terms", async () => {
  const page = await getSearchPage(user, { q: 'Sécurité PAN-OS "SSH"' });

  expect(page.terms).toEqual([
    { words: ["securite"], isPrefix: true },
    { words: ["pan", "os"], isPrefix: true },
    { words: ["ssh"], isPrefix: false },
  ]);
});

test("a query of 10,000 characters is rejected with its limit", async () => {
  const response = await user.api.get("/items/search").query({ q: "a".repeat(10_000) });

  expect(response.status).toBe(400);
  expect(response.body.detail).toContain("300 characters");
});

const syntaxFragment = fc.constantFrom(..."\"'\\&|!():*<->%_+#@., \0aC1", "<->", "cve-2024", "“");
const arbitraryText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 40 }),
  fc.string({ unit: syntaxFragment, maxLength: 10 }),
);

test("any text works as a query and as an exclusion", async () => {
  await insertItem(server);

  await fc.assert(
    fc.asyncProperty(arbitraryText, arbitraryText, async (q, excludeKeyword) => {
      await user.api.get("/items/search").query({ q, excludeKeyword }).expect(200);
    }),
    { numRuns: 200 },
  );
}, 60_000);

test("any title can be indexed", async () => {
  const title = fc.oneof(arbitraryText, fc.constant("𠀀".repeat(3000)));

  await fc.assert(
    fc.asyncProperty(title, async (text) => {
      await expect(insertItem(server, { title: text.replaceAll("\0", "") })).resolves.toBeDefined();
    }),
  );
}, 60_000);

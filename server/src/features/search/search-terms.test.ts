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

test.each([
  ["ransom", "Ransomware halts a port"],
  ["PORT ransomware", "Ransomware halts a port"],
  ["log4j", "Flaw in Apache/Log4j2"],
  ["C++", "Memory safety in C++20"],
  ["c#", "Loader written in C#."],
  [".NET", "Update for ASP.NET Core"],
  ["pan-os", "PAN‑OS bypass"],
  ["PAN OS", "PAN-OS bypass"],
  ["securite", "Avis de SÉCURITÉ"],
  ["Ørsted", "Orsted reports an outage"],
  ["ｏｐｅｎｓｓｌ", "OpenSSL update"],
  ["open\u200Bssl", "OpenSSL update"],
  ["microsoft’s", "Microsoft's January patches"],
  ['"code execution"', "Remote code execution in a gateway"],
  ['"execution remote', "Remote code execution in a gateway"],
  ["gateway,remote", "Remote code execution in a gateway"],
  ["🔥 gateway!", "Remote code execution in a gateway"],
])("%j finds %j", async (q, title) => {
  await insertItem(server, { title });

  expect(await searchTitles(user, { q })).toEqual([title]);
});

test.each([
  ["ware", "Ransomware halts a port"],
  ["ransomware hospital", "Ransomware halts a port"],
  ["C++", "Loader written in C#"],
  ["C#", "Memory safety in C++"],
  [".NET", "Network outage"],
  ['"ssh"', "Flaw in sshd"],
  ['"code execution"', "Execution of code"],
  ["“code execution”", "Execution of code"],
  ["%", "Uptime of 99%"],
  ["🔥", "Gateway update"],
  ["@source/news", "Gateway update"],
])("%j does not find %j", async (q, title) => {
  await insertItem(server, { title });

  expect(await searchTitles(user, { q })).toEqual([]);
});

test.each([
  "CVE-2024-3094",
  "cve-2024-30",
  "CVE-2024",
  "CVE-2024-",
  "CVE–2024–3094",
  "CVE 2024 3094",
  "cve_2024_3094",
  "CVE2024-3094",
  "cve20243094",
  "2024-3094",
  "3094",
  "(CVE-2024-3094).",
])("%j finds the item of CVE-2024-3094", async (q) => {
  await insertItem(server, { title: "Expected", cveIds: ["CVE-2024-3094"] });
  await insertItem(server, { title: "Other", cveIds: ["CVE-2023-2024"] });

  expect(await searchTitles(user, { q })).toEqual(["Expected"]);
});

test("a quoted CVE id does not find a longer id", async () => {
  await insertItem(server, { title: "Expected", cveIds: ["CVE-2024-3094"] });
  await insertItem(server, { title: "Longer", cveIds: ["CVE-2024-30941"] });

  expect(await searchTitles(user, { q: '"CVE-2024-3094"' })).toEqual(["Expected"]);
});

test("the last CVE id of an item with thousands is found", async () => {
  const cveIds = range(10_000, 15_000).map((number) => `CVE-2026-${number}`);
  await insertItem(server, { title: "Quarterly update", cveIds });

  expect(await searchTitles(user, { q: "CVE-2026-14999" })).toEqual(["Quarterly update"]);
});

test("the words of a query may be spread over title, summary and products", async () => {
  await insertItem(server, { title: "Bypass", summary: "Patched", productNames: ["http_server"] });

  expect(await searchTitles(user, { q: "bypass patched server" })).toEqual(["Bypass"]);
});

test("a phrase does not span the title and the summary", async () => {
  await insertItem(server, { title: "Unsigned code", summary: "Execution is blocked." });

  expect(await searchTitles(user, { q: '"code execution"' })).toEqual([]);
});

test("the response lists the normalised terms", async () => {
  const page = await getSearchPage(user, { q: 'Sécurité PAN-OS "SSH"' });

  expect(page.terms).toEqual([
    { words: ["securite"], isPrefix: true },
    { words: ["pan", "os"], isPrefix: true },
    { words: ["ssh"], isPrefix: false },
  ]);
});

test("a query of 10,000 characters is refused with its limit", async () => {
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

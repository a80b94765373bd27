import { beforeEach, expect, it } from "vitest";

import { saveTestRecord } from "../../../test/test-records.ts";
import { getSearchPage } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

const LOG4SHELL_ID = "CVE-2021-44228";

beforeEach(async () => {
  await saveTestRecord(server, { id: LOG4SHELL_ID, publishedAt: "2021-12-10T10:15:00.000Z" });
});

async function searchCves(q: string) {
  return (await getSearchPage(await createTestUser(server, { tier: "free" }), { q })).namedCves;
}

it.each([
  "CVE-2021-44228",
  "cve–2021–44228",
  "cve 2021 44228",
  "2021-44228",
  "patch for CVE-2021-44228?",
  "log4shell",
  "Log4Shell vulnerability",
])("“%s” offers the CVE, outside the Free tier's window", async (query) => {
  expect(await searchCves(query)).toMatchObject([
    { id: LOG4SHELL_ID, knownAs: ["Log4Shell"], hasRecord: true },
  ]);
});

it.each([
  ["citrix bleed", ["CVE-2023-4966"]],
  ["CitrixBleed2", ["CVE-2025-5777"]],
  ["xz backdoor", ["CVE-2024-3094"]],
  ["proxynotshell", ["CVE-2022-41040", "CVE-2022-41082"]],
  ["cyber crime", []],
  ["report 2025-2026", []],
  ["CVE-2021", []],
  ["", []],
])("“%s” offers %j", async (query, cveIds) => {
  expect(await searchCves(query)).toMatchObject(cveIds.map((id) => ({ id })));
});

it("an id without a record is returned as such", async () => {
  expect(await searchCves("CVE-2027-9999")).toMatchObject([
    { id: "CVE-2027-9999", hasRecord: false },
  ]);
});

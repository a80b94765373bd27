import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { cves } from "../cves/tables.ts";
import { MAX_BOOKMARK_COUNT } from "./bookmarks.ts";
import { bookmarks } from "./tables.ts";

const CVE_ID = "CVE-2027-0001";
const CVE_PATH = `/me/bookmarks/cves/${CVE_ID}`;

const server = setUpTestServer();
let user: TestUser;
let itemPath: string;

beforeEach(async () => {
  user = await createTestUser(server);
  itemPath = `/me/bookmarks/items/${(await insertItem(server, { title: "Gateway flaw" })).id}`;
  await server.context.db.insert(cves).values({ id: CVE_ID, cvssScore: 9.8 });
});

async function listBookmarks() {
  return (await user.api.get("/me/bookmarks").expect(200)).body.items;
}

async function insertBookmarks(count: number) {
  const rows = range(count).map((index) => ({
    userId: user.id,
    cveId: `CVE-2020-${1000 + index}`,
  }));
  await server.context.db.insert(bookmarks).values(rows);
}

test("items and CVEs are listed together, newest first", async () => {
  await user.api.put(itemPath).expect(204);
  await user.api.put(CVE_PATH).expect(204);

  expect(await listBookmarks()).toMatchObject([
    { kind: "cve", cve: { id: CVE_ID, severity: "critical" } },
    { kind: "item", item: { title: "Gateway flaw" } },
  ]);
});

test("a repeated bookmark is stored once", async () => {
  await user.api.put(itemPath).expect(204);
  await user.api.put(itemPath).expect(204);

  expect(await listBookmarks()).toHaveLength(1);
});

test("a CVE id is accepted in lower case", async () => {
  await user.api.put(CVE_PATH.toLowerCase()).expect(204);

  expect(await listBookmarks()).toMatchObject([{ cve: { id: CVE_ID } }]);
});

test("a removal leaves the other bookmarks", async () => {
  await user.api.put(itemPath);
  await user.api.put(CVE_PATH);

  await user.api.delete(CVE_PATH).expect(204);

  expect(await listBookmarks()).toMatchObject([{ kind: "item" }]);
});

test("removing a missing bookmark succeeds", async () => {
  expect((await user.api.delete(itemPath)).status).toBe(204);
});

test.each([`items/${randomUUID()}`, "cves/CVE-2027-9999"])("%s is not found", async (path) => {
  expect((await user.api.put(`/me/bookmarks/${path}`)).status).toBe(404);
});

test("a bookmark above the limit is rejected", async () => {
  await insertBookmarks(MAX_BOOKMARK_COUNT);

  const { body } = await user.api.put(itemPath).expect(409);

  expect(body).toMatchObject({ code: "bookmark_limit", detail: expect.stringContaining("200") });
});

test("repeating a bookmark succeeds at the limit", async () => {
  await insertBookmarks(MAX_BOOKMARK_COUNT - 1);
  await user.api.put(itemPath).expect(204);

  expect((await user.api.put(itemPath)).status).toBe(204);
});

test("concurrent requests do not exceed the limit", async () => {
  await insertBookmarks(MAX_BOOKMARK_COUNT - 1);

  await Promise.all([user.api.put(itemPath), user.api.put(CVE_PATH)]);

  expect(await listBookmarks()).toHaveLength(MAX_BOOKMARK_COUNT);
});

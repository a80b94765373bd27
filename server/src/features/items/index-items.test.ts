import { expect, test } from "vitest";

import { storeTestEntries } from "../../../test/test-items.ts";
import { searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { frameworkItems } from "../frameworks/tables.ts";

const server = setUpTestServer();

test("a stored entry is searchable immediately", async () => {
  const user = await createTestUser(server);

  await storeTestEntries(server, [{ title: "Flaw in Apache/Log4j2" }]);

  expect(await searchTitles(user, { q: "log4j" })).toEqual(["Flaw in Apache/Log4j2"]);
});

test("an edited entry is found by its new text only", async () => {
  const user = await createTestUser(server);
  await storeTestEntries(server, [{ externalId: "1", title: "Router flaw" }]);

  await storeTestEntries(server, [{ externalId: "1", title: "Firewall flaw" }]);

  expect(await searchTitles(user, { q: "firewall" })).toEqual(["Firewall flaw"]);
  expect(await searchTitles(user, { q: "router" })).toEqual([]);
});

test("an edit replaces the item's framework rows", async () => {
  await storeTestEntries(server, [{ externalId: "1", title: "New GDPR guidance" }]);

  await storeTestEntries(server, [{ externalId: "1", title: "New HIPAA guidance" }]);

  expect(await server.context.db.select().from(frameworkItems)).toMatchObject([
    { matchKeys: ["hipaa/direct"] },
  ]);
});

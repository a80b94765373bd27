import { expect, test } from "vitest";

import table from "../../../test/shared-cases/search.json" with { type: "json" };
import { insertItem } from "../../../test/test-items.ts";
import { getSearchPage } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";

// The app's offline search is tested with the same cases.

const server = setUpTestServer();

test.each(table.cases)("%j with the filters %j finds %j", async (q, filters, expectedIds) => {
  const tableIds = new Map();
  for (const { id, publishedAt, ...fields } of table.items) {
    const item = await insertItem(server, {
      ...table.itemDefaults,
      ...fields,
      publishedAt: new Date(publishedAt),
    });
    tableIds.set(item.id, id);
  }
  const user = await createTestUser(server, { tier: "pro" });

  const page = await getSearchPage(user, { q, ...filters });

  expect(page.items.map((item) => tableIds.get(item.id))).toEqual(expectedIds);
});

import { expect, test } from "vitest";

import { storeMissingSnapshots } from "../../src/features/search/new-matches.ts";
import { updateItem } from "../test-search.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const MEDIUM_CVE_ITEM_ID = "42d80758-c961-4315-936f-e0eaeebd4eab";

function copySavedSearch(name: string, filters: object, lastRunAt: string) {
  return `insert into saved_searches (user_id, name, query, filters, created_at, last_run_at)
    select user_id, '${name}', '', filters - 'days' || '${JSON.stringify(filters)}', created_at,
      '${lastRunAt}'
    from saved_searches where name = 'Gateway news';`;
}

// Every copy was saved on 9 January 2027 at 06:00 UTC.
const { server, signInAs } = setUpUpgradedServer(
  [
    copySavedSearch("Likely", { minEpss: 0.1 }, "2027-01-10T08:00:30Z"),
    copySavedSearch("Until today", { to: "2027-01-10T04:59:59.999Z" }, "2027-01-10T08:00:30Z"),
    copySavedSearch("Until yesterday", { to: "2027-01-09T04:59:59.999Z" }, "2027-01-10T08:00:30Z"),
  ].join("\n"),
);

async function getSavedSearch(name: string) {
  const { items } = await (await signInAs("pro")).getBody("/searches");
  return items.find((search) => search.name === name);
}

test.each([
  ["Gateway news", 4],
  ["Likely", 0],
  ["Until today", 0],
])("%s counts %i before and after its first snapshot", async (name, newMatchCount) => {
  expect(await getSavedSearch(name)).toMatchObject({ newMatchCount });

  await storeMissingSnapshots(server.context);

  expect(await getSavedSearch(name)).toMatchObject({ newMatchCount });
});

test("an item that becomes a match after the upgrade is counted", async () => {
  await storeMissingSnapshots(server.context);

  await updateItem(server, MEDIUM_CVE_ITEM_ID, { epss: 0.3 });

  expect(await getSavedSearch("Likely")).toMatchObject({ newMatchCount: 1 });
});

test("a range that ended on the day of saving has no end", async () => {
  expect((await getSavedSearch("Until today")).filters).not.toHaveProperty("to");
});

test("a range that ended earlier keeps its end", async () => {
  expect((await getSavedSearch("Until yesterday")).filters.to).toBe("2027-01-09T04:59:59.999Z");
});

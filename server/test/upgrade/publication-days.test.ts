import { expect, test } from "vitest";

import { setUpUpgradedServer } from "./upgraded-server.ts";

const { signInAs } = setUpUpgradedServer(`
  update sources set last_fetched_at = '2027-01-10T08:00Z', last_success_at = '2027-01-10T08:00Z';
  update items set published_at = timestamptz '2026-06-24T08:00Z' - interval '1 day' * (index - 1)
  from (select id, row_number() over () as index from items where 'news' = any(source_ids)) as news
  where news.id = items.id`);

test("a feed that stopped publishing before the upgrade is delayed", async () => {
  const user = await signInAs("free");

  expect((await user.getBody("/sources")).items).toContainEqual(
    expect.objectContaining({ id: "news", lastError: expect.stringContaining("200 days") }),
  );
});

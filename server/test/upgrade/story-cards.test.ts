import { not } from "drizzle-orm";
import { expect, test } from "vitest";

import {
  reclassifyItems,
  requestReclassification,
} from "../../src/features/items/reclassify-items.ts";
import { items } from "../../src/features/items/tables.ts";
import { takeItemChanges } from "../test-items.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const OLD_TITLE = "Gateway outage traced to a certificate";

const { server, signInAs } = setUpUpgradedServer(`
  update items set published_at = '2025-01-01', fetched_at = '2025-01-01',
    summary = 'It expired. The post Gateway outage appeared first on Example News.'
  where title = '${OLD_TITLE}';
  update items set title = 'Webinar: the new template' where title like 'PCI DSS assessors%'`);

async function listLatest() {
  const { getBody } = await signInAs("pro");
  return (await getBody("/items?limit=100")).items;
}

async function runReclassification() {
  await requestReclassification(server.context);
  await reclassifyItems(server.context, new AbortController().signal);
}

test("every stored item of Latest has a card, regardless of its age", async () => {
  const rows = await server.context.db.select().from(items).where(not(items.isHidden));
  const expectedIds = rows.filter((row) => row.feedViews.includes("latest")).map(({ id }) => id);

  const cards = await listLatest();

  expect(cards.map(({ id }) => id).toSorted()).toEqual(expectedIds.toSorted());
  expect(cards.at(-1).title).toBe(OLD_TITLE);
});

test("the briefing ranks stored items immediately", async () => {
  const { getBody } = await signInAs("pro");

  const briefing = await getBody("/briefing?hours=168");

  expect(briefing.items[0].reasons).toContainEqual({ kind: "kev", label: "KEV" });
});

test("a stored promotional piece is removed from Latest", async () => {
  await runReclassification();

  expect((await listLatest()).map(({ title }) => title)).not.toContain("Webinar: the new template");
});

test("a stored summary loses its boilerplate, and no one is alerted", async () => {
  await takeItemChanges(server);

  await runReclassification();

  expect((await listLatest()).at(-1).summary).toBe("It expired.");
  expect(await takeItemChanges(server)).toEqual([]);
});

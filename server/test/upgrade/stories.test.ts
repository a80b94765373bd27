import { uniq } from "es-toolkit";
import { expect, test } from "vitest";

import { matchItemsJob } from "../../src/features/alerts/jobs.ts";
import { maintainStories } from "../../src/features/stories/assignment/maintain-stories.ts";
import { listStoredItems } from "../test-items.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const { server } = setUpUpgradedServer(
  `UPDATE items SET published_at = '2026-11-01' WHERE 'CVE-2027-1002' = any(cve_ids)`,
);

const assignBacklog = () => maintainStories(server.context, new AbortController().signal);

async function listItemsAbout(cveId: string) {
  return (await listStoredItems(server)).filter(({ cveIds }) => cveIds.includes(cveId));
}

test("a stored record, KEV listing and EPSS increase of one CVE become one story", async () => {
  await assignBacklog();

  const storyIds = (await listItemsAbout("CVE-2027-1001")).map(({ storyId }) => storyId);
  expect(storyIds).toHaveLength(3);
  expect(uniq(storyIds)).toHaveLength(1);
});

test("an item older than 30 days stays a separate story", async () => {
  await assignBacklog();

  const [item] = await listItemsAbout("CVE-2027-1002");
  expect(item!.storyId).toBe(item!.id);
});

test("assigning the stored items queues no matching", async () => {
  const { jobQueue } = server.context;
  await jobQueue.deleteAllJobs();

  await assignBacklog();

  expect(await jobQueue.fetch(matchItemsJob.name)).toHaveLength(0);
});

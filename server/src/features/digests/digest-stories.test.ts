import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { changeCve, listInbox, publishEntries } from "../../../test/test-alerts.ts";
import {
  createDigestSteps,
  FIRST_SEND_TIME,
  SECOND_SEND_TIME,
} from "../../../test/test-digests.ts";
import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";

const server = setUpTestServer();
const { createSubscriber, insertRule, runScheduleAt } = createDigestSteps(server);

/** Alerts a subscriber about two items of one story, through different rules. */
async function createStorySubscriber() {
  const user = await createSubscriber();
  const storyId = randomUUID();
  const otherRule = { ...(await insertRule(user)), name: "Edge" };
  await user.insertAlert({ storyId, title: "Worst report", severity: "critical" }, otherRule);
  await user.insertAlert({ storyId, title: "Milder report", severity: "medium" });
  return { user, storyId };
}

async function receiveDigestText(time = FIRST_SEND_TIME) {
  return (await runScheduleAt(time)).at(-1)!.text;
}

test("a story is one entry, under its worst item", async () => {
  await createStorySubscriber();

  expect((await receiveDigestText())?.match(/^\[.*/gm)).toEqual(["[Critical] Worst report"]);
});

test("an entry names each rule and counts the updates", async () => {
  await createStorySubscriber();

  expect(await receiveDigestText()).toContain("2 updates · Matched “Edge”, “push”");
});

test("an entry counts the story's sources, including one that did not alert", async () => {
  const { storyId } = await createStorySubscriber();
  await insertItem(server, { storyId, sourceId: "nvd" });

  expect(await receiveDigestText()).toContain("and 1 more source ·");
});

test("each alert of a story records the digest", async () => {
  const { user } = await createStorySubscriber();
  await runScheduleAt(FIRST_SEND_TIME);
  const deliveries = [{ channel: "email", status: "sent" }];

  expect(await listInbox(user)).toMatchObject([{ deliveries, earlierAlerts: [{ deliveries }] }]);
});

test("a story that escalated after a digest is in the next one, with the escalation", async () => {
  await createSubscriber();
  await changeCve(server, { id: "CVE-2027-0001", cvssScore: 5.3 });
  await publishEntries(server, [{ cveIds: ["CVE-2027-0001"] }]);
  await runScheduleAt(FIRST_SEND_TIME);
  server.clock.advance({ hours: 1 });
  await changeCve(server, { id: "CVE-2027-0001", cvssScore: 9.8 });

  expect(await receiveDigestText(SECOND_SEND_TIME)).toContain("Now Critical");
});

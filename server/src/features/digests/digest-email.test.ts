import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { createDigestSteps, FIRST_SEND_TIME } from "../../../test/test-digests.ts";
import { setUpTestServer } from "../../../test/test-server.ts";

const server = setUpTestServer();
const { createSubscriber, runScheduleAt } = createDigestSteps(server);

async function receiveDigestHtml(itemCount: number) {
  const user = await createSubscriber();
  const itemFields = {
    title: "A long title. ".repeat(20),
    summary: "A long summary. ".repeat(37),
    cvssScore: 9.8,
    epss: 0.5,
    fixedVersion: "7.4.3",
  };
  await Promise.all(range(itemCount).map(() => user.insertAlert(itemFields)));
  const [message] = await runScheduleAt(FIRST_SEND_TIME);
  return String(message!.html);
}

test("the links of the items after the twentieth are styled", async () => {
  const links = (await receiveDigestHtml(25)).match(/<a\s[^>]+>/g)!;

  expect(links.filter((link) => link.includes("text-decoration:none"))).toHaveLength(25);
});

test("a card names its item's fix", async () => {
  expect(await receiveDigestHtml(1)).toContain("Fixed in 7.4.3");
});

test("a full digest reports how many items it omits", async () => {
  expect(await receiveDigestHtml(130)).toContain("10 more are in your Sevline inbox.");
});

test("a full digest stays under the 102 kB at which Gmail clips it", async () => {
  expect(Buffer.byteLength(await receiveDigestHtml(130))).toBeLessThan(102_000);
});

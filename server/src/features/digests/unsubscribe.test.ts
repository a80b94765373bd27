import { expect, test } from "vitest";

import { createDigestSteps, FIRST_SEND_TIME } from "../../../test/test-digests.ts";
import { setUpTestServer } from "../../../test/test-server.ts";

const server = setUpTestServer();
const { createSubscriber, runScheduleAt } = createDigestSteps(server);

async function receiveUnsubscribePath() {
  const user = await createSubscriber();
  await user.insertAlert();
  const [message] = await runScheduleAt(FIRST_SEND_TIME);
  const header = message!.headerLines.find(({ key }) => key === "list-unsubscribe")!;
  const getFrequency = async () => (await user.api.get("/digest")).body.frequency;
  return { path: /<https:\/\/sevline\.example(.+)>/.exec(header.line)![1]!, getFrequency };
}

test("each unsubscribe header is one unfolded line", async () => {
  await receiveUnsubscribePath();

  expect(server.smtpSink.messages[0]!.headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^List-Unsubscribe: <https:\S+>$/),
      "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    ]),
  );
});

test("a one-click POST disables the digest", async () => {
  const { path, getFrequency } = await receiveUnsubscribePath();

  await server.api.post(path).field("List-Unsubscribe", "One-Click");

  expect(await getFrequency()).toBe("off");
});

test("following the link changes nothing", async () => {
  const { path, getFrequency } = await receiveUnsubscribePath();

  await server.api.get(path);

  expect(await getFrequency()).toBe("daily");
});

test("an altered token is rejected", async () => {
  const { path } = await receiveUnsubscribePath();

  const response = await server.api.post(path.replace("token=ey", "token=ez"));

  expect(response.status).toBe(400);
});

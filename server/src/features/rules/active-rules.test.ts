import { describe, expect, it } from "vitest";

import {
  createSubscriber,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { setTier } from "../../../test/test-users.ts";
import { getActiveRuleMatcher } from "./active-rules.ts";

const { server } = setUpAlertServer();

async function createCachedSubscriber() {
  const user = await createSubscriber(server, { keywords: ["vpn"], severities: ["high"] });
  await getActiveRuleMatcher(server.context);
  return user;
}

function publishStory(title: string) {
  return publishEntries(server, [{ title, statedSeverity: "high" }]);
}

describe("a cached rule", () => {
  it("matches its new keyword after an edit", async () => {
    const user = await createCachedSubscriber();
    await user.api
      .patch(`/rules/${user.rule.id}`)
      .send({ keywords: ["router"] })
      .expect(200);
    await publishStory("Router flaw");

    expect(await listInbox(user)).toHaveLength(1);
  });

  it("still matches after another owner adds a rule", async () => {
    const user = await createCachedSubscriber();
    await createSubscriber(server);
    await publishStory("VPN flaw");

    expect(await listInbox(user)).toHaveLength(1);
  });

  it("stops matching when it is disabled", async () => {
    const user = await createCachedSubscriber();
    await user.api.patch(`/rules/${user.rule.id}`).send({ enabled: false }).expect(200);
    await publishStory("VPN flaw");

    expect(await listInbox(user)).toEqual([]);
  });

  it("is restricted to critical items when its owner loses Pro", async () => {
    const user = await createCachedSubscriber();
    await setTier(server, user.id, "free");
    await publishStory("VPN flaw");

    expect(await listInbox(user)).toEqual([]);
  });
});

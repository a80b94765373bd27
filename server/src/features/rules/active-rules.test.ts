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

function publishArticle(title: string) {
  return publishEntries(server, [{ title, statedSeverity: "high" }]);
}

describe("a cached rule", () => {
  it("matches its new keyword after an edit", async () => {
    const user = await createCachedSubscriber();
    await user.api
      .patch(`/rules/${user.rule.id}`)
      .send({ keywords: ["router"] })
      .expect(200);
    await publishArticle("Router flaw");

    expect(await listInbox(user)).toHaveLength(1);
  });

  it("still matches after another owner adds a rule", async () => {
    const user = await createCachedSubscriber();
    await createSubscriber(server);
    await publishArticle("VPN flaw");

    expect(await listInbox(user)).toHaveLength(1);
  });

  it("stops matching when it is disabled", async () => {
    const user = await createCachedSubscriber();
    await user.api.patch(`/rules/${user.rule.id}`).send({ enabled: false }).expect(200);
    await publishArticle("VPN flaw");

    expect(await listInbox(user)).toEqual([]);
  });

  it("is restricted to critical items when its owner loses Pro", async () => {
    const user = await createCachedSubscriber();
    await setTier(server, user.id, "free");
    await publishArticle("VPN flaw");

    expect(await listInbox(user)).toEqual([]);
  });
});

describe("the rule matcher", () => {
  it("is reused while no input of a rule has changed", async () => {
    const user = await createCachedSubscriber();
    const matcher = await getActiveRuleMatcher(server.context);
    await user.api.patch(`/rules/${user.rule.id}`).send({ name: user.rule.name }).expect(200);

    expect(await getActiveRuleMatcher(server.context)).toBe(matcher);
  });

  it("is rebuilt when two rules of one owner exchange their keywords", async () => {
    const user = await createSubscriber(server, { keywords: ["vpn"] });
    const { body: otherRule } = await user.api
      .post("/rules")
      .send({ name: "Routers", keywords: ["router"] })
      .expect(201);
    const matcher = await getActiveRuleMatcher(server.context);
    await user.api
      .patch(`/rules/${user.rule.id}`)
      .send({ keywords: ["router"] })
      .expect(200);
    await user.api
      .patch(`/rules/${otherRule.id}`)
      .send({ keywords: ["vpn"] })
      .expect(200);

    expect(await getActiveRuleMatcher(server.context)).not.toBe(matcher);
  });
});

import { expect, test } from "vitest";

import { createDigestSteps, FIRST_SEND_TIME } from "../../../test/test-digests.ts";
import { addTestMember, createTestOrg, createTestTeam } from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import type { TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
const { insertRule, subscribeUser, createSubscriber, runScheduleAt } = createDigestSteps(server);

/** The names of the rules that `GET /digest` lists, and of those that the next mail quotes. */
async function getCoverage(user: TestUser) {
  const { coveredRules } = (await user.api.get("/digest")).body;
  const [message] = await runScheduleAt(FIRST_SEND_TIME);
  return {
    listed: coveredRules.map(({ name }: { name: string }) => name).toSorted(),
    mailed: [...(message?.text ?? "").matchAll(/“(.+?)”/g)].map(([, name]) => name).toSorted(),
  };
}

async function createTeamMember() {
  const { admin, orgId } = await createTestOrg(server);
  const member = await subscribeUser(await addTestMember(server, orgId));
  const { teamId } = await createTestTeam(admin, [member]);
  await member.insertAlert();

  async function insertTeamAlert(name: string, channels: string[]) {
    const { body } = await admin.api
      .post("/rules")
      .send({ name, channels, orgTeamId: teamId })
      .expect(201);
    await member.insertAlert({}, body);
  }
  return { member, insertTeamAlert };
}

test("a rule with the email channel excludes the user's other rules", async () => {
  const user = await createSubscriber();
  await user.insertAlert();
  await user.insertAlert({}, await insertRule(user, ["email"]));

  expect(await getCoverage(user)).toEqual({ listed: ["email"], mailed: ["email"] });
});

test("a rule that is disabled is not covered", async () => {
  const user = await createSubscriber();
  const rule = await insertRule(user, ["email"]);
  await user.insertAlert();
  await user.insertAlert({}, rule);

  await user.api.patch(`/rules/${rule.id}`).send({ enabled: false }).expect(200);

  expect(await getCoverage(user)).toEqual({ listed: ["push"], mailed: ["push"] });
});

test("a deleted rule is not covered", async () => {
  const user = await createSubscriber();
  await user.insertAlert();

  await user.api.delete(`/rules/${user.defaultRule.id}`).expect(204);

  expect(await getCoverage(user)).toEqual({ listed: [], mailed: [] });
});

test("a member's own email rule does not exclude the team's rules", async () => {
  const { member, insertTeamAlert } = await createTeamMember();
  await insertTeamAlert("Team", ["push"]);

  await member.insertAlert({}, await insertRule(member, ["email"]));

  expect(await getCoverage(member)).toEqual({
    listed: ["Team", "email"],
    mailed: ["Team", "email"],
  });
});

test("a team's email rule excludes only that team's other rules", async () => {
  const { member, insertTeamAlert } = await createTeamMember();
  await insertTeamAlert("Team push", ["push"]);

  await insertTeamAlert("Team email", ["email"]);

  const expected = ["Team email", "push"];
  expect(await getCoverage(member)).toEqual({ listed: expected, mailed: expected });
});

test("a team's rule is listed with the team's name", async () => {
  const { member, insertTeamAlert } = await createTeamMember();
  await insertTeamAlert("Team", ["push"]);

  const { coveredRules } = (await member.api.get("/digest")).body;

  expect(coveredRules).toMatchObject([{ teamName: null }, { teamName: "SOC" }]);
});

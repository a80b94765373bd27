import { describe, expect, it, onTestFinished } from "vitest";

import {
  createSubscriber,
  createTestRule,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { createTestOrg, createTestTeam } from "../../../test/test-orgs.ts";

const { server, pushGateway } = setUpAlertServer();

/** Starts a transaction that deletes a row, and returns a function that ends it. */
async function beginDeletion(tableName: string, id: string) {
  const client = await server.context.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query("begin");
  await client.query(`delete from ${tableName} where id = $1`, [id]);
  return (command: "commit" | "rollback") => client.query(command);
}

/** Returns the ids of an account, a rule and a team that the next item will alert, by table name. */
async function createDeletionTargets() {
  const user = await createSubscriber(server);
  const { admin } = await createTestOrg(server);
  const { teamId } = await createTestTeam(admin, [admin]);
  await createTestRule(admin, { orgTeamId: teamId });
  return { users: user.id, alert_rules: user.rule.id, teams: teamId };
}

describe("a deletion during fan-out", () => {
  it.each(["users", "alert_rules", "teams"] as const)(
    "from %s delays no other user's push",
    async (tableName) => {
      const targetIds = await createDeletionTargets();
      const otherUser = await createSubscriber(server);
      const endDeletion = await beginDeletion(tableName, targetIds[tableName]);
      await publishEntries(server, [{}]);
      await endDeletion("commit");

      expect(pushGateway.sends.map(({ userId }) => userId)).toContain(otherUser.id);
    },
  );

  it("stops the rule's alert once it commits", async () => {
    const user = await createSubscriber(server);
    const endDeletion = await beginDeletion("alert_rules", user.rule.id);
    await publishEntries(server, [{}]);
    await endDeletion("commit");
    await server.runJobs({ withRetries: true });

    expect(await listInbox(user)).toEqual([]);
  });

  it("loses no alert when it rolls back", async () => {
    const user = await createSubscriber(server);
    const endDeletion = await beginDeletion("users", user.id);
    await publishEntries(server, [{}]);
    await endDeletion("rollback");
    await server.runJobs({ withRetries: true });

    expect(pushGateway.sends).toMatchObject([{ userId: user.id }]);
  });
});

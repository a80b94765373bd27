import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";

import { registerTestDevice, setUpAlertServer } from "../../../test/test-alerts.ts";
import { addTestMember, createTestOrg } from "../../../test/test-orgs.ts";
import {
  followProduct,
  getFirstTask,
  listTaskIds,
  listTasks,
  publishCve,
  resolveTasks,
} from "../../../test/test-tasks.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { deleteAccount } from "../account/delete-account.ts";
import { decisionEvents } from "../decisions/tables.ts";
import { orgMembers } from "../orgs/tables.ts";
import { tasks } from "./tables.ts";

const { server, pushGateway } = setUpAlertServer();
let orgId: string;
let admin: TestUser;
let member: TestUser;

beforeEach(async () => {
  ({ admin, orgId } = await createTestOrg(server));
  member = await addTestMember(server, orgId);
  await publishCve(server);
  await followProduct(admin);
});

async function assignTasks(assigneeId: string | null, expected?: object) {
  const body = { taskIds: await listTaskIds(admin), assigneeId, expected };
  const response = await admin.api.post("/tasks/assignments").send(body);
  await server.runJobs();
  return response;
}

test("an assigned task is the member's own", async () => {
  await assignTasks(member.id);

  expect(await listTasks(member, { assignee: "me" })).toMatchObject([
    { assignee: { email: member.email } },
  ]);
  expect(await listTasks(admin, { assignee: "me" })).toEqual([]);
});

test("the assignee gets one push for several tasks, and no mail", async () => {
  await publishCve(server, { id: "CVE-2027-0002" });
  await registerTestDevice(member);
  await assignTasks(member.id);

  expect(pushGateway.sends).toMatchObject([
    { userId: member.id, payload: { title: `${admin.email} assigned you 2 tasks` } },
  ]);
  expect(server.smtpSink.messages).toEqual([]);
});

test("an assignee without a device gets one mail, also after a repeat", async () => {
  await assignTasks(member.id);
  await assignTasks(member.id);

  expect(server.smtpSink.messages).toMatchObject([
    { to: { text: member.email }, text: expect.stringContaining("CVE-2027-0001") },
  ]);
});

test("assigning a task to oneself notifies no one", async () => {
  await assignTasks(admin.id);

  expect(server.smtpSink.messages).toEqual([]);
});

test("removing the assignee is recorded", async () => {
  await assignTasks(member.id);
  await assignTasks(null);

  expect(await getFirstTask(admin)).toMatchObject({
    assignee: null,
    history: [{ type: "unassigned", assignee: { id: member.id } }, { type: "assigned" }, {}],
  });
});

test("an unseen assignment is not overwritten", async () => {
  await assignTasks(member.id);

  expect((await assignTasks(admin.id, { assigneeId: null })).body.code).toBe("edit_conflict");
});

test("a non-member cannot be the assignee", async () => {
  const nonMember = await createTestUser(server);

  expect((await assignTasks(nonMember.id)).body.fieldErrors).toHaveProperty("assigneeId");
});

test("a member who leaves is unassigned from their tasks", async () => {
  await assignTasks(member.id);
  await member.api.post("/orgs/current/leave").expect(204);
  await server.runJobs();

  expect(await getFirstTask(admin)).toMatchObject({
    assignee: null,
    history: [{ type: "unassigned", reason: "assignee_left" }, { type: "assigned" }, {}],
  });
});

test("a member who leaves has their personal decisions again, and the organisation keeps its own", async () => {
  const user = await createTestUser(server);
  await followProduct(user);
  await resolveTasks(user, { note: "Personal" });
  await server.context.db
    .insert(orgMembers)
    .values({ orgId, userId: user.id, role: "member", joinedAt: server.clock.now() });
  await resolveTasks(user, { note: "Shared" });
  await user.api.post("/orgs/current/leave").expect(204);

  expect((await getFirstTask(user)).decision.note).toBe("Personal");
  expect((await getFirstTask(admin)).decision).toMatchObject({
    note: "Shared",
    author: { id: user.id },
  });
});

test("a deleted member's decision stays without their address", async () => {
  await assignTasks(member.id);
  await resolveTasks(member);
  await deleteAccount(server.context, member.id);
  await server.runJobs();

  const task = await getFirstTask(admin);

  expect(task.history[0]).toMatchObject({ type: "resolved", author: null, isAutomatic: false });
  expect(JSON.stringify(task)).not.toContain(member.email);
});

test("deleting an account deletes its own tasks and their history", async () => {
  const user = await createTestUser(server);
  await followProduct(user);
  await resolveTasks(user);
  await deleteAccount(server.context, user.id);

  expect(await server.context.db.$count(tasks, eq(tasks.listId, user.id))).toBe(0);
  expect(await server.context.db.$count(decisionEvents, eq(decisionEvents.listId, user.id))).toBe(
    0,
  );
});

test("an assignee's quiet hours delay the notice", async () => {
  await registerTestDevice(member);
  const quietHours = { enabled: true, startTime: "11:00", endTime: "13:00", allowsExploited: true };
  await member.api.put("/me/quiet-hours").send(quietHours).expect(200);

  await assignTasks(member.id);
  expect(pushGateway.sends).toEqual([]);

  await server.runJobs({ withRetries: true });
  expect(pushGateway.sends).toHaveLength(1);
});

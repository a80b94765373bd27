import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { addTestMember, createTestOrg } from "../../../test/test-orgs.ts";
import { getFollowList } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import {
  followProduct,
  getFirstTask,
  listTaskIds,
  listTasks,
  postTaskChange,
  publishCve,
  resolveTasks,
} from "../../../test/test-tasks.ts";
import type { TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let admin: TestUser;
let member: TestUser;
/** The first is fixed in 7.4.3 and the second in 7.4.9. */
let taskIds: string[];

beforeEach(async () => {
  const org = await createTestOrg(server);
  admin = org.admin;
  member = await addTestMember(server, org.orgId);
  await publishCve(server);
  await publishCve(server, { id: "CVE-2027-0002", score: 7.5, fixedIn: "7.4.9" });
  await followProduct(admin, "7.4.2");
  taskIds = await listTaskIds(admin);
});

const undoChange = (user: TestUser, { changeId }: { changeId: string }) =>
  postTaskChange(user, "undo", { changeId });

test("a decision shows who made it and when", async () => {
  await resolveTasks(member, { note: " Change 4417 " });

  expect((await getFirstTask(admin)).decision).toMatchObject({
    resolution: "remediated",
    note: "Change 4417",
    author: { email: member.email },
    at: "2027-01-10T12:00:00.000Z",
  });
});

test("a task cannot be resolved as reviewed", async () => {
  await admin.api.post("/tasks/resolutions").send({ taskIds, resolution: "reviewed" }).expect(400);
});

test("an unknown task among others resolves none", async () => {
  const body = { taskIds: [...taskIds, randomUUID()], resolution: "remediated" };
  await admin.api.post("/tasks/resolutions").send(body).expect(404);

  expect(await listTaskIds(admin)).toEqual(taskIds);
});

test("repeating a decision adds no history", async () => {
  await resolveTasks(admin);

  expect(await resolveTasks(admin, { taskIds })).toMatchObject({
    changedCount: 0,
    skippedCount: 0,
  });
});

test("a stale selection keeps a colleague's decision", async () => {
  await resolveTasks(member, { taskIds: [taskIds[0]], resolution: "risk_accepted" });

  expect(await resolveTasks(admin, { taskIds })).toMatchObject({
    changedCount: 1,
    skippedCount: 1,
  });
  expect((await getFirstTask(admin)).decision.resolution).toBe("risk_accepted");
});

test("of two concurrent decisions, one is skipped", async () => {
  const changes = await Promise.all([
    resolveTasks(admin, { taskIds }),
    resolveTasks(member, { taskIds, resolution: "not_applicable" }),
  ]);

  expect(changes.map(({ changedCount }) => changedCount).sort((a, b) => a - b)).toEqual([0, 2]);
});

test("a decision that the caller has seen is replaced, and stays in the history", async () => {
  const { changeId } = await resolveTasks(member, { resolution: "risk_accepted" });
  await resolveTasks(admin, { taskIds, seenChangeIds: [changeId] });

  expect((await getFirstTask(admin)).history).toMatchObject([
    { resolution: "remediated", author: { id: admin.id } },
    { resolution: "risk_accepted", author: { id: member.id } },
    { type: "opened" },
  ]);
});

test("reopening keeps a colleague's unseen decision", async () => {
  await resolveTasks(member);

  expect(await postTaskChange(admin, "reopenings", { taskIds, seenChangeIds: [] })).toMatchObject({
    changedCount: 0,
    skippedCount: 2,
  });
});

test("reopening the task of a rejected CVE withdraws it", async () => {
  await resolveTasks(admin);
  await publishCve(server, { isRejected: true });
  await postTaskChange(admin, "reopenings", { taskIds });

  expect(await listTaskIds(admin)).toEqual([taskIds[1]]);
});

describe("undo", () => {
  test("reopens every task and appends to its history", async () => {
    await undoChange(admin, await resolveTasks(admin));

    expect(await listTaskIds(admin)).toEqual(taskIds);
    expect((await getFirstTask(admin)).history).toMatchObject([
      { type: "reopened", reason: "undo" },
      { type: "resolved" },
      { type: "opened" },
    ]);
  });

  test("of a reopening restores the decision with its author and time", async () => {
    await resolveTasks(member, { note: "Change 4417" });
    const { author, at, note } = (await getFirstTask(admin)).decision;
    server.clock.advance({ hours: 1 });
    await undoChange(admin, await postTaskChange(admin, "reopenings", { taskIds }));

    expect((await getFirstTask(admin)).decision).toMatchObject({ author, at, note });
  });

  test("of a second edit restores the first decision's author too", async () => {
    const { changeId } = await resolveTasks(member, { resolution: "risk_accepted" });
    const undoChangeResult = await undoChange(
      admin,
      await resolveTasks(admin, { taskIds, seenChangeIds: [changeId] }),
    );
    await undoChange(
      admin,
      await resolveTasks(admin, { taskIds, seenChangeIds: [undoChangeResult.changeId] }),
    );

    expect((await getFirstTask(admin)).decision).toMatchObject({
      resolution: "risk_accepted",
      author: { id: member.id },
    });
  });

  test("skips a task that was decided again", async () => {
    const change = await resolveTasks(admin);
    await resolveTasks(member, {
      taskIds: [taskIds[0]],
      note: "Checked",
      seenChangeIds: [change.changeId],
    });

    expect(await undoChange(admin, change)).toMatchObject({ changedCount: 1, skippedCount: 1 });
  });
});

describe("a new version", () => {
  const update = { productId: "fortios", version: "7.4.3" };
  const getVersion = async () => (await getFollowList(admin)).items[0].version;

  test("is previewed without a change", async () => {
    const { body } = await member.api.get("/tasks/version-preview").query(update).expect(200);

    expect(body).toMatchObject({ closedTaskIds: [taskIds[0]], remainingCount: 1, unknownCount: 0 });
    expect(await getVersion()).toBe("7.4.2");
  });

  test("closes nothing if it cannot be compared", async () => {
    const { body } = await member.api
      .get("/tasks/version-preview")
      .query({ ...update, version: "the latest" });

    expect(body).toMatchObject({ closedTaskIds: [], unknownCount: 2 });
  });

  test("is stored, and resolves the tasks that it fixes", async () => {
    await postTaskChange(member, "version-updates", update);

    expect(await getVersion()).toBe("7.4.3");
    expect(await listTasks(admin, { status: "resolved" })).toMatchObject([
      {
        id: taskIds[0],
        fixedVersion: "7.4.3",
        decision: { resolution: "remediated", version: "7.4.3", author: { id: member.id } },
      },
    ]);
  });

  test("resolves only the tasks that the user agreed to", async () => {
    await postTaskChange(member, "version-updates", {
      ...update,
      version: "7.4.9",
      taskIds: [taskIds[1]],
    });

    expect(await listTaskIds(admin, { status: "not_listed" })).toEqual([taskIds[0]]);
  });

  test("does not overwrite a version that the user has not seen", async () => {
    await followProduct(admin, "7.4.1");

    const response = await member.api
      .post("/tasks/version-updates")
      .send({ ...update, expected: { version: "7.4.2" } });

    expect(response.body.currentValues).toEqual({ version: "7.4.1" });
  });

  test("is undone together with its tasks", async () => {
    await undoChange(member, await postTaskChange(member, "version-updates", update));

    expect(await getVersion()).toBe("7.4.2");
    expect(await listTaskIds(admin)).toEqual(taskIds);
  });

  test("is not undone once a colleague has entered another", async () => {
    const change = await postTaskChange(member, "version-updates", update);
    await followProduct(admin, "7.4.4");
    await undoChange(member, change);

    expect(await getVersion()).toBe("7.4.4");
  });

  test("has its task reopened when the record later lists it as affected", async () => {
    await postTaskChange(member, "version-updates", update);
    await server.runJobs();
    await publishCve(server, { fixedIn: "7.4.5" });

    expect(await getFirstTask(admin)).toMatchObject({ status: "open", fixedVersion: "7.4.5" });
  });

  test("has its task reopened when an affected version is entered again", async () => {
    await postTaskChange(member, "version-updates", update);
    await followProduct(member, "7.4.1");

    expect(await listTaskIds(admin)).toEqual(taskIds);
  });

  test("has its task stay open after a manual reopening", async () => {
    await postTaskChange(member, "version-updates", update);
    await postTaskChange(admin, "reopenings", { taskIds });

    expect(await listTaskIds(admin)).toEqual(taskIds);
  });
});

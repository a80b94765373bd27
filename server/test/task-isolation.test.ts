import { beforeEach, describe, expect, test } from "vitest";

import { insertItem } from "./test-items.ts";
import { createTestOrg } from "./test-orgs.ts";
import { listAllPages } from "./test-products.ts";
import { setUpTestServer } from "./test-server.ts";
import {
  followProduct,
  getFirstTask,
  getTaskSummary,
  listTasks,
  postTaskChange,
  publishCve,
  TASK_CVE_ID,
} from "./test-tasks.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const server = setUpTestServer();

describe.each(["a user's", "an organisation's"])("%s task", (listOwner) => {
  let owner: TestUser;
  let otherOrgAdmin: TestUser;
  let changeId: string;

  beforeEach(async () => {
    owner =
      listOwner === "a user's" ? await createTestUser(server) : (await createTestOrg(server)).admin;
    ({ admin: otherOrgAdmin } = await createTestOrg(server, { name: "Other Bank" }));
    await publishCve(server);
    await followProduct(owner, "7.4.2");
    const update = { productId: "fortios", version: "7.4.3" };
    ({ changeId } = await postTaskChange(owner, "version-updates", update));
  });

  test("is in no list, count or export of a user of another organisation", async () => {
    const item = await insertItem(server, { cveIds: [TASK_CVE_ID] });

    await otherOrgAdmin.api.get(`/tasks/${(await getFirstTask(owner)).id}`).expect(404);
    expect(await listTasks(otherOrgAdmin, { status: "all" })).toEqual([]);
    expect(await listAllPages(otherOrgAdmin, "/tasks/groups", { status: "all" })).toEqual([]);
    expect(await listAllPages(otherOrgAdmin, "/tasks/states", { itemId: item.id })).toEqual([]);
    expect((await getTaskSummary(otherOrgAdmin)).closedCount).toBe(0);
    expect(
      (await otherOrgAdmin.api.get("/tasks/export?status=all").expect(200)).text,
    ).not.toContain(TASK_CVE_ID);
  });

  test("cannot be changed by a user of another organisation who follows the product", async () => {
    const expected = await getFirstTask(owner);
    const body = { taskIds: [expected.id], seenChangeIds: [changeId], changeId };
    await followProduct(otherOrgAdmin);

    await otherOrgAdmin.api
      .post("/tasks/resolutions")
      .send({ ...body, resolution: "risk_accepted" })
      .expect(404);
    await otherOrgAdmin.api.post("/tasks/reopenings").send(body).expect(404);
    await otherOrgAdmin.api
      .post("/tasks/assignments")
      .send({ ...body, assigneeId: otherOrgAdmin.id })
      .expect(404);
    await otherOrgAdmin.api.post("/tasks/undo").send(body).expect(404);
    await postTaskChange(otherOrgAdmin, "version-updates", {
      ...body,
      productId: "fortios",
      version: "7.4.1",
    });

    expect(await getFirstTask(owner)).toEqual(expected);
  });
});

import { beforeEach, describe, expect, test } from "vitest";

import {
  acknowledgeItem,
  getAcknowledgement,
  insertFrameworkItem,
} from "../../../test/test-compliance.ts";
import { createTestOrg } from "../../../test/test-orgs.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import {
  followProduct,
  getFirstTask,
  listCveInKev,
  postTaskChange,
  publishCve,
  TASK_CVE_ID,
} from "../../../test/test-tasks.ts";
import type { TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let admin: TestUser;

/** Returns the item's id. */
async function acknowledgeCves(resolution: string, cveIds = [TASK_CVE_ID]): Promise<string> {
  const { id } = await insertFrameworkItem(server, { cveIds });
  await acknowledgeItem(admin, id, resolution, "Handled");
  return id;
}

/** Follows the product, which opens the task. */
async function openTask(user = admin) {
  await followProduct(user);
  return getFirstTask(user);
}

beforeEach(async () => {
  ({ admin } = await createTestOrg(server));
  await publishCve(server);
});

describe("a task that opens after its CVE was acknowledged", () => {
  test("has that decision, with its author and time", async () => {
    const at = server.clock.now().toISOString();
    await acknowledgeCves("remediated");
    server.clock.advance({ minutes: 1 });

    expect(await openTask()).toMatchObject({
      decision: { resolution: "remediated", note: "Handled", author: { email: admin.email }, at },
      history: [{ type: "resolved", reason: "acknowledgement" }, { type: "opened" }],
    });
  });

  test("stays open if the item was only reviewed", async () => {
    await acknowledgeCves("reviewed");

    expect((await openTask()).status).toBe("open");
  });

  test("stays open if the item has several CVEs", async () => {
    await acknowledgeCves("remediated", [TASK_CVE_ID, "CVE-2027-0002"]);

    expect((await openTask()).status).toBe("open");
  });

  test("stays open for another organisation", async () => {
    await acknowledgeCves("remediated");
    const { admin: outsider } = await createTestOrg(server);

    expect((await openTask(outsider)).status).toBe("open");
  });

  test("stays open if the risk was accepted before the KEV listing", async () => {
    await acknowledgeCves("risk_accepted");
    await listCveInKev(server);

    expect((await openTask()).status).toBe("open");
  });

  test("is resolved if the risk was accepted after the KEV listing", async () => {
    await listCveInKev(server, { kevDateAdded: "2027-01-05" });
    await acknowledgeCves("risk_accepted");

    expect((await openTask()).status).toBe("resolved");
  });

  test("reopens the item when a user reopens it", async () => {
    const itemId = await acknowledgeCves("remediated");

    await postTaskChange(admin, "reopenings", { taskIds: [(await openTask()).id] });

    expect(await getAcknowledgement(admin, itemId)).toBeNull();
  });

  test("reopens the item when its accepted risk becomes exploited", async () => {
    const itemId = await acknowledgeCves("risk_accepted");
    await openTask();

    await listCveInKev(server);

    expect(await getAcknowledgement(admin, itemId)).toBeNull();
  });
});

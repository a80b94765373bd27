import { beforeEach, describe, expect, test } from "vitest";

import {
  acknowledgeItem,
  addTask,
  getAcknowledgement,
  getDashboard,
  getItemHistory,
  insertFrameworkItem,
  reopenItem,
  resolveTasks,
} from "../../../test/test-compliance.ts";
import { addTestMember, createTestOrg } from "../../../test/test-orgs.ts";
import {
  followProducts,
  FORTIOS,
  listAllPages,
  saveProductCve,
} from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import type { TestUser } from "../../../test/test-users.ts";

const CVE_IDS = ["CVE-2027-1001", "CVE-2027-1002"] as const;

const server = setUpTestServer();
let admin: TestUser;
let member: TestUser;
let firstTaskId: string;
let secondTaskId: string;
/** An item of the first CVE. */
let listingId: string;
/** An item of both CVEs. */
let roundUpId: string;

async function insertFlaw(cveIds: string[], frameworks: string[]): Promise<string> {
  return (await insertFrameworkItem(server, { cveIds, frameworks, products: [FORTIOS] })).id;
}

async function getTask(taskId: string) {
  return (await admin.api.get(`/tasks/${taskId}`).expect(200)).body;
}

beforeEach(async () => {
  const org = await createTestOrg(server);
  admin = org.admin;
  member = await addTestMember(server, org.orgId);
  for (const id of CVE_IDS) await saveProductCve(server, { id });
  await followProducts(admin, [FORTIOS.id]);
  firstTaskId = await addTask(admin, CVE_IDS[0], FORTIOS.id);
  secondTaskId = await addTask(admin, CVE_IDS[1], FORTIOS.id);
  listingId = await insertFlaw([CVE_IDS[0]], ["pci-dss", "iso-27001"]);
  roundUpId = await insertFlaw([...CVE_IDS], ["gdpr"]);
});

describe("resolving tasks", () => {
  test("acknowledges an item, with who and when", async () => {
    await resolveTasks(member, [firstTaskId], "not_applicable", "No VPN");

    expect(await getAcknowledgement(admin, listingId)).toMatchObject({
      resolution: "not_applicable",
      note: "No VPN",
      userEmail: member.email,
      at: server.clock.now().toISOString(),
      taskCount: 1,
    });
  });

  test("leaves an item open while one of its tasks is", async () => {
    await resolveTasks(member, [firstTaskId]);

    expect((await getDashboard(admin)).totals).toEqual({ total: 2, acknowledged: 1, open: 1 });
    expect(await listAllPages(admin, "/compliance/items", { status: "open" })).toMatchObject([
      { item: { id: roundUpId }, acknowledgement: null },
    ]);
  });

  test("counts an item once that also has a stored acknowledgement", async () => {
    await acknowledgeItem(admin, listingId, "reviewed");

    await resolveTasks(member, [firstTaskId]);

    expect((await getDashboard(admin)).totals).toEqual({ total: 2, acknowledged: 1, open: 1 });
  });

  test("covers an item that arrives later", async () => {
    await resolveTasks(member, [firstTaskId]);

    expect(
      await getAcknowledgement(admin, await insertFlaw([CVE_IDS[0]], ["gdpr"])),
    ).not.toBeNull();
  });

  test("changes nothing for another organisation", async () => {
    await resolveTasks(member, [firstTaskId]);

    const { admin: otherOrgAdmin } = await createTestOrg(server);

    expect((await getDashboard(otherOrgAdmin)).totals.acknowledged).toBe(0);
    expect((await getItemHistory(otherOrgAdmin, listingId)).events).toEqual([]);
  });

  test("an item of several CVEs is reopened only through a task", async () => {
    await resolveTasks(member, [firstTaskId, secondTaskId]);

    expect((await reopenItem(admin, roundUpId).expect(409)).body.code).toBe("resolved_by_tasks");
  });
});

describe("acknowledging an item of one CVE", () => {
  test("resolves its task", async () => {
    await acknowledgeItem(member, listingId, "remediated", "Patched");

    expect((await getTask(firstTaskId)).decision).toMatchObject({
      resolution: "remediated",
      note: "Patched",
    });
  });

  test("as reviewed leaves its task open", async () => {
    await acknowledgeItem(member, listingId, "reviewed");

    expect((await getTask(firstTaskId)).status).toBe("open");
  });

  test("again changes the task's resolution", async () => {
    await acknowledgeItem(member, listingId, "risk_accepted");

    await acknowledgeItem(admin, listingId, "remediated");

    expect((await getTask(firstTaskId)).decision.resolution).toBe("remediated");
  });

  test("is reversed, task included, by reopening the item", async () => {
    await acknowledgeItem(member, listingId);

    await reopenItem(admin, listingId).expect(204);

    expect((await getTask(firstTaskId)).status).toBe("open");
    expect(await getAcknowledgement(admin, listingId)).toBeNull();
  });

  test("is reversed by reopening the task", async () => {
    await acknowledgeItem(member, listingId, "reviewed");
    await acknowledgeItem(member, listingId, "remediated");

    await admin.api
      .post("/tasks/reopenings")
      .send({ taskIds: [firstTaskId] })
      .expect(200);

    expect(await getAcknowledgement(admin, listingId)).toBeNull();
  });
});

test("acknowledging an item of several CVEs leaves their tasks open", async () => {
  await acknowledgeItem(member, roundUpId);

  expect((await getTask(firstTaskId)).status).toBe("open");
});

describe("undoing a bulk acknowledgement", () => {
  let undoRequest: { itemIds: string[]; at: string };

  beforeEach(async () => {
    const itemIds = [listingId, roundUpId];
    const { body } = await member.api
      .post("/compliance/acknowledgements")
      .send({ itemIds, resolution: "remediated" });
    undoRequest = { itemIds, at: body.at };
  });

  test("reopens its items and their tasks", async () => {
    await member.api.post("/compliance/undo").send(undoRequest).expect(204);

    expect((await getDashboard(admin)).totals.open).toBe(2);
    expect((await getTask(firstTaskId)).status).toBe("open");
  });

  test("keeps a colleague's later decision", async () => {
    await acknowledgeItem(admin, listingId, "not_applicable");

    await member.api.post("/compliance/undo").send(undoRequest).expect(204);

    expect((await getAcknowledgement(admin, listingId)).resolution).toBe("not_applicable");
  });
});

describe("history", () => {
  test("keeps every edit and reopening, newest first", async () => {
    const { id } = await insertFrameworkItem(server);
    await acknowledgeItem(member, id, "reviewed", "First");
    await acknowledgeItem(admin, id, "remediated", "Second");
    await reopenItem(member, id);

    expect((await getItemHistory(admin, id)).events).toMatchObject([
      { type: "reopened", author: { email: member.email } },
      {
        type: "resolved",
        resolution: "remediated",
        note: "Second",
        author: { email: admin.email },
      },
      { type: "resolved", resolution: "reviewed", note: "First", author: { email: member.email } },
    ]);
  });

  test("has one entry for a decision about several tasks", async () => {
    await resolveTasks(member, [firstTaskId, secondTaskId]);

    const { events } = await getItemHistory(admin, roundUpId);

    expect(events.filter(({ type }: { type: string }) => type === "resolved")).toMatchObject([
      { tasks: [{ productName: "FortiOS" }, { productName: "FortiOS" }] },
    ]);
  });
});

describe("the preview of what tasks close", () => {
  async function previewClosures(user: TestUser, taskIds: string[]) {
    return (await user.api.post("/compliance/closure-preview").send({ taskIds }).expect(200)).body;
  }

  test("counts the items with no other open task, and names their frameworks", async () => {
    expect(await previewClosures(member, [firstTaskId])).toMatchObject({
      itemCount: 1,
      frameworks: [{ shortName: "ISO 27001" }, { shortName: "PCI DSS" }],
    });
  });

  test("covers only the pinned frameworks", async () => {
    await admin.api.put("/frameworks/gdpr/pin");

    expect(await previewClosures(member, [firstTaskId, secondTaskId])).toMatchObject({
      itemCount: 1,
      frameworks: [{ id: "gdpr" }],
    });
  });

  test("omits an item that is acknowledged", async () => {
    await acknowledgeItem(admin, listingId, "reviewed");

    expect((await previewClosures(member, [firstTaskId])).itemCount).toBe(0);
  });

  test("ignores another organisation's tasks", async () => {
    const { admin: otherOrgAdmin } = await createTestOrg(server);

    expect((await previewClosures(otherOrgAdmin, [firstTaskId])).itemCount).toBe(0);
  });
});

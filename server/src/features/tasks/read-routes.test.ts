import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { CURATED_IDS, followProducts, listAllPages } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import {
  followProduct,
  getTaskSummary,
  listCveInKev,
  listTaskIds,
  listTasks,
  publishCve,
  resolveTasks,
} from "../../../test/test-tasks.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";

const [FIRST_ID, SECOND_ID, JENKINS_ID] = ["CVE-2027-0001", "CVE-2027-0002", "CVE-2027-0003"];

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
  await publishCve(server, { id: FIRST_ID, score: 7.5, fixedIn: "7.4.9" });
  await publishCve(server, { id: SECOND_ID, score: 9.8, fixedIn: "7.4.3" });
  await publishCve(server, { id: JENKINS_ID, score: 7, vendor: "Jenkins", product: "Jenkins" });
  await listCveInKev(server, { id: JENKINS_ID });
  await followProduct(user, "7.4.2");
  await followProduct(user, null, "jenkins");
});

async function listCveIds(query: object = {}) {
  return (await listTasks(user, query)).map(({ cveId }) => cveId);
}

async function resolveCve(cveId: string, fields: object = {}) {
  await resolveTasks(user, { taskIds: await listTaskIds(user, { cveId }), ...fields });
}

test("pages of tasks start with the most urgent", async () => {
  expect(await listCveIds({ limit: 1 })).toEqual([JENKINS_ID, SECOND_ID, FIRST_ID]);
});

test.each(["fortios", "jenkins"])("a title in %s has no product label", async (productId) => {
  const cveId = "CVE-2027-0004";
  const affected = [
    { vendor: "Fortinet", product: "FortiOS", defaultStatus: "affected", versions: [] },
    { vendor: "Jenkins", product: "Jenkins", defaultStatus: "affected", versions: [] },
  ];
  await publishCve(server, { id: cveId, affected, title: "Stack overflow in the login handler" });

  expect(await listTasks(user, { cveId, productId })).toMatchObject([
    { title: "Stack overflow in the login handler" },
  ]);
});

test("pages of resolved tasks start with the newest decision", async () => {
  await resolveCve(JENKINS_ID);
  server.clock.advance({ minutes: 1 });
  await resolveCve(FIRST_ID);

  expect(await listCveIds({ status: "resolved", limit: 1 })).toEqual([FIRST_ID, JENKINS_ID]);
});

test.each([
  [{ priority: "now" }, [JENKINS_ID]],
  [{ productId: "fortios" }, [SECOND_ID, FIRST_ID]],
  [{ cveId: "cve-2027-0001" }, [FIRST_ID]],
  [{ assignee: "me" }, []],
])("the filter %o", async (query, expected) => {
  expect(await listCveIds(query)).toEqual(expected);
});

test("a product's tasks are grouped into one row with the version that fixes them all", async () => {
  expect(await listAllPages(user, "/tasks/groups", { limit: 1 })).toMatchObject([
    { productId: "jenkins", taskCount: 1, actNowCount: 1, exploitedCount: 1 },
    {
      productId: "fortios",
      taskCount: 2,
      severity: "critical",
      fixedVersion: "7.4.9",
      leadingTask: { cveId: SECOND_ID },
    },
  ]);
});

test("a row's fix follows its open tasks", async () => {
  await publishCve(server, { id: "CVE-2027-0004", fixedIn: "7.4.5" });
  await listAllPages(user, "/tasks/groups");
  await resolveCve(FIRST_ID);

  expect(await listAllPages(user, "/tasks/groups", { productId: "fortios" })).toMatchObject([
    { fixedVersion: "7.4.5" },
  ]);
});

test("a row's fix follows a corrected record", async () => {
  await listAllPages(user, "/tasks/groups");
  await publishCve(server, { id: SECOND_ID, fixedIn: "7.4.11" });

  expect(await listAllPages(user, "/tasks/groups", { productId: "fortios" })).toMatchObject([
    { fixedVersion: "7.4.11" },
  ]);
});

test("a row names no version when one task has no fix", async () => {
  const versions = [{ version: "7.4.2", status: "affected" }];
  const affected = [{ vendor: "Fortinet", product: "FortiOS", versions }];
  await publishCve(server, { id: "CVE-2027-0004", affected });

  expect(await listAllPages(user, "/tasks/groups", { productId: "fortios" })).toMatchObject([
    { taskCount: 3, fixedVersion: null },
  ]);
});

test("the summary counts by priority and by product", async () => {
  await resolveCve(FIRST_ID);

  const summary = await getTaskSummary(user);

  expect(summary).toMatchObject({ actNowCount: 1, plannedCount: 1, closedCount: 1 });
  expect(summary.products).toContainEqual({
    productId: "fortios",
    openCount: 1,
    actNowCount: 0,
    notListedCount: 0,
  });
});

test("a decision leaves the closed count after 30 days", async () => {
  await resolveCve(FIRST_ID);
  server.clock.advance({ days: 31 });

  expect((await getTaskSummary(user)).closedCount).toBe(0);
});

test("unfollowing hides open tasks and keeps decisions", async () => {
  await resolveCve(FIRST_ID);
  await user.api.delete("/me/products/fortios").expect(204);

  expect(await listCveIds({ status: "all" })).toEqual([JENKINS_ID, FIRST_ID]);
});

test("following again, months later, restores the same open tasks", async () => {
  const expected = await listTaskIds(user);
  await user.api.delete("/me/products/fortios").expect(204);
  server.clock.advance({ days: 90 });
  await followProduct(user);

  expect(await listTaskIds(user)).toEqual(expected);
});

test("a downgrade hides the tasks of products beyond the limit until the plan is restored", async () => {
  await user.api.delete("/me/products/jenkins").expect(204);
  const otherIds = CURATED_IDS.filter((id) => !["fortios", "jenkins"].includes(id));
  await followProducts(user, [...otherIds.slice(0, 9), "jenkins"]).expect(200);

  await setTier(server, user.id, "free");
  expect(await listCveIds()).toEqual([SECOND_ID, FIRST_ID]);

  await setTier(server, user.id, "pro");
  expect(await listCveIds()).toContain(JENKINS_ID);
});

describe("states", () => {
  test("count the tasks of each item that has some", async () => {
    const item = await insertItem(server, { cveIds: [FIRST_ID, SECOND_ID] });
    const otherItem = await insertItem(server, { cveIds: ["CVE-2027-9999"] });
    await resolveCve(FIRST_ID, { resolution: "not_applicable" });

    expect(
      await listAllPages(user, "/tasks/states", { itemId: [item.id, otherItem.id] }),
    ).toMatchObject([
      {
        itemId: item.id,
        openCount: 1,
        resolvedCount: 1,
        resolution: "not_applicable",
        resolvedBy: { id: user.id },
      },
    ]);
  });

  test("of a story count each of its CVEs once", async () => {
    const { id, storyId } = await insertItem(server, {});
    for (const _ of range(2)) await insertItem(server, { storyId, cveIds: [FIRST_ID] });

    expect(await listAllPages(user, "/tasks/states", { itemId: id, scope: "story" })).toMatchObject(
      [{ itemId: id, openCount: 1 }],
    );
  });
});

describe("the export", () => {
  test("has each decision, with a formula in a note escaped", async () => {
    await resolveCve(FIRST_ID, { note: "=1+1" });

    const { text } = await user.api.get("/tasks/export?status=resolved").expect(200);

    expect(text).toContain(`remediated,'=1+1,${user.email},2027-01-10T12:00:00.000Z`);
  });

  test("needs Pro", async () => {
    await setTier(server, user.id, "free");

    expect((await user.api.get("/tasks/export").expect(403)).body.featureId).toBe("csv_export");
  });
});

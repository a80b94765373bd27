import { beforeEach, expect, test } from "vitest";

import { createTestRule } from "../../../test/test-alerts.ts";
import { getFollowList } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import {
  followProduct,
  getFirstTask,
  listTasks,
  publishCve,
  resolveTasks,
} from "../../../test/test-tasks.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { alertRules } from "../rules/tables.ts";
import { searchFiltersSchema } from "../search/schemas.ts";
import { savedSearches } from "../search/tables.ts";
import { tasks } from "../tasks/tables.ts";
import { moveAbsorbedProducts } from "./move-absorbed-products.ts";
import { followedProducts } from "./tables.ts";

/** The id that FortiOS would have if it were not curated. */
const OLD_ID = "fortinet.fortios";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

async function insertFollow(productId: string, version: string | null = null) {
  const row = { userId: user.id, productId, version, createdAt: server.clock.now() };
  await server.context.db.insert(followedProducts).values(row);
}

test("a follow moves with its version and its position", async () => {
  await insertFollow(OLD_ID, "7.4.2");
  await insertFollow("jenkins");

  await moveAbsorbedProducts(server.context.db);

  expect((await getFollowList(user)).items).toMatchObject([
    { id: "fortios", version: "7.4.2" },
    { id: "jenkins" },
  ]);
});

test("follows of both ids become the older one, with the version that is set", async () => {
  await insertFollow(OLD_ID);
  await insertFollow("jenkins");
  await insertFollow("fortios", "7.4.2");

  await moveAbsorbedProducts(server.context.db);

  expect((await getFollowList(user)).items).toMatchObject([
    { id: "fortios", version: "7.4.2" },
    { id: "jenkins" },
  ]);
});

test("a rule moves without a duplicate", async () => {
  const { id } = await createTestRule(user);
  await server.context.db.update(alertRules).set({ productIds: [OLD_ID, "jenkins", "fortios"] });

  await moveAbsorbedProducts(server.context.db);

  expect((await user.api.get(`/rules/${id}`)).body.productIds).toEqual(["fortios", "jenkins"]);
});

test("a saved search moves", async () => {
  const { body } = await user.api.post("/searches").send({ name: "Edge" }).expect(201);
  const filters = searchFiltersSchema.parse({ productId: [OLD_ID, "acme.gateway"] });
  await server.context.db.update(savedSearches).set({ filters });

  await moveAbsorbedProducts(server.context.db);

  const { body: search } = await user.api.get(`/searches/${body.id}`);
  expect(search.filters.productId).toEqual(["fortios", "acme.gateway"]);
});

test("a request with the old id resolves to the curated product", async () => {
  expect((await user.api.put(`/me/products/${OLD_ID}`)).body.id).toBe("fortios");
  expect(await createTestRule(user, { productIds: [OLD_ID] })).toMatchObject({
    productIds: ["fortios"],
  });
});

/** Leaves a follow of `OLD_ID` with a resolved task, as an earlier data file would have. */
async function insertResolvedTask() {
  await publishCve(server);
  await followProduct(user);
  await resolveTasks(user, { note: "Change 4417" });
  await server.context.db.update(followedProducts).set({ productId: OLD_ID });
  await server.context.db.update(tasks).set({ productId: OLD_ID });
}

test("a task moves with its history", async () => {
  await insertResolvedTask();

  await moveAbsorbedProducts(server.context.db);

  expect(await getFirstTask(user)).toMatchObject({
    productId: "fortios",
    history: [{ note: "Change 4417" }, { type: "opened" }],
  });
});

test("of two tasks for one CVE, the decided one moves", async () => {
  await insertResolvedTask();
  await followProduct(user);
  await server.runJobs();

  await moveAbsorbedProducts(server.context.db);

  expect(await listTasks(user, { status: "all" })).toMatchObject([
    { productId: "fortios", status: "resolved" },
  ]);
});

import { subDays } from "date-fns";

import type { items } from "../src/features/items/tables.ts";
import { insertItem } from "./test-items.ts";
import { buildFrameworkMatch } from "./test-search.ts";
import type { TestServer } from "./test-server.ts";
import type { TestUser } from "./test-users.ts";

type ItemFields = Partial<typeof items.$inferInsert> & { ageDays?: number };

/** By default a news article in the scope of GDPR. */
export function insertFrameworkItem(
  server: TestServer,
  { frameworks = ["gdpr"], ageDays = 0, ...fields }: ItemFields = {},
) {
  return insertItem(server, {
    publishedAt: subDays(server.clock.now(), ageDays),
    frameworks,
    frameworkMatches: frameworks.map((id) => buildFrameworkMatch(id, "scope")),
    ...fields,
  });
}

export async function getDashboard(user: TestUser, query: object = {}) {
  return (await user.api.get("/compliance/dashboard").query(query).expect(200)).body;
}

export async function acknowledgeItem(
  user: TestUser,
  itemId: string,
  resolution = "remediated",
  note = "",
) {
  const path = `/compliance/items/${itemId}/acknowledgement`;
  return (await user.api.put(path).send({ resolution, note }).expect(200)).body;
}

export async function getAcknowledgement(user: TestUser, itemId: string) {
  const { body } = await user.api.get(`/compliance/items/${itemId}/acknowledgement`).expect(200);
  return body.acknowledgement;
}

export function reopenItem(user: TestUser, itemId: string) {
  return user.api.delete(`/compliance/items/${itemId}/acknowledgement`);
}

export async function getItemHistory(user: TestUser, itemId: string) {
  return (await user.api.get(`/compliance/items/${itemId}/history`).expect(200)).body;
}

/** Adds a task manually, and returns its id. The CVE must name the followed product. */
export async function addTask(user: TestUser, cveId: string, productId: string): Promise<string> {
  return (await user.api.post("/tasks").send({ cveId, productId })).body.id;
}

export function resolveTasks(
  user: TestUser,
  taskIds: string[],
  resolution = "remediated",
  note = "",
) {
  return user.api.post("/tasks/resolutions").send({ taskIds, resolution, note }).expect(200);
}

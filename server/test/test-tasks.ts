import { saveCves } from "../src/features/ingestion/save-cves.ts";
import type { Task } from "../src/features/tasks/schemas.ts";
import { listAllPages, saveProductCve } from "./test-products.ts";
import type { TestServer } from "./test-server.ts";
import type { TestUser } from "./test-users.ts";

export const TASK_CVE_ID = "CVE-2027-0001";

type CveFields = NonNullable<Parameters<typeof saveProductCve>[1]> & { score?: number | null };

/** Stores a CVE and runs its jobs. By default it is Critical, in FortiOS 7.4.0 before 7.4.3. */
export async function publishCve(server: TestServer, { score = 9.8, ...fields }: CveFields = {}) {
  const metrics = score === null ? [] : [{ scorer: "nvd", version: "3.1", score, vector: "" }];
  await saveProductCve(server, { metrics, ...fields });
  await server.runJobs();
}

export async function listCveInKev(
  server: TestServer,
  { id = TASK_CVE_ID, kevDateAdded = "2027-01-10", kevDueDate = "2027-01-31" } = {},
) {
  await saveCves(server.context, [{ id, kev: true, kevDateAdded, kevDueDate }], {
    shouldAlert: true,
  });
  await server.runJobs();
}

export async function followProduct(user: TestUser, version?: string | null, id = "fortios") {
  await user.api.put(`/me/products/${id}`).send({ version }).expect(200);
}

export function listTasks(user: TestUser, query: object = {}): Promise<Task[]> {
  return listAllPages(user, "/tasks", query);
}

export async function listTaskIds(user: TestUser, query: object = {}) {
  return (await listTasks(user, query)).map(({ id }) => id);
}

/** The first task of any status, with its history. */
export async function getFirstTask(user: TestUser) {
  const [taskId] = await listTaskIds(user, { status: "all" });
  return (await user.api.get(`/tasks/${taskId}`).expect(200)).body;
}

export async function postTaskChange(user: TestUser, path: string, body: object) {
  return (await user.api.post(`/tasks/${path}`).send(body).expect(200)).body;
}

/** Resolves `taskIds`, or else every open task. */
export async function resolveTasks(user: TestUser, fields: object = {}) {
  const body = { taskIds: await listTaskIds(user), resolution: "remediated", ...fields };
  return postTaskChange(user, "resolutions", body);
}

export async function getTaskSummary(user: TestUser) {
  return (await user.api.get("/tasks/summary").expect(200)).body;
}

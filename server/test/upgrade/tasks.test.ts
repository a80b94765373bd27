import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { syncFollowTasksJob } from "../../src/features/tasks/jobs.ts";
import { tasks } from "../../src/features/tasks/tables.ts";
import { publishCve, TASK_CVE_ID } from "../test-tasks.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const { server } = setUpUpgradedServer();

test("a follow that an earlier release stored gets its tasks from the job at start", async () => {
  const { db, jobQueue } = server.context;
  await publishCve(server);
  await db.execute(sql`
    insert into followed_products (user_id, product_id, created_at)
    select id, 'fortios', created_at from users where email = 'free@example.com'`);

  await jobQueue.send(syncFollowTasksJob.name, {});
  await server.runJobs();

  expect(await db.select().from(tasks)).toMatchObject([{ cveId: TASK_CVE_ID, status: "open" }]);
});

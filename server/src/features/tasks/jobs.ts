import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { defineJob } from "../../jobs/job.ts";

export const syncFollowTasksJob = defineJob({ name: "sync-follow-tasks", policy: "stately" });

export const syncCveTasksJob = defineJob<{ cveIds: string[] }>({ name: "sync-cve-tasks" });

export const syncTaskEpssJob = defineJob({ name: "sync-task-epss", policy: "stately" });

export interface AssignmentNotice {
  assigneeId: string;
  assignerId: string;
  taskIds: string[];
}

export const notifyAssigneeJob = defineJob<AssignmentNotice>({ name: "notify-assignee" });

export interface ReleaseAssignmentsRequest {
  orgId: string;
  userId: string;
}

export const releaseAssignmentsJob = defineJob<ReleaseAssignmentsRequest>({
  name: "release-assignments",
});

/**
 * Call it in the transaction that changes the CVEs. It does not check whether anyone follows them,
 * because that would miss a follow that commits concurrently.
 */
export async function enqueueTaskSync(
  context: Context,
  tx: Transaction,
  cveIds: string[],
): Promise<void> {
  if (cveIds.length === 0) return;
  await enqueueJobs(context.jobQueue, tx, syncCveTasksJob, [{ data: { cveIds } }]);
}

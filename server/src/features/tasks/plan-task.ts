import { randomUUID } from "node:crypto";

import type { Fix } from "../cves/versions/fix.ts";
import type { EventFields } from "../decisions/decision-events.ts";
import type { EventReason } from "../decisions/schemas.ts";
import type { FollowRow } from "../follows/tables.ts";
import type { TaskRow } from "./tables.ts";
import { deriveTaskFacts, findOpeningReason, type TaskCve, type TaskFacts } from "./task-rules.ts";

export type TaskFollow = Pick<
  FollowRow,
  "id" | "userId" | "orgId" | "listId" | "productId" | "version" | "createdAt"
>;

/** The inputs that determine the state of one task. */
export interface TaskInput {
  follow: TaskFollow;
  cveId: string;
  cve: TaskCve;
  /** Null when the CVE does not name the product. */
  fixes: Fix[] | null;
  stored: TaskRow | undefined;
}

export interface TaskPlan {
  row: TaskRow;
  /** Set when the status changes. */
  event?: EventFields;
}

export const NO_DECISION = {
  changeId: null,
  resolution: null,
  note: "",
  resolvedAt: null,
  resolvedById: null,
  resolvedVersion: null,
} satisfies Partial<TaskRow>;

function getUnresolvedStatus(
  { versionStatus }: TaskFacts,
  isManual: boolean,
): "open" | "not_listed" {
  return versionStatus === "not_listed" && !isManual ? "not_listed" : "open";
}

export function buildTaskRow(
  { follow, cveId }: Pick<TaskInput, "follow" | "cveId">,
  facts: TaskFacts,
  now: Date,
): TaskRow {
  const { userId, orgId, listId, productId } = follow;
  return {
    id: randomUUID(),
    userId,
    orgId,
    listId,
    productId,
    cveId,
    status: getUnresolvedStatus(facts, false),
    isManual: false,
    openedAt: now,
    assigneeId: null,
    ...NO_DECISION,
    ...facts,
  };
}

function findReopeningReason(stored: TaskRow, facts: TaskFacts): EventReason | null {
  const isNewlyExploited = facts.exploitation === "active" && stored.exploitation !== "active";
  if (stored.resolution === "risk_accepted" && isNewlyExploited) return "exploited";
  const isNewlyAffected = facts.versionStatus === "affected" && stored.versionStatus !== "affected";
  return stored.resolvedVersion !== null && isNewlyAffected ? "version_listed" : null;
}

function planResolvedTask(stored: TaskRow, facts: TaskFacts, version: string | null): TaskPlan {
  const reason = findReopeningReason(stored, facts);
  if (reason === null) {
    // An updated version has no fix of its own, but the evidence still names the one that applied.
    return {
      row: { ...stored, ...facts, fixedVersion: stored.fixedVersion ?? facts.fixedVersion },
    };
  }
  const status = getUnresolvedStatus(facts, stored.isManual);
  return {
    row: { ...stored, ...facts, ...NO_DECISION, status },
    event: { type: "reopened", reason, version: reason === "version_listed" ? version : null },
  };
}

function planWithdrawal(row: TaskRow, reason: EventReason): TaskPlan {
  if (row.status === "resolved" || row.status === "withdrawn") return { row };
  return { row: { ...row, status: "withdrawn" }, event: { type: "withdrawn", reason } };
}

function planUnresolvedTask(
  stored: TaskRow,
  facts: TaskFacts,
  openingReason: EventReason | null,
  version: string | null,
): TaskPlan {
  const row = { ...stored, ...facts };
  const status = getUnresolvedStatus(facts, stored.isManual);
  if (stored.status === "withdrawn") {
    const reason = stored.isManual ? "added_by_hand" : openingReason;
    return reason === null
      ? { row }
      : { row: { ...row, status }, event: { type: "opened", reason } };
  }
  const isFirstScore = !stored.cvssScore && Boolean(facts.cvssScore);
  const isUnedited = !stored.isManual && stored.assigneeId === null;
  if (isFirstScore && isUnedited && openingReason === null && facts.exploitation !== "active") {
    return planWithdrawal(row, "low_score");
  }
  if (status === stored.status) return { row };
  const event: EventFields =
    status === "open"
      ? { type: "opened", reason: "version_listed", version }
      : { type: "withdrawn", reason: "version_not_listed", version };
  return { row: { ...row, status }, event };
}

/** Computes every automatic change of a task. Returns null if no task exists and none is opened. */
export function planTask(input: TaskInput, now: Date): TaskPlan | null {
  const { follow, cve, fixes, stored } = input;
  if (cve.isRejected || (fixes === null && !stored?.isManual)) {
    const reason = cve.isRejected ? "cve_rejected" : "product_not_affected";
    return stored ? planWithdrawal(stored, reason) : null;
  }
  const facts = deriveTaskFacts(cve, fixes ?? [], follow.version);
  if (stored?.status === "resolved") return planResolvedTask(stored, facts, follow.version);
  const reason = findOpeningReason(cve, follow.createdAt, facts.versionStatus);
  if (stored) return planUnresolvedTask(stored, facts, reason, follow.version);
  if (reason === null) return null;
  const row = buildTaskRow(input, facts, now);
  return row.status === "open" ? { row, event: { type: "opened", reason } } : { row };
}

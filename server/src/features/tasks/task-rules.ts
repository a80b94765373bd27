import { hash } from "node:crypto";

import { formatEpss } from "../../lib/format-epss.ts";
import { SEVERITY_LABELS } from "../../lib/severity.ts";
import type { Fix } from "../cves/versions/fix.ts";
import { findLowestFixForAll } from "../cves/versions/lowest-fix.ts";
import { getVersionStatus } from "../cves/versions/version-status.ts";
import type { EventReason } from "../decisions/schemas.ts";
import type { VersionStatus } from "../follows/schemas.ts";
import type { TaskRow } from "./tables.ts";

const DAY_MS = 86_400_000;

/** How long before a follow a CVE can be published or listed and still open a task. */
export const LOOKBACK_DAYS = 30;

const MIN_URGENT_EPSS = 0.1;

type CveRating = Pick<
  TaskRow,
  "severity" | "cvssScore" | "epss" | "exploitation" | "kev" | "kevDueDate"
>;

/** The fields of a CVE that the task rules use. */
export type TaskCve = CveRating & {
  publishedAt: Date | null;
  kevDateAdded: string | null;
  isRejected: boolean;
};

export type TaskFacts = CveRating &
  Pick<
    TaskRow,
    "priority" | "priorityReason" | "rank" | "versionStatus" | "fixedVersion" | "fixesChecksum"
  >;

function isRecent({ publishedAt, kevDateAdded }: TaskCve, followedAt: Date): boolean {
  const earliestTime = followedAt.getTime() - LOOKBACK_DAYS * DAY_MS;
  const isPublished = publishedAt !== null && publishedAt.getTime() >= earliestTime;
  // A listing has no time, so its whole day is included.
  return isPublished || (kevDateAdded !== null && Date.parse(kevDateAdded) + DAY_MS > earliestTime);
}

/** Why `cve` opens a task in a product that was followed at `followedAt`, or null if it does not. */
export function findOpeningReason(
  cve: TaskCve,
  followedAt: Date,
  versionStatus: VersionStatus | null,
): EventReason | null {
  if (cve.exploitation === "active") {
    return isRecent(cve, followedAt) || versionStatus === "affected" ? "exploited" : null;
  }
  const { severity } = cve;
  const isSevere = severity === "critical" || severity === "high";
  return isSevere && isRecent(cve, followedAt) ? severity : null;
}

export function decidePriority(cve: CveRating): Pick<TaskRow, "priority" | "priorityReason"> {
  if (cve.kev) return { priority: "now", priorityReason: "kev" };
  if (cve.exploitation === "active") return { priority: "now", priorityReason: "exploited" };
  if (cve.exploitation === "weaponized") return { priority: "now", priorityReason: "weaponized" };
  if ((cve.epss ?? 0) >= MIN_URGENT_EPSS) return { priority: "now", priorityReason: "epss" };
  return { priority: "planned", priorityReason: cve.exploitation === "poc" ? "poc" : "severity" };
}

export function formatPriorityReason(task: CveRating & Pick<TaskRow, "priorityReason">): string {
  const label = SEVERITY_LABELS[task.severity];
  const rating = task.cvssScore ? `${label}, CVSS ${task.cvssScore.toFixed(1)}` : label;
  return {
    kev: "Known exploited: in CISA’s catalogue",
    exploited: "Exploited in attacks, says CISA",
    weaponized: "A Metasploit exploit is public",
    epss: `${formatEpss(task.epss ?? 0)} chance of exploitation in 30 days`,
    poc: `${rating}, with a public proof of concept`,
    severity: `${rating}, no known exploit`,
  }[task.priorityReason];
}

/** Packs the sort fields into 15 decimal digits, which is a safe integer. */
export function computeRank(cve: CveRating): number {
  const dueDay = cve.kevDueDate === null ? 99_999 : Date.parse(cve.kevDueDate) / DAY_MS;
  const fields = [
    { value: decidePriority(cve).priority === "now" ? 0 : 1, digitCount: 1 },
    { value: Math.min(Math.max(dueDay, 0), 99_999), digitCount: 5 },
    { value: Math.round((1 - (cve.epss ?? 0)) * 100_000), digitCount: 6 },
    { value: Math.round((10 - (cve.cvssScore ?? 0)) * 10), digitCount: 3 },
  ];
  return fields.reduce((rank, { value, digitCount }) => rank * 10 ** digitCount + value, 0);
}

/** Uses 48 bits, so that the result is a safe integer. */
export function computeChecksum(fixes: Fix[]): number {
  return hash("sha1", JSON.stringify(fixes), "buffer").readUIntBE(0, 6);
}

/** `fixes` are the CVE's rows for the task's product, and `version` is the followed one. */
export function deriveTaskFacts(cve: TaskCve, fixes: Fix[], version: string | null): TaskFacts {
  const { severity, cvssScore, epss, exploitation, kev, kevDueDate } = cve;
  const result = version === null ? null : getVersionStatus(fixes, version);
  const fixedVersion =
    result?.status === "not_listed"
      ? null
      : (result?.fixedVersion ?? findLowestFixForAll([fixes], version));
  return {
    severity,
    cvssScore,
    epss,
    exploitation,
    kev,
    kevDueDate,
    ...decidePriority(cve),
    rank: computeRank(cve),
    versionStatus: result?.status ?? null,
    fixedVersion,
    fixesChecksum: computeChecksum(fixes),
  };
}

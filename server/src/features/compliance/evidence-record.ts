import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { compact, round, uniq } from "es-toolkit";

import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import type { FrameworkMatch } from "../frameworks/schemas.ts";
import type { ItemTask } from "./item-decisions.ts";
import { getProductName } from "./item-history.ts";
import type { ComplianceItem, ItemEvent } from "./schemas.ts";

export const EVIDENCE_COLUMNS = [
  "publishedAt",
  "severity",
  "title",
  "source",
  "cveIds",
  "kevDueDate",
  "url",
  "frameworks",
  "status",
  "resolution",
  "note",
  "acknowledgedBy",
  "acknowledgedAt",
  "products",
  "fixedVersion",
  "daysToResolve",
  "history",
] as const;

type EvidenceRecord = Record<(typeof EVIDENCE_COLUMNS)[number], string | number | Date | null>;

type Entry = ComplianceItem & { tasks: ItemTask[] };

/** Excel's limit for a cell is 32,767 characters. */
const MAX_HISTORY_LENGTH = 32_000;
const MAX_NAMED_TASK_COUNT = 200;
const MINUTES_PER_DAY = 24 * 60;
const DELETED_ACCOUNT = "Deleted account";

/** For example: `PCI DSS 4.0.1, control 6.3.3 (direct: Names “PCI DSS”)`. */
function formatMatch({ id, control, matchType, evidence }: FrameworkMatch): string {
  const name = FRAMEWORKS.find((framework) => framework.id === id)?.name ?? id;
  const reference = control === null ? name : `${name}, control ${control.id}`;
  return `${reference} (${matchType}: ${evidence})`;
}

function formatTasks(tasks: ItemEvent["tasks"]): string {
  const names = tasks
    .slice(0, MAX_NAMED_TASK_COUNT)
    .map(({ cveId, productName }) => `${cveId} in ${productName}`);
  const unnamedCount = tasks.length - names.length;
  return compact([...names, unnamedCount > 0 && `${unnamedCount} more`]).join(", ");
}

/** For example: `2027-01-10T12:00:00.000Z ann@example.com: resolved as remediated, note: Patched`. */
function formatEvent(event: ItemEvent): string {
  const { at, author, isAutomatic, type, resolution, assignee, reason, version, tasks, note } =
    event;
  const authorName = isAutomatic ? "Sevline" : (author?.email ?? DELETED_ACCOUNT);
  const action = compact([
    type,
    tasks.length > 0 && formatTasks(tasks),
    resolution && `as ${resolution}`,
    type === "assigned" && `to ${assignee?.email ?? DELETED_ACCOUNT}`,
    reason && `(${reason})`,
  ]).join(" ");
  // A note is quoted on one line, so that it cannot be mistaken for another event.
  const details = compact([
    action,
    version && `version ${version}`,
    note && `note: ${JSON.stringify(note)}`,
  ]);
  return `${at.toISOString()} ${authorName}: ${details.join(", ")}`;
}

/** The products that the organisation has tasks for, or else all of the item's. */
function listProductNames({ item, tasks }: Entry): string[] {
  if (tasks.length === 0) return item.products.map(({ name }) => name);
  return uniq(tasks.map(({ productId }) => getProductName(item, productId)));
}

function formatFixedVersion({ item, tasks }: Entry): string | null {
  if (tasks.length <= 1)
    return tasks.length === 0 ? item.fixedVersion : (tasks[0]?.fixedVersion ?? null);
  const fixes = tasks.map(
    ({ productId, fixedVersion }) =>
      fixedVersion && `${getProductName(item, productId)} ${fixedVersion}`,
  );
  return uniq(compact(fixes)).join("; ");
}

/**
 * Names every resolution of the item's tasks, so that an accepted risk is reported even if it was
 * not the last.
 */
function formatResolutions({ acknowledgement, tasks }: Entry): string | null {
  if (acknowledgement === null) return null;
  const taskResolutions = acknowledgement.taskCount > 0 ? tasks.map((task) => task.resolution) : [];
  return uniq([acknowledgement.resolution, ...taskResolutions]).join("; ");
}

/** Zero for an item whose tasks were resolved before it was published. */
function getDaysToResolve({ item, acknowledgement }: Entry): number | null {
  if (acknowledgement === null) return null;
  const minuteCount = differenceInMinutes(acknowledgement.at, item.publishedAt);
  return round(Math.max(0, minuteCount) / MINUTES_PER_DAY, 2);
}

/** One record, which is repeated for each further part of a history too long for one cell. */
export function toEvidenceRecords(entry: Entry, history: ItemEvent[]): EvidenceRecord[] {
  const { item, matches, acknowledgement } = entry;
  const record = {
    source: item.sources.map((source) => source.name).join(", "),
    ...item,
    cveIds: item.cveIds.join(" "),
    frameworks: matches.map(formatMatch).join("; "),
    status: acknowledgement === null ? "open" : "acknowledged",
    resolution: formatResolutions(entry),
    note: acknowledgement?.note ?? null,
    acknowledgedBy: acknowledgement && (acknowledgement.userEmail ?? DELETED_ACCOUNT),
    acknowledgedAt: acknowledgement?.at ?? null,
    products: listProductNames(entry).join("; "),
    fixedVersion: formatFixedVersion(entry),
    daysToResolve: getDaysToResolve(entry),
  };
  const lines = history.toReversed().map(formatEvent);
  const [firstPart = [], ...otherParts] = chunkBySize(
    lines,
    (line) => line.length + 1,
    MAX_HISTORY_LENGTH,
  );
  return [firstPart, ...otherParts].map((part) => ({ ...record, history: part.join("\n") }));
}

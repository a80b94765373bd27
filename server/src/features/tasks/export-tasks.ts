import type { Executor } from "../../db/database.ts";
import { type CsvExport, formatCsv, MAX_EXPORT_ROW_COUNT } from "../../lib/csv.ts";
import { listTasks } from "./read-tasks.ts";
import type { TaskFilter } from "./schemas.ts";
import type { TaskList } from "./task-list.ts";

const COLUMNS = [
  "cveId",
  "productName",
  "title",
  "status",
  "priority",
  "reason",
  "severity",
  "cvssScore",
  "epss",
  "kevDueDate",
  "versionStatus",
  "fixedVersion",
  "assignee",
  "openedAt",
  "resolution",
  "note",
  "resolvedBy",
  "resolvedAt",
] as const;

export async function exportTasks(
  executor: Executor,
  list: TaskList,
  query: TaskFilter & { cursor?: string },
): Promise<CsvExport> {
  const page = await listTasks(executor, list, { ...query, limit: MAX_EXPORT_ROW_COUNT });
  const rows = page.items.map(({ assignee, decision, ...task }) => ({
    assignee: assignee?.email ?? null,
    resolution: decision?.resolution ?? null,
    note: decision?.note ?? null,
    resolvedBy: decision && (decision.author?.email ?? "Deleted account"),
    resolvedAt: decision?.at ?? null,
    ...task,
  }));
  const { nextCursor } = page;
  return {
    csvText: formatCsv(COLUMNS, rows),
    rowCount: rows.length,
    isTruncated: nextCursor !== null,
    nextCursor,
  };
}

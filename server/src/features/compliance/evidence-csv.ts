import type { Context } from "../../context.ts";
import { buildCsvExport, MAX_EXPORT_ROW_COUNT, type CsvExport } from "../../lib/csv.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import type { FrameworkMatch } from "../frameworks/schemas.ts";
import { listComplianceItems } from "./compliance-items.ts";
import type { ComplianceView } from "./compliance-view.ts";
import type { ComplianceFilter, ComplianceItem } from "./schemas.ts";

const CSV_COLUMNS = [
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
] as const;

/** For example: `PCI DSS 4.0.1, control 6.3.3 (scope: cardholder data)`. */
function formatMatch({ id, control, matchType, evidence }: FrameworkMatch): string {
  const name = FRAMEWORKS.find((framework) => framework.id === id)?.name ?? id;
  const reference = control === null ? name : `${name}, control ${control.id}`;
  return `${reference} (${matchType}: ${evidence})`;
}

function toRecord({
  item,
  matches,
  acknowledgement,
}: ComplianceItem): Record<(typeof CSV_COLUMNS)[number], string | Date | null> {
  return {
    source: item.sources.map((source) => source.name).join(", "),
    ...item,
    cveIds: item.cveIds.join(" "),
    frameworks: matches.map(formatMatch).join("; "),
    status: acknowledgement === null ? "open" : "acknowledged",
    resolution: acknowledgement?.resolution ?? null,
    note: acknowledgement?.note ?? null,
    acknowledgedBy: acknowledgement && (acknowledgement.userEmail ?? "Deleted account"),
    acknowledgedAt: acknowledgement?.at ?? null,
  };
}

/** Returns one row for each of the first 5,000 items of the drill-down. */
export async function exportEvidence(
  context: Context,
  view: ComplianceView,
  filter: ComplianceFilter,
): Promise<CsvExport> {
  const rows = await listComplianceItems(context, view, filter, {
    limit: MAX_EXPORT_ROW_COUNT + 1,
    after: null,
  });
  const records = rows.map(toRecord);
  return buildCsvExport(CSV_COLUMNS, records);
}

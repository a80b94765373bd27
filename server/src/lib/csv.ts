import { stringify } from "csv-stringify/sync";

type CsvValue = string | number | boolean | Date | null;

export interface CsvExport {
  csvText: string;
  rowCount: number;
  isTruncated: boolean;
  /** The cursor for the rest of a truncated export, if the route supports one. */
  nextCursor?: string | null;
}

export const MAX_EXPORT_ROW_COUNT = 5000;

/**
 * Formats `rows` under a header of `columns`, for Excel: UTF-8 with a byte order mark and CRLF.
 * A cell that a spreadsheet would evaluate as a formula is prefixed with an apostrophe.
 */
export function formatCsv<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, CsvValue>[],
): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: "windows",
    escape_formulas: true,
    // In some locales a spreadsheet also splits cells at a semicolon or a tab.
    quoted_match: /[\r\n\t;]/,
    cast: {
      boolean: String,
      date: (date) => date.toISOString(),
      // `escape_formulas` covers a leading tab and CR, but not a leading LF.
      string: (text) => (text.startsWith("\n") ? `'${text}` : text),
    },
  });
}

/** Builds an export from the result of a query for `MAX_EXPORT_ROW_COUNT + 1` rows. */
export function buildCsvExport<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, CsvValue>[],
): CsvExport {
  const exportedRows = rows.slice(0, MAX_EXPORT_ROW_COUNT);
  return {
    csvText: formatCsv(columns, exportedRows),
    rowCount: exportedRows.length,
    isTruncated: rows.length > exportedRows.length,
  };
}

import { stringify } from "csv-stringify/sync";

type CsvValue = string | number | boolean | Date | null;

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

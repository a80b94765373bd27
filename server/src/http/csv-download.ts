import type { Response } from "express";

import type { CsvExport } from "../lib/csv.ts";
import { toUtcDate } from "../lib/utc-date.ts";

/** Sets the headers of a download named `<fileNamePrefix>-<date>.csv`, and returns its body. */
export function prepareCsvDownload(
  response: Response,
  { csvText, rowCount, isTruncated, nextCursor }: CsvExport,
  fileNamePrefix: string,
  now: Date,
): string {
  response
    .attachment(`${fileNamePrefix}-${toUtcDate(now)}.csv`)
    .set({ "X-Row-Count": String(rowCount), "X-Truncated": String(isTruncated) });
  if (nextCursor) response.set("X-Next-Cursor", nextCursor);
  return csvText;
}

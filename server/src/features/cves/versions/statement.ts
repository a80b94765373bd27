import { compact } from "es-toolkit";

import type { VersionRange } from "./version-range.ts";

/** One source's statement about some affected versions of a product. */
export interface Statement {
  /** Null when the versions cannot be compared. */
  range: VersionRange | null;
  /** Shown instead of a null `range`. Without either, the source names no version. */
  label?: string;
  fixedVersion?: string;
  /** A platform, an edition or a package. */
  qualifier?: string;
}

/** One element of `affected`, or one CPE. */
export interface Listing {
  statements: Statement[];
  /** Versions that the source lists as neither affected nor unaffected. */
  uncertainRanges: VersionRange[];
  /** False when a version outside the statements may be affected too. */
  isExhaustive: boolean;
}

export function listRanges(statements: Statement[]): VersionRange[] {
  return compact(statements.map(({ range }) => range));
}

export function toStatement(range: VersionRange): Statement {
  return { range, fixedVersion: range.before?.text };
}

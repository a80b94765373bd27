import type { VersionRange } from "./version-range.ts";

/** One "Affected / Fixed in" row of a CVE. It is plain JSON. */
export interface Fix {
  productId: string;
  /** With its release, if it has one: `Windows Server 2019`. */
  productName: string;
  affectedRange: string;
  /** Null unless a record states one. */
  fixedVersion: string | null;
  /** The part of the product's name that is a version: `2019`. */
  release?: string;
  /** The versions that `affectedRange` represents. */
  ranges: VersionRange[];
  /**
   * The product's versions that only another source lists as affected, or whose status is unknown.
   */
  uncertainRanges: VersionRange[];
  /** False when a version outside `ranges` may be affected too. */
  isExhaustive: boolean;
  /** The versions may be decimal numbers; see `isPerlRecord`. */
  isPerl?: boolean;
}

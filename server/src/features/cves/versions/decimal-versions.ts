import type { CveRecord } from "../cve-record.ts";
import { compareParsedVersions, getMajor } from "./compare-versions.ts";
import type { Version } from "./parse-version.ts";

/** The language, its registry, or a module's name such as `Net::DNS`, escaped in a CPE. */
const PERL_PATTERN = /(?<![a-z])(?:perl|(?:meta)?cpan)(?![a-z])|[a-z]\\?:\\?:[a-z]/i;
const DECIMAL_PATTERN = /^\d+\.\d+(?=_\d+$|$)/;

/** Perl's modules have decimal versions, in which `1.10` is lower than `1.2`. */
export function isPerlRecord({
  description,
  affected,
  cpeMatches,
}: Pick<CveRecord, "description" | "affected" | "cpeMatches">): boolean {
  return (
    /\bPerl\b/.test(description) ||
    affected.some(({ product, packageName, collectionURL }) =>
      PERL_PATTERN.test([product, packageName, collectionURL].join(" ")),
    ) ||
    cpeMatches.some(({ criteria }) => PERL_PATTERN.test(criteria))
  );
}

export function readDecimal({ text }: Version): string | undefined {
  return DECIMAL_PATTERN.exec(text.replace(/^\D+/, ""))?.[0];
}

/**
 * Whether `left` and `right` may be decimal numbers, and then are in another order. Without
 * `isPerl`, only a leading zero suggests that: `1.05` and `1.1`.
 */
export function hasAmbiguousOrder(left: Version, right: Version, isPerl: boolean): boolean {
  const [leftDecimal, rightDecimal] = [readDecimal(left), readDecimal(right)];
  if (leftDecimal === undefined || rightDecimal === undefined) {
    // Perl also writes `1.2.3` as `1.002003`.
    return isPerl && leftDecimal !== rightDecimal && getMajor(left) === getMajor(right);
  }
  const mayBeDecimal = isPerl || /\.0\d/.test(`${leftDecimal} ${rightDecimal}`);
  const decimalOrder = Math.sign(Number(leftDecimal) - Number(rightDecimal));
  return mayBeDecimal && decimalOrder !== compareParsedVersions(left, right);
}

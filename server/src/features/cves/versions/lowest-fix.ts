import { compact, uniq } from "es-toolkit";

import { compareVersions } from "./compare-versions.ts";
import type { Fix } from "./fix.ts";
import { getStart } from "./version-range.ts";
import { getVersionStatus } from "./version-status.ts";

function listFixedVersions(fixes: Fix[]): string[] {
  return uniq(compact(fixes.map(({ fixedVersion }) => fixedVersion)));
}

function listRangeStarts(fixes: Fix[]): string[] {
  return fixes.flatMap(({ ranges }) => ranges.flatMap((range) => getStart(range)?.text ?? []));
}

/**
 * Whether `candidate` is at or after a stated fix, and not merely older than the affected versions.
 */
function isFixedBy(fixes: Fix[], candidate: string): boolean {
  return (
    listFixedVersions(fixes).some((fixed) => compareVersions(fixed, candidate) <= 0) &&
    getVersionStatus(fixes, candidate).status === "not_listed"
  );
}

/**
 * The lowest stated version that fixes every CVE, or null. `fixesByCve` has one product's rows for
 * each CVE. The result is an upgrade from `version`, when that is given. Unless `version`
 * identifies a branch, it is on the newest one, because an old branch's fix would make every later
 * version appear unaffected.
 */
export function findLowestFixForAll(fixesByCve: Fix[][], version?: string | null): string | null {
  const rows = fixesByCve.flat();
  const results = fixesByCve.map((fixes) => (version ? getVersionStatus(fixes, version) : null));
  const ownFixes = results.map((result) => result?.fixedVersion ?? null);
  const isBranchKnown = results.some((result) => result !== null && result.status !== "unknown");
  const bounds = isBranchKnown
    ? fixesByCve.map((fixes) => listFixedVersions(fixes).sort(compareVersions)[0])
    : [...listFixedVersions(rows), ...listRangeStarts(rows)];
  // Only the highest of these bounds matters, and it excludes most candidates before the per-CVE
  // check.
  const minimums = uniq(compact([version, ...ownFixes, ...bounds]))
    .sort(compareVersions)
    .slice(-1);
  const hasReleases = uniq(rows.map(({ release }) => release)).length > 1;
  // Each release has its own builds, so another release's fix is not an upgrade.
  const candidates = hasReleases ? uniq(compact(ownFixes)) : listFixedVersions(rows);
  const lowest = candidates
    .filter((candidate) =>
      (hasReleases ? candidates : minimums).every(
        (minimum) => compareVersions(candidate, minimum) >= 0,
      ),
    )
    .sort(compareVersions)
    .find((candidate) =>
      fixesByCve.every(
        (fixes, index) => ownFixes[index] === candidate || isFixedBy(fixes, candidate),
      ),
    );
  return lowest ?? null;
}

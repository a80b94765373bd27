import { difference } from "es-toolkit";

import { createFieldError } from "../../http/api-error.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { type FeatureId, hasFeature, type Tier } from "../entitlements/tier-limits.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { TAGS } from "../items/tags.ts";
import type { SearchFilters } from "./schemas.ts";
import { parseDateBounds } from "./search-range.ts";

const TAG_IDS = TAGS.map((tag) => tag.id);

/** Returns the first feature that `filters` use and `tier` lacks. */
export function findLockedFeatureId(filters: SearchFilters, tier: Tier): FeatureId | null {
  const usage: [FeatureId, boolean][] = [
    ["multiple_severities", new Set(filters.severity).size > 1],
    ["exclusions", filters.excludeKeyword.some((keyword) => keyword !== "")],
    ["frameworks", filters.framework.length > 0 || filters.matchType.length > 0],
    ["min_epss", Boolean(filters.minEpss)],
    ["min_exploitation", filters.minExploitation !== undefined],
  ];
  return usage.find(([featureId, isUsed]) => isUsed && !hasFeature(tier, featureId))?.[0] ?? null;
}

/** Throws a 403 for a filter that `tier` lacks, and a 400 for one that can match nothing. */
export function checkFilters(filters: SearchFilters, tier: Tier): void {
  const lockedFeatureId = findLockedFeatureId(filters, tier);
  if (lockedFeatureId !== null) requireFeature(tier, lockedFeatureId);

  if (difference(filters.tag, TAG_IDS).length > 0) {
    throw createFieldError("tag", "One of these tags does not exist.");
  }
  if (difference(filters.framework, FRAMEWORK_IDS).length > 0) {
    throw createFieldError("framework", "One of these frameworks does not exist.");
  }
  const { from, to } = parseDateBounds(filters);
  if (from !== undefined && to !== undefined && from > to) {
    throw createFieldError("to", "The end date must not be before the start date.");
  }
}

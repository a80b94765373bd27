import { MIN_EXPLOITATION_DETAILS } from "@/constants/exploitation";
import { MATCH_TYPE_DETAILS } from "@/constants/match-types";
import { SEVERITY_LABELS } from "@/constants/severities";
import { SOURCE_TYPE_LABELS } from "@/constants/source-types";
import type { FeatureId } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";
import { formatEpssThreshold } from "@/lib/format/scores";
import { setRecentDays } from "@/lib/search/date-range";
import { setFrameworks, type SearchFilters } from "@/lib/search/filters";
import { formatDateRange, formatDayCount } from "@/lib/search/search-labels";
import { toggleValue } from "@/lib/toggle-value";

export interface FilterNames {
  getTagName: (tagId: string) => string;
  getFrameworkName: (frameworkId: string) => string;
  getProductName: (productId: string) => string;
}

export interface ActiveFilter {
  label: string;
  /** The filters that remain when this one is removed. */
  remainingFilters: SearchFilters;
  /** The paid feature that this filter needs. */
  featureId?: FeatureId;
}

function formatDateFilter({ days, from, to }: SearchFilters): string | null {
  if (from && to) return formatDateRange(from, to);
  if (from) return `From ${formatShortDate(from)}`;
  if (to) return `Until ${formatShortDate(to)}`;
  return days ? `Last ${formatDayCount(days)}` : null;
}

function listRangeFilters(filters: SearchFilters): ActiveFilter[] {
  const rangeFilters: ActiveFilter[] = [];
  const dateLabel = formatDateFilter(filters);
  if (dateLabel) {
    rangeFilters.push({ label: dateLabel, remainingFilters: setRecentDays(filters, undefined) });
  }
  if (filters.minExploitation) {
    rangeFilters.push({
      label: MIN_EXPLOITATION_DETAILS[filters.minExploitation].label,
      remainingFilters: { ...filters, minExploitation: undefined },
      featureId: "min_exploitation",
    });
  }
  if (filters.minEpss) {
    rangeFilters.push({
      label: `EPSS ${formatEpssThreshold(filters.minEpss)}+`,
      remainingFilters: { ...filters, minEpss: undefined },
      featureId: "min_epss",
    });
  }
  return rangeFilters;
}

/** Returns one entry for each selected value of `filters`. */
export function listActiveFilters(filters: SearchFilters, names: FilterNames): ActiveFilter[] {
  const { productId, severity, sourceType, tag, framework, matchType, excludeKeyword } = filters;
  return [
    ...productId.map<ActiveFilter>((value) => ({
      label: names.getProductName(value),
      remainingFilters: { ...filters, productId: toggleValue(productId, value) },
    })),
    ...severity.map<ActiveFilter>((value, index) => ({
      label: SEVERITY_LABELS[value],
      remainingFilters: { ...filters, severity: toggleValue(severity, value) },
      featureId: index > 0 ? "multiple_severities" : undefined,
    })),
    ...sourceType.map<ActiveFilter>((value) => ({
      label: SOURCE_TYPE_LABELS[value],
      remainingFilters: { ...filters, sourceType: toggleValue(sourceType, value) },
    })),
    ...tag.map<ActiveFilter>((value) => ({
      label: names.getTagName(value),
      remainingFilters: { ...filters, tag: toggleValue(tag, value) },
    })),
    ...listRangeFilters(filters),
    ...framework.map<ActiveFilter>((value) => ({
      label: names.getFrameworkName(value),
      remainingFilters: setFrameworks(filters, toggleValue(framework, value)),
      featureId: "frameworks",
    })),
    ...matchType.map<ActiveFilter>((value) => ({
      label: `Match: ${MATCH_TYPE_DETAILS[value].label}`,
      remainingFilters: { ...filters, matchType: toggleValue(matchType, value) },
      featureId: "frameworks",
    })),
    ...excludeKeyword.map<ActiveFilter>((value) => ({
      label: `Not “${value}”`,
      remainingFilters: { ...filters, excludeKeyword: toggleValue(excludeKeyword, value) },
      featureId: "exclusions",
    })),
  ];
}

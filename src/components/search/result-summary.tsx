import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useSearch } from "@/hooks/search/use-search";
import type { SearchSummary } from "@/hooks/search/use-search-results";
import { getEffectiveSort } from "@/lib/search/filters";
import { formatDateRange, formatResultCount, SORT_LABELS } from "@/lib/search/search-labels";
import { useServices } from "@/services/services";

interface ResultSummaryProps {
  summary: SearchSummary;
  /** True while `summary` still describes the previous search. */
  isUpdating: boolean;
}

const SORTS_WITHOUT_QUERY = ["date", "severity", "epss"] as const;
const SORTS = ["relevance", ...SORTS_WITHOUT_QUERY] as const;

/** The result count, the range that was searched and the sort menu. */
export function ResultSummary({ summary, isUpdating }: ResultSummaryProps): ReactElement {
  const { dialogs } = useServices();
  const { criteria, requestedFilters, setFilters } = useSearch();
  const sorts = criteria.query === "" ? SORTS_WITHOUT_QUERY : SORTS;
  const selectedSort = getEffectiveSort(criteria);
  const sortLabel = SORT_LABELS[selectedSort];

  function showSortMenu(): void {
    dialogs.showActionMenu({
      title: "Sort by",
      items: sorts.map((sort) => ({
        label: SORT_LABELS[sort],
        isChecked: sort === selectedSort,
        onPress: () => setFilters({ ...requestedFilters, sort }),
      })),
    });
  }

  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="subtitle" isTabular>
          {formatResultCount(summary)}
        </Text>
        <Text variant="caption" color="secondaryText" isTabular>
          {formatDateRange(summary.range.from, summary.range.to)}
        </Text>
      </View>
      {isUpdating && <Spinner />}
      <Button
        variant="plain"
        size="small"
        icon="sort"
        label={sortLabel}
        accessibilityLabel={`Sort by, ${sortLabel}`}
        onPress={showSortMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 4 },
  texts: { flex: 1 },
});

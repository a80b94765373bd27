import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useSearch } from "@/hooks/search/use-search";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { hasFilters, resetFilters } from "@/lib/search/filters";

interface NoResultsProps {
  /** The query matches a CVE, which is shown above, so no spelling advice is needed. */
  hasNamedCves: boolean;
}

/** Offers the next wider search: without the filters, then over a longer window. */
export function NoResults({ hasNamedCves }: NoResultsProps): ReactElement {
  const { criteria, setFilters, replaceSearch } = useSearch();
  const windowDays = useSearchWindowDays();
  const { isLocked: isHistoryLocked } = useFeatureGate("search_history");
  const isFiltered = hasFilters(criteria.filters);

  function getAction(): { label: string; onPress: () => void } {
    if (isFiltered) {
      return { label: "Clear filters", onPress: () => setFilters(resetFilters(criteria.filters)) };
    }
    if (isHistoryLocked) {
      return { label: "Search 90 days with Pro", onPress: () => openPaywall("search_history") };
    }
    return { label: "Clear search", onPress: () => replaceSearch({}) };
  }

  if (hasNamedCves && !isFiltered) {
    return (
      <Text variant="callout" color="secondaryText" align="center" style={styles.note}>
        Nothing matches in the last {windowDays} days.
      </Text>
    );
  }

  return (
    <EmptyState
      icon="search"
      title={isFiltered ? "Widen dates or severities" : "No results"}
      message={
        isFiltered
          ? "Nothing matches all of these filters."
          : `Nothing in the last ${windowDays} days matches every word. Check the spelling or use fewer words.`
      }
      action={getAction()}
    />
  );
}

const styles = StyleSheet.create({ note: { padding: 16 } });

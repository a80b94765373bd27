import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import { useSavedSearchActions } from "@/hooks/search/use-saved-search-actions";
import { useSavedSearches, type SavedSearch } from "@/hooks/search/use-saved-searches";
import { describeSearch, formatNewMatchCount } from "@/lib/search/saved-search-labels";

const VISIBLE_SEARCH_COUNT = 3;

function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const { runSavedSearch } = useSavedSearchActions(savedSearch);
  const description = describeSearch(savedSearch, useFilterNames(savedSearch.filters.productId));
  const countLabel = formatNewMatchCount(savedSearch);
  return (
    <ListRow
      icon="bookmark"
      title={savedSearch.name}
      subtitle={description}
      subtitleLineCount={1}
      trailing={countLabel && <Badge label={countLabel} tone="accent" />}
      accessibilityLabel={[savedSearch.name, description, countLabel].filter(Boolean).join(", ")}
      onPress={runSavedSearch}
    />
  );
}

/** The saved searches with the most new matches. */
export function SavedSearchSection(): ReactElement | null {
  const { data: savedSearches = [] } = useSavedSearches();
  if (savedSearches.length === 0) return null;

  const visibleSearches = [...savedSearches]
    .sort((first, second) => second.newMatchCount - first.newMatchCount)
    .slice(0, VISIBLE_SEARCH_COUNT);
  return (
    <ListSection
      title="Saved"
      accessory={
        <Button
          variant="plain"
          size="small"
          label="See all"
          onPress={() => router.push("/search/saved")}
        />
      }
    >
      {visibleSearches.map((savedSearch) => (
        <SavedSearchRow key={savedSearch.id} savedSearch={savedSearch} />
      ))}
    </ListSection>
  );
}

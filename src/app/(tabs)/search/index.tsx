import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { SearchBar } from "@/components/navigation/search-bar";
import { TabHeader } from "@/components/navigation/tab-header";
import { FilterSheet } from "@/components/search/filters/filter-sheet";
import { SearchResults } from "@/components/search/search-results";
import { SearchStart } from "@/components/search/search-start";
import { useSearch } from "@/hooks/search/use-search";
import { useSearchBar } from "@/hooks/search/use-search-bar";
import { useSearchLink } from "@/hooks/search/use-search-link";
import { hasCriteria } from "@/lib/search/filters";

export default function SearchScreen(): ReactElement {
  useSearchLink();
  const searchBarProps = useSearchBar();
  const { criteria, requestedFilters } = useSearch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSearch = hasCriteria({ query: criteria.query, filters: requestedFilters });
  return (
    <>
      <TabHeader
        title="Search"
        actions={[
          {
            kind: "icon",
            icon: "bookmark",
            label: "Saved searches",
            onPress: () => router.push("/search/saved"),
          },
          { kind: "icon", icon: "filter", label: "Filters", onPress: () => setIsSheetOpen(true) },
        ]}
      />
      <SearchBar {...searchBarProps} placeholder="CVE, product or keyword" />
      {hasSearch ? <SearchResults /> : <SearchStart />}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

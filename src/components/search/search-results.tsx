import type { FlashListRef } from "@shopify/flash-list";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";

import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { ActiveFilterChips } from "@/components/search/active-filter-chips";
import { NamedCveCard } from "@/components/search/named-cve-card";
import { NamedProduct } from "@/components/search/named-product";
import { NoResults } from "@/components/search/no-results";
import { ResultActions } from "@/components/search/result-actions";
import { ResultCard } from "@/components/search/result-card";
import { ResultSummary } from "@/components/search/result-summary";
import { SearchWindowBanner } from "@/components/search/search-window-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { useTopScrollOffset } from "@/components/ui/screen-insets";
import { openCve } from "@/hooks/cves/open-cve";
import { useOpenItem } from "@/hooks/items/use-open-item";
import { useRecentQueries } from "@/hooks/search/use-recent-queries";
import { useSearch } from "@/hooks/search/use-search";
import { useSearchResults } from "@/hooks/search/use-search-results";
import { ApiError, getErrorMessage } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

type SearchResult = Schemas["SearchResult"];

export function SearchResults(): ReactElement {
  const { criteria, replaceSearch } = useSearch();
  const { request, items, summary } = useSearchResults(criteria);
  const { addQuery } = useRecentQueries();
  const openItem = useOpenItem();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const topOffset = useTopScrollOffset();
  const criteriaKey = hashKey([criteria]);
  const words = summary?.terms.flatMap((term) => term.words) ?? [];
  const namedCves = summary?.namedCves ?? [];
  const hasOnlyNamedCves = namedCves.length > 0 && summary?.totalCount === 0;
  // Retrying cannot fix a 400, so it replaces the list's error state.
  const isInvalid = request.error instanceof ApiError && request.error.status === 400;

  const scrollToTop = useEffectEvent(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > 0)
      list.scrollToOffset({ offset: topOffset, animated: false });
  });
  useEffect(() => scrollToTop(), [criteriaKey]);

  function openResult(result: SearchResult): void {
    addQuery(criteria.query);
    openItem(result);
  }

  function openNamedCve(cveId: string): void {
    addQuery(criteria.query);
    openCve(cveId);
  }

  return (
    <QueryList
      ref={listRef}
      query={isInvalid ? { ...request, error: null } : request}
      items={items}
      // The list must not anchor its scroll position to a result of the previous search.
      getItemKey={(result) => criteriaKey + result.id}
      renderItem={(result) => (
        <ResultCard result={result} words={words} onPress={() => openResult(result)} />
      )}
      skeleton={<ItemCardSkeleton />}
      emptyState={
        isInvalid ? (
          <EmptyState
            icon="warning"
            tone="high"
            title="Change your search"
            message={getErrorMessage(request.error)}
            action={{ label: "Start over", onPress: () => replaceSearch({}) }}
          />
        ) : (
          <NoResults hasNamedCves={hasOnlyNamedCves} />
        )
      }
      header={
        <>
          <ActiveFilterChips />
          <NamedProduct />
          {namedCves.map((cve) => (
            <NamedCveCard key={cve.id} cve={cve} onPress={() => openNamedCve(cve.id)} />
          ))}
          {summary?.isClamped && <SearchWindowBanner start={summary.range.from} />}
          {summary && !hasOnlyNamedCves && (
            <ResultSummary summary={summary} isUpdating={request.isPlaceholderData} />
          )}
          {summary && <ResultActions criteria={criteria} hasResults={summary.totalCount !== 0} />}
        </>
      }
    />
  );
}

import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { ProductSuggestion } from "@/lib/api/types";

const SUGGESTION_DELAY_MS = 200;
const MIN_PREFIX_LENGTH = 2;

interface KeywordSuggestions {
  /** Vendor and product names, to use as keywords. */
  names: string[];
  products: ProductSuggestion[];
}

/** The completions of `text`. A failed request yields none. */
export function useKeywordSuggestions(text: string): KeywordSuggestions {
  const api = useApi();
  const prefix = useDebouncedValue(text.trim(), SUGGESTION_DELAY_MS);
  const isEnabled = Math.min(prefix.length, text.trim().length) >= MIN_PREFIX_LENGTH;
  const { data } = useQuery({
    queryKey: queryKeys.rules.suggestions(prefix),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/rules/suggestions", { params: { query: { q: prefix } }, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  if (!isEnabled || !data) return { names: [], products: [] };
  return { names: data.items.map(({ name }) => name), products: data.products };
}

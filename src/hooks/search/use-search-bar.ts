import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useRecentQueries } from "@/hooks/search/use-recent-queries";
import { queryKeys } from "@/lib/api/query-keys";
import type { SearchBarProps } from "@/services/navigation-chrome";
import { searchSlice } from "@/store/search-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

export const TYPING_DEBOUNCE_MS = 300;

const { textChanged, textCommitted } = searchSlice.actions;

/** Binds the search bar to the store. Typing is debounced; submitting searches immediately. */
export function useSearchBar(): Omit<SearchBarProps, "placeholder"> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const text = useAppSelector((state) => state.search.text);
  const query = useAppSelector((state) => state.search.query);
  const { addQuery } = useRecentQueries();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(textCommitted()), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text]);

  return {
    value: text,
    onChangeText: (nextText) => dispatch(textChanged(nextText)),
    onSubmit: () => {
      dispatch(textCommitted());
      addQuery(text.trim());
      // A changed text has another query key, which is fetched when it renders.
      const refetchType = text.trim() === query ? "active" : "none";
      void queryClient.invalidateQueries({ queryKey: queryKeys.search.allResults, refetchType });
    },
  };
}

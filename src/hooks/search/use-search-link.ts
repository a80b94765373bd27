import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { EMPTY_FILTERS } from "@/lib/search/filters";
import { searchSlice } from "@/store/search-slice";
import { useAppDispatch } from "@/store/store";

type LinkParams = Partial<Record<"q" | "tag" | "framework", string | string[]>>;

function toValues(param: string | string[] | undefined): string[] {
  return [param ?? []].flat();
}

/** Starts the search of a link such as `/search?q=openssl&tag=zero-day&framework=hipaa`. */
export function useSearchLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { q, tag, framework } = useLocalSearchParams<LinkParams>();

  useEffect(() => {
    if (!q && !tag && !framework) return;
    dispatch(
      searchSlice.actions.searchReplaced({
        query: toValues(q).join(" "),
        filters: { ...EMPTY_FILTERS, tag: toValues(tag), framework: toValues(framework) },
      }),
    );
    // Unless the parameters are cleared, opening the same link again changes nothing.
    navigation.setParams({ q: undefined, tag: undefined, framework: undefined });
  }, [dispatch, navigation, q, tag, framework]);
}

import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { EMPTY_FILTERS } from "@/lib/search/filters";
import { searchSlice } from "@/store/search-slice";
import { useAppDispatch } from "@/store/store";

type LinkParams = Partial<Record<"q" | "tag" | "framework" | "product", string | string[]>>;

function toValues(param: string | string[] | undefined): string[] {
  return [param ?? []].flat();
}

/** Starts the search of a link such as `/search?q=rce&product=php&tag=zero-day&framework=hipaa`. */
export function useSearchLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { q, tag, framework, product } = useLocalSearchParams<LinkParams>();

  useEffect(() => {
    if (!q && !tag && !framework && !product) return;
    dispatch(
      searchSlice.actions.searchReplaced({
        query: toValues(q).join(" "),
        filters: {
          ...EMPTY_FILTERS,
          tag: toValues(tag),
          framework: toValues(framework),
          productId: toValues(product),
        },
      }),
    );
    // Unless the parameters are cleared, opening the same link again changes nothing.
    navigation.setParams({
      q: undefined,
      tag: undefined,
      framework: undefined,
      product: undefined,
    });
  }, [dispatch, navigation, q, tag, framework, product]);
}

import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

interface NamedProduct {
  product: Schemas["Product"];
  /** The members of `texts` that equal its name or an alias. */
  texts: string[];
}

/**
 * The curated products of which one of `texts` is a whole name or alias. An uncurated name can be
 * an ordinary word, such as "Backup". A failed request yields none.
 */
export function useNamedProducts(texts: string[]): NamedProduct[] {
  const api = useApi();
  const list = texts.join("\n");
  const { data } = useQuery({
    queryKey: queryKeys.products.named(list),
    queryFn: ({ signal }) =>
      unwrapData(api.POST("/products/resolve", { body: { text: list }, signal })),
    enabled: list !== "",
    staleTime: Infinity,
  });
  return (data?.recognised ?? [])
    .map(({ product, text: joinedTexts }) => ({
      product,
      texts: texts.filter((text) => joinedTexts.split(", ").includes(text)),
    }))
    .filter(({ product, texts: matchedTexts }) => product.isCurated && matchedTexts.length > 0);
}

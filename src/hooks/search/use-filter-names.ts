import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useTags } from "@/hooks/items/use-tags";
import { useProductNames } from "@/hooks/products/use-product-names";
import type { FilterNames } from "@/lib/search/active-filters";

/** Names every tag and framework, and `productIds`. An id stands in for a name until it loads. */
export function useFilterNames(productIds: string[] = []): FilterNames {
  const getProductName = useProductNames(productIds);
  const { data: tags } = useTags();
  const { data: frameworks } = useFrameworks();
  return {
    getProductName,
    getTagName: (tagId) => tags?.find(({ id }) => id === tagId)?.name ?? tagId,
    getFrameworkName: (frameworkId) =>
      frameworks?.find(({ id }) => id === frameworkId)?.shortName ?? frameworkId,
  };
}

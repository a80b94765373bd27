import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useTags } from "@/hooks/items/use-tags";
import { useProductNames } from "@/hooks/products/use-product-names";
import type { FilterNames } from "@/lib/search/active-filters";

/**
 * Returns the names of tags, frameworks and `productIds`. The id is the fallback until a name has
 * loaded.
 */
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

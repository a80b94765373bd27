import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useTags } from "@/hooks/items/use-tags";
import type { FilterNames } from "@/lib/search/active-filters";

/** An id stands in for its name until the tags and frameworks have loaded. */
export function useFilterNames(): FilterNames {
  const { data: tags } = useTags();
  const { data: frameworks } = useFrameworks();
  return {
    getTagName: (tagId) => tags?.find(({ id }) => id === tagId)?.name ?? tagId,
    getFrameworkName: (frameworkId) =>
      frameworks?.find(({ id }) => id === frameworkId)?.shortName ?? frameworkId,
  };
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { useTags } from "@/hooks/items/use-tags";

/** Each tag opens the Search tab filtered by it. */
export function ItemTags({ tagIds }: { tagIds: string[] }): ReactElement {
  const { data: tags } = useTags();
  return (
    <ChipGroup isScrollable>
      {tagIds.map((tagId) => (
        <Chip
          key={tagId}
          icon="tag"
          label={tags?.find(({ id }) => id === tagId)?.name ?? tagId}
          onPress={() => router.dismissTo({ pathname: "/search", params: { tag: tagId } })}
        />
      ))}
    </ChipGroup>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { useTags } from "@/hooks/items/use-tags";

/** Each tag opens the Search tab filtered by it. */
export function ItemTags({ tagIds }: { tagIds: string[] }): ReactElement | null {
  const { data: allTags = [] } = useTags();
  const tags = allTags.filter(({ id }) => tagIds.includes(id));
  if (tags.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Tags" />
      <ChipGroup>
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            icon="tag"
            label={name}
            onPress={() => router.dismissTo({ pathname: "/search", params: { tag: id } })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 2 } });

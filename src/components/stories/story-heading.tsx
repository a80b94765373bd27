import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import type { ItemSummary, Story } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatDate } from "@/lib/format/dates";
import { applyStory } from "@/lib/stories/story-labels";

interface StoryHeadingProps {
  item: ItemSummary;
  story: Story;
}

export function StoryHeading({ item, story }: StoryHeadingProps): ReactElement {
  const { headline, title } = applyStory(item, story);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" typeface="serif">
        {headline ?? title}
      </Text>
      <Text variant="callout" color="secondaryText">
        {story.isRecordGroup
          ? `Published on ${formatDate(item.publishedAt)}`
          : `${formatCount(story.itemCount, "item")} from ${formatCount(story.sources.length, "source")}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4, paddingVertical: 6 } });

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import type { Story } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatDateTime } from "@/lib/format/dates";
import { listSourceNames } from "@/lib/items/item-labels";
import { formatRecordGroupTitle } from "@/lib/stories/story-labels";

function formatCoverageTitle(story: Story): string {
  const sourceCount = listSourceNames(story).length;
  return `${formatCount(story.itemCount, "item")} from ${formatCount(sourceCount, "source")}`;
}

export function StoryHeading({ story }: { story: Story }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" typeface="serif">
        {story.isRecordGroup ? formatRecordGroupTitle(story) : formatCoverageTitle(story)}
      </Text>
      <Text variant="callout" color="secondaryText">
        Updated {formatDateTime(story.updatedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4, paddingVertical: 6 } });

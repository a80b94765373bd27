import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { StoryRank } from "@/components/briefing/story-rank";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useItemCard } from "@/hooks/items/use-item-card";
import type { BriefingItem } from "@/lib/api/types";
import { describeBriefingItem, formatReasons } from "@/lib/briefing/briefing-labels";

interface BriefingPreviewRowProps {
  item: BriefingItem;
  rank: number;
}

/** At the default text size. */
const TITLE_LINE_COUNT = 2;

export function BriefingPreviewRow({ item, rank }: BriefingPreviewRowProps): ReactElement {
  const { shownItem, isRead, openCard, menuProps } = useItemCard(item, item.story);
  const titleLineCount = Math.ceil(TITLE_LINE_COUNT * useUnistyles().rt.fontScale);
  return (
    <Touchable
      aria-label={describeBriefingItem(item, rank, isRead)}
      onPress={openCard}
      style={[styles.row, rank > 1 && styles.separated]}
      {...menuProps}
    >
      <View style={styles.rank}>
        <StoryRank rank={rank} severity={item.severity} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="callout"
          weight={isRead ? "regular" : "semibold"}
          color={isRead ? "secondaryText" : "text"}
          numberOfLines={titleLineCount}
        >
          {shownItem.headline ?? shownItem.title}
        </Text>
        {item.reasons.length > 0 && (
          <Text variant="footnote" color="secondaryText">
            {formatReasons(item.reasons)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: 8, minHeight: theme.minTouchSize, paddingVertical: 8 },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.separator },
  // Aligns the number with the title's first line.
  rank: { minWidth: 15, marginTop: -4 },
  texts: { flex: 1, gap: 1 },
}));

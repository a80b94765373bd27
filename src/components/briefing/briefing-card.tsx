import { partition } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ReasonBadge } from "@/components/briefing/reason-badge";
import { StoryRank } from "@/components/briefing/story-rank";
import { ItemByline } from "@/components/items/item-byline";
import { Card, TouchableCard } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useItemCard } from "@/hooks/items/use-item-card";
import type { BriefingItem } from "@/lib/api/types";
import { describeBriefingItem } from "@/lib/briefing/briefing-labels";

interface BriefingCardProps {
  item: BriefingItem;
  rank: number;
}

/** At the default text size. */
const TITLE_LINE_COUNT = 4;
const SUMMARY_LINE_COUNT = 3;

/** A ranked story with its reasons and the text of its lead item. */
export function BriefingCard({ item, rank }: BriefingCardProps): ReactElement {
  const { shownItem, isRead, openCard, menuProps } = useItemCard(item, item.story);
  const { fontScale } = useUnistyles().rt;
  const [[publisherReason], badgeReasons] = partition(
    item.reasons,
    ({ kind }) => kind === "publishers",
  );
  const hasSeveralSources = shownItem.sources.length > 1;
  return (
    <TouchableCard
      aria-label={describeBriefingItem(item, rank, isRead)}
      accessibilityHint={shownItem.summary}
      onPress={openCard}
      style={styles.card}
      {...menuProps}
    >
      <View style={styles.reasons}>
        <View style={styles.rank}>
          <StoryRank rank={rank} severity={item.severity} />
        </View>
        {badgeReasons.map((reason) => (
          <ReasonBadge key={reason.label} reason={reason} severity={item.severity} />
        ))}
      </View>
      <Text
        variant="storyTitle"
        typeface="serif"
        color={isRead ? "secondaryText" : "text"}
        numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}
      >
        {shownItem.headline ?? shownItem.title}
      </Text>
      {shownItem.summary !== "" && (
        <Text
          variant="callout"
          color="secondaryText"
          numberOfLines={Math.ceil(SUMMARY_LINE_COUNT * fontScale)}
        >
          {shownItem.summary}
        </Text>
      )}
      <ItemByline item={shownItem} label={hasSeveralSources ? publisherReason?.label : undefined} />
    </TouchableCard>
  );
}

export function BriefingCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={22} radius={11} />
      <Skeleton height={18} />
      <Skeleton width="65%" height={18} />
      <Skeleton height={12} />
      <Skeleton width="45%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 14 },
  reasons: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  rank: { marginVertical: -3, marginRight: 3 },
});

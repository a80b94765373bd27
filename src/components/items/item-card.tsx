import { compact } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ExploitationBadge } from "@/components/items/exploitation-badge";
import { FollowedBadge } from "@/components/items/followed-badge";
import { HighlightedText } from "@/components/items/highlighted-text";
import { ItemByline } from "@/components/items/item-byline";
import { KevBadge } from "@/components/items/kev-badge";
import { ProductLinks } from "@/components/items/product-links";
import { ScorePanel } from "@/components/items/score-panel";
import { SeverityBadge } from "@/components/items/severity-badge";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { SwipeRowChildProps } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useItemCard } from "@/hooks/items/use-item-card";
import { useFollowedProducts } from "@/hooks/products/use-followed-products";
import { useItemTaskState } from "@/hooks/tasks/use-item-task-state";
import { useNow } from "@/hooks/use-now";
import type { ItemSummary, Story } from "@/lib/api/types";
import { describeItem, formatFrameworkLabel } from "@/lib/items/item-labels";
import { getItemDeadline } from "@/lib/items/kev-deadline";
import { describeTaskState, formatStateAuthorship } from "@/lib/tasks/task-state";

interface ItemCardProps extends Partial<SwipeRowChildProps> {
  item: ItemSummary;
  /** Makes this the card of the whole story, of which `item` is the lead. */
  story?: Story | null;
  /** Search words or whole queries to mark in the title. */
  highlightTerms?: readonly string[];
  /** Replaces the sources and the age above the title. */
  byline?: ReactNode;
  /**
   * Drawn below a separator. It may contain controls; a press outside them triggers the card's
   * press.
   */
  footer?: ReactNode;
  /** Replaces the device's read state. True shows a dot and starts the name with "Unread". */
  isUnread?: boolean;
  /** For a list of which every item affects a followed product. */
  isFollowedBadgeHidden?: boolean;
  /** Adds who resolved the item's tasks and when. */
  isAuthorshipShown?: boolean;
  /** Replaces opening the item. Call `useOpenItem` from it to do both. */
  onPress?: () => void;
}

/** At the default text size. Larger text gets more lines, to show as many words. */
const TITLE_LINE_COUNT = 4;

/** An item as every list shows it. The child props of a `SwipeRow` replace its menu. */
export function ItemCard({
  item: leadItem,
  story = null,
  highlightTerms = [],
  byline,
  footer,
  isUnread,
  isFollowedBadgeHidden = false,
  isAuthorshipShown = false,
  onPress,
  ...swipeProps
}: ItemCardProps): ReactElement {
  const now = useNow();
  const {
    shownItem: item,
    isRead,
    isBookmarked,
    openCard,
    menuProps,
  } = useItemCard(leadItem, story);
  const actionProps = { ...menuProps, ...swipeProps };
  const isDimmed = isUnread === undefined ? isRead : !isUnread;
  const titleLineCount = Math.ceil(TITLE_LINE_COUNT * useUnistyles().rt.fontScale);
  const handlePress = onPress ?? openCard;
  const frameworkLabel = formatFrameworkLabel(item);
  const followedProducts = useFollowedProducts(item.productIds);
  const taskState = useItemTaskState(
    item.id,
    story ? "story" : "item",
    followedProducts.length > 0,
  );
  const taskBadge = taskState && describeTaskState(taskState);
  const authorship = isAuthorshipShown && taskState ? formatStateAuthorship(taskState) : null;
  const deadline = taskBadge?.hasOpenTasks === false ? null : getItemDeadline(item, now);
  const description = describeItem(
    item,
    followedProducts,
    compact([taskBadge?.label, authorship, deadline?.label]),
    now,
  );
  // A sibling of the body's button, so that screen readers can focus the controls inside.
  const containerProps = {
    accessible: false,
    role: "none",
    tabIndex: -1,
    onPress: handlePress,
    onLongPress: actionProps.onLongPress,
  } as const;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={compact([
          isUnread && "Unread",
          description,
          isBookmarked && "bookmarked",
          isDimmed && "read",
        ]).join(", ")}
        onPress={handlePress}
        style={styles.body}
        {...actionProps}
      >
        <View style={styles.texts}>
          <View style={styles.byline}>
            {isUnread && <View style={styles.unreadDot} />}
            {byline ?? <ItemByline item={item} story={story} />}
            {isBookmarked && <Icon name="bookmarked" size={15} color="accent" />}
          </View>
          <View style={styles.title}>
            <Text
              variant="subtitle"
              weight={isDimmed ? "medium" : "semibold"}
              color={isDimmed ? "secondaryText" : "text"}
              numberOfLines={titleLineCount}
            >
              <HighlightedText text={item.headline ?? item.title} terms={highlightTerms} />
            </Text>
            {item.titleCveId && (
              <Text variant="footnote" typeface="mono" color="secondaryText">
                <HighlightedText text={item.titleCveId} terms={highlightTerms} />
              </Text>
            )}
          </View>
          <View style={styles.badges}>
            <SeverityBadge severity={item.severity} />
            {item.kev && <KevBadge />}
            <ExploitationBadge exploitation={item.exploitation} kev={item.kev} />
            {followedProducts.length > 0 && !isFollowedBadgeHidden && <FollowedBadge />}
            {taskBadge && <Badge {...taskBadge} />}
            {deadline && (
              <Text variant="footnote" color={deadline.isUrgent ? "critical" : "secondaryText"}>
                {deadline.label}
              </Text>
            )}
            {frameworkLabel && <Badge label={frameworkLabel} tone="accent" />}
            {item.fixedVersion && (
              <Text variant="footnote" weight="semibold" color="accent">
                Fixed in {item.fixedVersion}
              </Text>
            )}
          </View>
          {authorship && (
            <Text variant="footnote" color="secondaryText">
              {authorship}
            </Text>
          )}
        </View>
        <ScorePanel item={item} />
      </Touchable>
      {item.products.length > 0 && (
        <Touchable {...containerProps} style={styles.products}>
          <ProductLinks products={item.products} followedProducts={followedProducts} />
        </Touchable>
      )}
      {footer ? (
        <Touchable {...containerProps} style={styles.footer}>
          {footer}
        </Touchable>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0 },
  body: { flexDirection: "row", gap: 12, padding: 14 },
  texts: { flex: 1, justifyContent: "space-between", gap: 7 },
  byline: { flexDirection: "row", alignItems: "center", gap: 6 },
  unreadDot: { width: 9, height: 9, borderRadius: 5, backgroundColor: theme.colors.accent },
  title: { gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  // The margins overlap the padding around the links' 44-point targets.
  products: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: -17,
    marginBottom: -2,
    paddingHorizontal: 14,
  },
  footer: {
    marginHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
  },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ExploitationBadge } from "@/components/items/exploitation-badge";
import { FollowedBadge } from "@/components/items/followed-badge";
import { KevBadge } from "@/components/items/kev-badge";
import { SeverityBadge } from "@/components/items/severity-badge";
import { SeverityBasis } from "@/components/items/severity-basis";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useFollowedProducts } from "@/hooks/products/use-followed-products";
import { useItemTaskState } from "@/hooks/tasks/use-item-task-state";
import { useNow } from "@/hooks/use-now";
import type { ItemSummary } from "@/lib/api/types";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatSourceLabel, getPublicationDate } from "@/lib/items/item-labels";
import { describeTaskState } from "@/lib/tasks/task-state";
import { useServices } from "@/services/services";

interface ItemOverviewProps {
  item: ItemSummary;
  /** Undefined until the item's detail has loaded. */
  severityBasis: string | undefined;
}

/** A longer title uses the next smaller font size. */
const MAX_HEADLINE_LENGTH = 110;

/** The top of the detail screen, drawn from a summary so that it shows before the detail loads. */
export function ItemOverview({ item, severityBasis }: ItemOverviewProps): ReactElement {
  const now = useNow();
  const { openLink } = useServices();
  const followedProducts = useFollowedProducts(item.productIds);
  const taskState = useItemTaskState(item.id, "item", followedProducts.length > 0);
  const headline = item.headline ?? item.title;
  return (
    <View style={styles.overview}>
      <View style={styles.badges}>
        <SeverityBadge severity={item.severity} />
        {item.kev && <KevBadge />}
        <ExploitationBadge exploitation={item.exploitation} kev={item.kev} />
        {followedProducts.length > 0 && <FollowedBadge />}
        {taskState && <Badge {...describeTaskState(taskState)} />}
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {formatSourceLabel(item)} · {formatRelativeTime(getPublicationDate(item), now)}
        </Text>
      </View>
      <Text
        role="heading"
        variant={headline.length > MAX_HEADLINE_LENGTH ? "title" : "headline"}
        typeface="serif"
        selectable
      >
        {headline}
      </Text>
      {item.summary !== "" && (
        <Text color="secondaryText" selectable>
          {item.summary}
        </Text>
      )}
      <View style={styles.facts}>
        {severityBasis !== undefined && (
          <View style={styles.fact}>
            <SeverityBasis severity={item.severity} basis={severityBasis} />
          </View>
        )}
        <Button
          variant="plain"
          size="small"
          icon="openLink"
          label="Read the original"
          onPress={() => void openLink(item.url)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  // The margin cancels the button's touch padding.
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 14,
    marginVertical: -8,
  },
  fact: { flexGrow: 1, maxWidth: "100%", paddingVertical: 8 },
  text: { flexShrink: 1 },
});

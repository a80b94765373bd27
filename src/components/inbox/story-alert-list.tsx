import { groupBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DeliveryStatus } from "@/components/inbox/delivery-status";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useStoryAlerts } from "@/hooks/alerts/use-alerts";
import { useOpenItem } from "@/hooks/items/use-open-item";
import { useNow } from "@/hooks/use-now";
import { formatAlertTime } from "@/lib/alerts/inbox-rows";
import { getErrorMessage } from "@/lib/api/errors";
import type { Alert, InboxEntry, ItemSummary } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatSourceLabel } from "@/lib/items/item-labels";

function ItemLink({ item }: { item: ItemSummary }): ReactElement {
  const openItem = useOpenItem();
  return (
    <Touchable
      accessibilityHint="Opens the item"
      onPress={() => openItem(item)}
      style={styles.item}
    >
      <Text variant="footnote" color="secondaryText" numberOfLines={1}>
        {formatSourceLabel(item)}
      </Text>
      <Text variant="callout" weight="semibold" numberOfLines={3}>
        {item.title}
      </Text>
    </Touchable>
  );
}

function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const now = useNow();
  const { ruleId } = alert;
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text
            variant="caption"
            weight="semibold"
            color={ruleId ? "accent" : "secondaryText"}
            style={styles.texts}
          >
            {ruleId ? alert.ruleName : `${alert.ruleName} (deleted)`}
          </Text>
          <Text variant="footnote" color="secondaryText" isTabular>
            {formatAlertTime(alert.createdAt, now)}
          </Text>
        </View>
        <Text variant="caption">{alert.matchReason}</Text>
        {alert.deliveries.map((delivery) => (
          <DeliveryStatus key={delivery.channel} delivery={delivery} />
        ))}
      </View>
      {ruleId && <Icon name="chevronRight" size={16} color="secondaryText" />}
    </>
  );
  if (!ruleId)
    return (
      <View accessible style={styles.alert}>
        {content}
      </View>
    );
  return (
    <Touchable
      accessibilityHint="Opens the rule"
      onPress={() => router.navigate({ pathname: "/rule", params: { id: ruleId } })}
      style={styles.alert}
    >
      {content}
    </Touchable>
  );
}

/** Each item of a story that alerted, newest first, with the rules that it matched. */
export function StoryAlertList({ entry }: { entry: InboxEntry }): ReactElement {
  const { alerts, remainingCount, query } = useStoryAlerts(entry);
  const alertsByItemId = groupBy(alerts, ({ itemId }) => itemId);

  return (
    <View style={styles.list}>
      {Object.entries(alertsByItemId).map(([itemId, itemAlerts]) => (
        <View key={itemId} style={styles.group}>
          {entry.itemCount > 1 && itemAlerts[0] && <ItemLink item={itemAlerts[0].item} />}
          {itemAlerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </View>
      ))}
      {query.error && (
        <Text role="alert" variant="caption" color="high">
          {getErrorMessage(query.error)}
        </Text>
      )}
      {remainingCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={`Show ${formatCount(remainingCount, "earlier alert")}`}
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: 10, paddingTop: 12 },
  group: { gap: 4 },
  item: { justifyContent: "center", minHeight: theme.minTouchSize, paddingBottom: 2 },
  alert: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 10,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.colors.page,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 8 },
}));

import { format } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DeliveryStatus } from "@/components/inbox/delivery-status";
import { ItemCard } from "@/components/items/item-card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { IconName } from "@/constants/icons";
import { useChangeReadState } from "@/hooks/alerts/use-change-read-state";
import { useOpenItem } from "@/hooks/items/use-open-item";
import type { Alert } from "@/lib/api/types";

function getReasonIcon({ isProductMatch, orgTeamId }: Alert): IconName {
  if (isProductMatch) return "product";
  return orgTeamId ? "team" : "alerts";
}

function AlertDetails({ alert }: { alert: Alert }): ReactElement {
  return (
    <View accessible style={styles.details}>
      <TintedIcon icon={getReasonIcon(alert)} tone={alert.read ? "neutral" : "accent"} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.ruleName}>
            {alert.ruleName}
          </Text>
          <Text variant="footnote" color="secondaryText" isTabular>
            {format(alert.createdAt, "HH:mm")}
          </Text>
        </View>
        <Text variant="caption">{alert.matchReason}</Text>
        <View style={styles.deliveries}>
          {alert.deliveries.map((delivery) => (
            <DeliveryStatus key={delivery.channel} delivery={delivery} />
          ))}
        </View>
      </View>
    </View>
  );
}

/** An alert's item, with the rule that fired, the reason and each channel's delivery state. */
export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const openItem = useOpenItem();
  const changeReadState = useChangeReadState();

  function openAlert(): void {
    if (!alert.read) changeReadState({ scope: "item", itemId: alert.itemId, read: true });
    openItem(alert.item);
  }

  return (
    <SwipeRow
      actions={[
        {
          label: alert.read ? "Mark unread" : "Mark read",
          icon: alert.read ? "mail" : "mailOpen",
          onPress: () => changeReadState({ scope: "alert", alertId: alert.id, read: !alert.read }),
        },
      ]}
    >
      {(childProps) => (
        <ItemCard
          item={alert.item}
          isUnread={!alert.read}
          onPress={openAlert}
          footer={<AlertDetails alert={alert} />}
          {...childProps}
        />
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", gap: 10 },
  texts: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  ruleName: { flex: 1 },
  deliveries: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 2, paddingTop: 4 },
});

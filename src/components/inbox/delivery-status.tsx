import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { formatDelivery } from "@/lib/alerts/inbox-labels";
import type { Schemas } from "@/lib/api/types";

type Delivery = Schemas["AlertDelivery"];

interface Appearance {
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<Delivery["status"], Appearance> = {
  pending: { icon: "clock", color: "secondaryText" },
  sent: { icon: "checkCircle", color: "secondaryText" },
  failed: { icon: "error", color: "high" },
  skipped: { icon: "info", color: "secondaryText" },
};

export function DeliveryStatus({ delivery }: { delivery: Delivery }): ReactElement {
  const { icon, color } = APPEARANCES[delivery.isUnconfirmed ? "skipped" : delivery.status];
  const label = formatDelivery(delivery);
  return (
    <View style={styles.status}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="footnote" color={color} style={styles.label}>
        {label}
        {delivery.reason && delivery.reason !== label && (
          <Text variant="footnote" color="secondaryText">
            . {delivery.reason}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", gap: 4, maxWidth: "100%" },
  icon: { paddingTop: 1 },
  label: { flexShrink: 1 },
});

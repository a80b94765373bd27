import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

type Delivery = Schemas["AlertDelivery"];

function buildChatLabels(serviceName: string): Record<Delivery["status"], string> {
  return {
    pending: `Posting to ${serviceName}`,
    sent: `Posted to ${serviceName}`,
    failed: `Not posted to ${serviceName}`,
    skipped: `Already in ${serviceName}`,
  };
}

const LABELS: Record<Delivery["channel"], Record<Delivery["status"], string>> = {
  push: {
    pending: "Sending push",
    sent: "Push sent",
    failed: "Push not delivered",
    skipped: "No second push",
  },
  email: {
    pending: "In your next digest",
    sent: "Sent in a digest",
    failed: "Digest not delivered",
    skipped: "Already in a digest",
  },
  slack: buildChatLabels("Slack"),
  teams: buildChatLabels("Teams"),
};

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

function describeDelivery({
  channel,
  status,
  isUnconfirmed,
}: Delivery): Appearance & { label: string } {
  if (isUnconfirmed) return { icon: "info", color: "secondaryText", label: "Push not confirmed" };
  return { ...APPEARANCES[status], label: LABELS[channel][status] };
}

export function DeliveryStatus({ delivery }: { delivery: Delivery }): ReactElement {
  const { icon, color, label } = describeDelivery(delivery);
  return (
    <View style={styles.status}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="footnote" color={color} style={styles.label}>
        {label}
        {delivery.reason && (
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

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TIER_LABELS } from "@/lib/account/plan-status";
import type { Me } from "@/lib/api/types";
import { formatDate } from "@/lib/format/dates";

export function AccountHeader({ me }: { me: Me }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="headline" typeface="serif" color="textOnAccent" allowFontScaling={false}>
          {me.email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {me.email}
        </Text>
        <View style={styles.details}>
          <Badge label={TIER_LABELS[me.tier]} tone={me.tier === "free" ? "neutral" : "accent"} />
          <Text variant="caption" color="secondaryText">
            Joined {formatDate(me.createdAt)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", alignItems: "center", gap: 14 },
  avatar: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
  texts: { flex: 1, gap: 5 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
}));

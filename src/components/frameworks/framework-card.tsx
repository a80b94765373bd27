import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { Touchable } from "@/components/ui/touchable";
import { getFrameworkIcon } from "@/constants/framework-icons";
import type { Framework } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface FrameworkCardProps {
  framework: Framework;
  onTogglePin: () => void;
}

export function FrameworkCard({ framework, onTogglePin }: FrameworkCardProps): ReactElement {
  const { id, name, shortName, subject, region, isPinned } = framework;
  const counts = framework.itemCounts?.total;
  const recentLabel = counts && `${formatCount(counts.last30Days, "item")} in 30 days`;
  const totalLabel = counts && `${counts.last90Days.toLocaleString("en")} in 90 days`;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, subject, region, recentLabel, totalLabel].filter(Boolean).join(", ")}
        onPress={() => router.push({ pathname: "/frameworks/[id]", params: { id } })}
        style={styles.body}
      >
        <TintedIcon icon={getFrameworkIcon(id)} size={42} />
        <View style={styles.texts}>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {subject} · {region}
          </Text>
          {counts && (
            <View style={styles.counts}>
              <Text
                variant="caption"
                weight="semibold"
                color={counts.last30Days > 0 ? "accent" : "secondaryText"}
              >
                {recentLabel}
              </Text>
              <Text variant="caption" color="secondaryText">
                {totalLabel}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={`${isPinned ? "Unpin" : "Pin"} ${shortName}`}
        onPress={onTogglePin}
        style={styles.pinTarget}
      >
        <View style={[styles.pin, isPinned && styles.activePin]}>
          <Icon name="pin" size={19} color={isPinned ? "textOnAccent" : "secondaryText"} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", padding: 0 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 14,
    paddingLeft: 14,
  },
  texts: { flex: 1 },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, marginTop: 3 },
  pinTarget: { justifyContent: "center", paddingLeft: 6, paddingRight: 12 },
  pin: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: 17 },
  activePin: { backgroundColor: theme.colors.accent },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import type { FollowedProduct } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { summariseFollows, type FollowSummary } from "@/lib/products/follow-summary";

const FIGURES: { key: keyof FollowSummary; label: string; color: ColorName }[] = [
  { key: "exploitedCount", label: "Exploited", color: "critical" },
  { key: "vulnerableCount", label: "Other CVEs", color: "high" },
  { key: "withoutCvesCount", label: "No CVEs", color: "accent" },
];

export function FollowSummaryCard({ follows }: { follows: FollowedProduct[] }): ReactElement {
  const summary = summariseFollows(follows);
  const caption = `Your ${formatCount(follows.length, "product")} in the last 12 months`;
  const figureTexts = FIGURES.map(({ key, label }) => `${label} ${summary[key]}`);
  return (
    <Card accessible aria-label={`${caption}: ${figureTexts.join(", ")}`} style={styles.card}>
      <View style={styles.figures}>
        {FIGURES.map(({ key, label, color }, index) => (
          <View key={key} style={[styles.figure, index > 0 && styles.divider]}>
            <Text variant="headline" color={summary[key] > 0 ? color : "secondaryText"} isTabular>
              {summary[key]}
            </Text>
            <Text variant="caption" weight="medium" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="secondaryText" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10, paddingHorizontal: 8, paddingVertical: 14 },
  figures: { flexDirection: "row" },
  figure: { flex: 1, alignItems: "center", paddingHorizontal: 4 },
  divider: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: theme.colors.separator },
}));

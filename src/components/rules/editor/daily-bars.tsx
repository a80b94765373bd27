import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";
import { describeDailyCounts } from "@/lib/rules/preview-labels";

const CHART_HEIGHT = 40;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 3;

interface DailyBarsProps {
  dailyCounts: Schemas["RulePreview"]["dailyCounts"];
  color: ColorName;
}

export function DailyBars({ dailyCounts, color }: DailyBarsProps): ReactElement {
  const maxCount = Math.max(...dailyCounts.map(({ count }) => count));
  return (
    <View accessible role="img" aria-label={describeDailyCounts(dailyCounts)} style={styles.chart}>
      {dailyCounts.map(({ date, count }) => (
        <View
          key={date}
          style={
            count === 0
              ? styles.bar(EMPTY_BAR_HEIGHT, "separator")
              : styles.bar(Math.max((count / maxCount) * CHART_HEIGHT, MIN_BAR_HEIGHT), color)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: CHART_HEIGHT },
  bar: (height: number, color: ColorName) => ({
    flex: 1,
    height,
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
}));

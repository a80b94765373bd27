import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import type { ProductDetail } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { describeMonthlyCounts, formatMonth } from "@/lib/products/product-labels";

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 2;
const MARKER_HEIGHT = 6;

/** CVEs by month of publication. Months with an exploited CVE have a marker. */
export function MonthlyChart({
  monthlyCounts,
}: Pick<ProductDetail, "monthlyCounts">): ReactElement {
  const totalCount = sumBy(monthlyCounts, ({ cveCount }) => cveCount);
  const exploitedTotal = sumBy(monthlyCounts, ({ exploitedCount }) => exploitedCount);
  const maxCount = Math.max(...monthlyCounts.map(({ cveCount }) => cveCount));
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle">
          {totalCount === 0 ? "No CVEs" : formatCount(totalCount, "CVE")} in 12 months
        </Text>
        {exploitedTotal > 0 && (
          <Text variant="caption" weight="medium" color="critical">
            {exploitedTotal} exploited
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={describeMonthlyCounts(monthlyCounts)}
        style={styles.chart}
      >
        {monthlyCounts.map(({ month, cveCount, exploitedCount }) => (
          <View key={month} style={styles.column}>
            {exploitedCount > 0 && <View style={styles.bar(MARKER_HEIGHT, "critical")} />}
            {cveCount === 0 ? (
              <View style={styles.bar(EMPTY_BAR_HEIGHT, "separator")} />
            ) : (
              <View
                style={[
                  styles.bar(
                    Math.max((cveCount / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                    "accent",
                  ),
                  styles.countBar,
                ]}
              />
            )}
            <Text variant="footnote" color="secondaryText" align="center" allowFontScaling={false}>
              {formatMonth(month, "MMMMM")}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 12, paddingBottom: 12 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 5 },
  column: { flex: 1, gap: 2 },
  bar: (height: number, color: ColorName) => ({
    height,
    borderRadius: 4,
    backgroundColor: theme.colors[color],
  }),
  countBar: { opacity: 0.7 },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import type { Briefing } from "@/lib/api/types";

interface TotalProps {
  count: number;
  label: string;
  /** Applies to a count above 0. */
  color: ColorName;
}

function Total({ count, label, color }: TotalProps): ReactElement {
  const countText = count.toLocaleString("en");
  return (
    <View accessible role="group" aria-label={`${label}: ${countText}`} style={styles.total}>
      <Text variant="headline" color={count > 0 ? color : "secondaryText"} isTabular>
        {countText}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {label}
      </Text>
    </View>
  );
}

export function BriefingTotals({ totals }: Pick<Briefing, "totals">): ReactElement {
  return (
    <Card style={styles.card}>
      <Total count={totals.newlyExploitedCount} label="Newly exploited" color="critical" />
      <View style={styles.separator} />
      <Total count={totals.followedCount} label="Affect you" color="accent" />
      <View style={styles.separator} />
      <Total count={totals.newCveCount} label="New CVEs" color="text" />
    </Card>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: {
    flexDirection: runtime.fontScale < LARGE_FONT_SCALE ? "row" : "column",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 12,
  },
  total: {
    flexGrow: 1,
    flexBasis: runtime.fontScale < LARGE_FONT_SCALE ? 0 : "auto",
    alignItems: "center",
  },
  separator: { width: StyleSheet.hairlineWidth, backgroundColor: theme.colors.separator },
}));

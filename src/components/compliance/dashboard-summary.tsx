import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProgressRing } from "@/components/compliance/progress-ring";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useScopeSwitch } from "@/hooks/frameworks/use-product-scope";
import type { ComplianceDashboard } from "@/lib/api/types";
import { getAcknowledgedPercent } from "@/lib/compliance/dashboard-counts";
import {
  describeOverdueCount,
  formatCoverage,
  formatOpenCount,
  formatProgress,
} from "@/lib/compliance/labels";
import type { ReviewStatus } from "@/lib/compliance/review-filter";

interface DashboardSummaryProps {
  dashboard: ComplianceDashboard;
  onOpenItems: (status: ReviewStatus) => void;
}

export function DashboardSummary({ dashboard, onOpenItems }: DashboardSummaryProps): ReactElement {
  const { totals, overdueCount, days } = dashboard;
  const { followedCount, isScoped } = useScopeSwitch();
  const coverageLabel = formatCoverage(dashboard);
  const openLabel = formatOpenCount(totals);
  const progressLabel =
    totals.total > 0 ? formatProgress(totals) : `Nothing matched in ${days} days`;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${coverageLabel}, ${openLabel}, ${progressLabel}`}
        onPress={() => onOpenItems("open")}
        style={styles.totals}
      >
        <ProgressRing percent={getAcknowledgedPercent(totals)} />
        <View style={styles.texts}>
          <Text variant="footnote" weight="semibold" color="accent">
            {coverageLabel}
          </Text>
          <Text variant="headline" weight="bold">
            {openLabel}
          </Text>
          <Text variant="caption" color="secondaryText">
            {progressLabel}
          </Text>
        </View>
        <Icon name="chevronRight" size={18} color="secondaryText" />
      </Touchable>
      {overdueCount > 0 && (
        <Touchable onPress={() => onOpenItems("overdue")} style={styles.overdue}>
          <Icon name="clock" size={17} color="critical" />
          <View style={styles.texts}>
            <Text variant="callout" weight="semibold" color="critical">
              {overdueCount.toLocaleString("en")} past CISA&apos;s due date
            </Text>
            <Text variant="footnote">{describeOverdueCount(followedCount, isScoped)}</Text>
          </View>
          <Icon name="chevronRight" size={18} color="critical" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0 },
  totals: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    padding: theme.spacing.gutter,
    paddingRight: 18,
  },
  texts: { flex: 1 },
  overdue: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: theme.minTouchSize,
    marginHorizontal: 8,
    marginBottom: 8,
    padding: 10,
    borderRadius: 16,
    borderCurve: "continuous",
    backgroundColor: theme.tints.critical,
  },
}));

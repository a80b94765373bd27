import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { KevBadge } from "@/components/items/kev-badge";
import { SeverityBadge } from "@/components/items/severity-badge";
import { RuleNotice } from "@/components/rules/rule-notice";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import type { SwipeRowChildProps } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { SEVERITIES } from "@/constants/severities";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useNow } from "@/hooks/use-now";
import type { AlertRule } from "@/lib/api/types";
import { formatRuleStatus, formatRuleSummary, getShortNames } from "@/lib/rules/rule-labels";

interface RuleCardProps extends SwipeRowChildProps {
  rule: AlertRule;
  onPress: () => void;
  onToggle: (enabled: boolean) => void;
}

/** The width of the widest platform switch. */
const TOGGLE_CLEARANCE = 64;

export function RuleCard({ rule, onToggle, ...touchableProps }: RuleCardProps): ReactElement {
  const now = useNow();
  const { data: frameworks } = useFrameworks();
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Edits the rule" style={styles.content} {...touchableProps}>
        <View style={styles.titles}>
          <Text variant="subtitle" numberOfLines={2}>
            {rule.name}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {formatRuleSummary(rule, getShortNames(rule.frameworks, frameworks))}
          </Text>
        </View>
        <View style={styles.footer}>
          {SEVERITIES.filter((severity) => rule.severities.includes(severity)).map((severity) => (
            <SeverityBadge key={severity} severity={severity} />
          ))}
          {rule.kevOnly && <KevBadge />}
          {rule.severities.length === 0 && !rule.kevOnly && <Badge label="Any severity" />}
          <Text variant="caption" color="secondaryText" align="right" style={styles.status}>
            {formatRuleStatus(rule, now)}
          </Text>
        </View>
        <RuleNotice rule={rule} />
      </Touchable>
      <View style={styles.toggle}>
        <Toggle label={rule.name} isOn={rule.enabled} onChange={onToggle} />
      </View>
    </Card>
  );
}

export function RuleCardSkeleton(): ReactElement {
  return (
    <Card style={styles.skeleton}>
      <Skeleton width="40%" height={16} />
      <Skeleton width="65%" height={12} />
      <Skeleton width={64} height={22} radius={11} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0 },
  content: { gap: 10, paddingHorizontal: theme.spacing.gutter, paddingVertical: 14 },
  titles: { paddingRight: TOGGLE_CLEARANCE },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  status: { flexGrow: 1 },
  toggle: {
    position: "absolute",
    top: 12,
    right: theme.spacing.gutter,
    minHeight: theme.minTouchSize,
    justifyContent: "center",
  },
  skeleton: { gap: 9 },
}));

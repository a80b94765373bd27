import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { SectionHeading } from "@/components/ui/section-heading";
import { useRules } from "@/hooks/rules/use-rules";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { TIER_LABELS } from "@/lib/account/plan-status";
import type { Me } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { countRules, type RuleCounts } from "@/lib/rules/rule-counts";

function formatCounter({ personalCount, teamCount }: RuleCounts, maxRules: number): string {
  const usage =
    personalCount > maxRules ? `${personalCount} saved` : `${personalCount}/${maxRules} used`;
  return teamCount > 0 ? `${usage} · ${formatCount(teamCount, "team rule")}` : usage;
}

function PausedRulesBanner({ pausedCount, me }: { pausedCount: number; me: Me }): ReactElement {
  const isFree = me.tier === "free";
  const pausedRules = `${formatCount(pausedCount, "rule")} ${pausedCount === 1 ? "is" : "are"} paused`;
  return (
    <Banner
      tone="medium"
      icon="pause"
      title={`${TIER_LABELS[me.tier]} runs ${me.limits.maxRules} rules at a time`}
      message={`${pausedRules} until ${isFree ? "your plan returns" : "you switch another off"}.`}
      action={isFree ? { label: "Upgrade", onPress: () => openPaywall("more_rules") } : undefined}
    />
  );
}

/** The counter and, when the plan's limit has paused rules, the reason. */
export function RulesHeading(): ReactElement {
  const { data: counts } = useRules(countRules);
  const { data: me } = useMe();
  return (
    <View style={styles.heading}>
      <SectionHeading
        title="Rules"
        accessory={counts && me && formatCounter(counts, me.limits.maxRules)}
      />
      {counts && me && counts.pausedCount > 0 && (
        <PausedRulesBanner pausedCount={counts.pausedCount} me={me} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: theme.spacing.cardGap, paddingTop: theme.spacing.cardGap },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { SectionHeading } from "@/components/ui/section-heading";
import { useRules } from "@/hooks/rules/use-rules";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import type { Me } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { countRules, type RuleCounts } from "@/lib/rules/rule-counts";

function formatCounter({ personalCount, teamCount }: RuleCounts, maxRules: number): string {
  const usage =
    personalCount > maxRules ? `${personalCount} saved` : `${personalCount}/${maxRules} used`;
  return teamCount > 0 ? `${usage} · ${formatCount(teamCount, "team rule")}` : usage;
}

function PausedRulesBanner({ pausedCount, me }: { pausedCount: number; me: Me }): ReactElement {
  const { maxRules } = me.limits;
  const title = `${formatCount(pausedCount, "rule")} paused`;
  if (me.tier !== "free") {
    const message = `Your plan runs ${maxRules} at a time. Switch one off to make room.`;
    return <Banner tone="medium" icon="pause" title={title} message={message} />;
  }
  return (
    <Banner
      tone="medium"
      icon="pause"
      title={title}
      message={`Free runs ${maxRules} at a time. The rest resume when your plan returns.`}
      action={{ label: "Upgrade", onPress: () => openPaywall("more_rules") }}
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

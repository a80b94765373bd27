import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { SectionHeading } from "@/components/ui/section-heading";
import { useRules } from "@/hooks/rules/use-rules";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

function formatCounter(ruleCount: number, maxRules: number): string {
  return ruleCount > maxRules ? `${ruleCount} saved` : `${ruleCount}/${maxRules} used`;
}

/** The counter and, when a downgrade has left more rules than the tier runs, the reason. */
export function RulesHeading(): ReactElement {
  const { data: ruleCount } = useRules((rules) => rules.length);
  const maxRules = useMe().data?.limits.maxRules;
  const isLoaded = ruleCount !== undefined && maxRules !== undefined;
  return (
    <View style={styles.heading}>
      <SectionHeading title="Rules" accessory={isLoaded && formatCounter(ruleCount, maxRules)} />
      {isLoaded && ruleCount > maxRules && (
        <Banner
          icon="pause"
          title={`Free runs ${maxRules} rules at a time`}
          message="The others are paused, not lost."
          action={{ label: "Upgrade", onPress: () => openPaywall("more_rules") }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: theme.spacing.cardGap, paddingTop: theme.spacing.cardGap },
}));

import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { getFrameworkIcon } from "@/constants/framework-icons";
import { MATCH_TYPE_DETAILS } from "@/constants/match-types";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Schemas } from "@/lib/api/types";

interface ItemFrameworksProps {
  matches: Schemas["NamedFrameworkMatch"][];
}

const COLLAPSED_MATCH_COUNT = 3;

export function ItemFrameworks({ matches }: ItemFrameworksProps): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("frameworks");
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const reasons = matches.map(
    ({ matchType, evidence }) => `${MATCH_TYPE_DETAILS[matchType].label}: ${evidence}`,
  );
  // A KEV listing matches several frameworks for one reason, which is then stated once.
  const sharedReason = reasons.length > 1 && new Set(reasons).size === 1 ? reasons[0] : undefined;
  return (
    <ListSection title="Frameworks" badge={isLocked ? "Pro" : undefined} footer={sharedReason}>
      {visibleMatches.map(({ id, name, control }, index) => (
        <ListRow
          key={id}
          icon={getFrameworkIcon(id)}
          title={control ? `${name} · ${control.id}` : name}
          subtitle={[control?.title, !sharedReason && reasons[index]].filter(Boolean).join("\n")}
          isLocked={isLocked}
          onPress={guardAction(() => router.push({ pathname: "/frameworks/[id]", params: { id } }))}
        />
      ))}
      {matches.length > COLLAPSED_MATCH_COUNT && (
        <View style={styles.disclosure}>
          <DisclosureButton
            label={`Show all ${matches.length} frameworks`}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </View>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  disclosure: { paddingHorizontal: theme.spacing.gutter },
}));

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MATCH_TYPE_DETAILS } from "@/constants/match-types";
import type { Framework, MatchType } from "@/lib/api/types";
import { selectPeriod, type PeriodDays } from "@/lib/compliance/periods";

interface MatchTypeFilterProps {
  framework: Framework;
  days: PeriodDays;
  /** Null selects every match type. */
  value: MatchType | null;
  onChange: (matchType: MatchType | null) => void;
}

export function MatchTypeFilter({
  framework: { itemCounts, matchTypes },
  days,
  value,
  onChange,
}: MatchTypeFilterProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function formatLabel(label: string, countKey: MatchType | "total"): string {
    if (!itemCounts) return label;
    return `${label} ${selectPeriod(itemCounts[countKey], days).toLocaleString("en")}`;
  }

  return (
    <View>
      <ChipGroup isScrollable>
        <Chip
          label={formatLabel("All", "total")}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {matchTypes.map((matchType) => (
          <Chip
            key={matchType}
            label={formatLabel(MATCH_TYPE_DETAILS[matchType].label, matchType)}
            isSelected={value === matchType}
            onPress={() => onChange(matchType)}
          />
        ))}
      </ChipGroup>
      <Touchable onPress={() => setIsHelpOpen(true)} style={styles.help}>
        <Icon name="help" size={16} color="accent" />
        <Text variant="caption" color={value ? "secondaryText" : "accent"} style={styles.helpText}>
          {value ? MATCH_TYPE_DETAILS[value].explanation : "How items are matched"}
        </Text>
      </Touchable>
      <BottomSheet
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
        title="Kinds of match"
        height="55%"
      >
        <View style={styles.explanations}>
          {matchTypes.map((matchType) => {
            const { icon, label, explanation } = MATCH_TYPE_DETAILS[matchType];
            return <ListRow key={matchType} icon={icon} title={label} subtitle={explanation} />;
          })}
          <RelevanceNotice />
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  help: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: theme.minTouchSize,
    marginBottom: -4,
    paddingHorizontal: 4,
  },
  helpText: { flex: 1 },
  explanations: { gap: 4, marginHorizontal: -theme.spacing.gutter },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { PLAN_LABELS } from "@/lib/billing/plans";
import type { Plan } from "@/services/billing-service";

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export const PLAN_OPTION_HEIGHT = 66;

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { name, period } = PLAN_LABELS[plan.id];
  const hasSaving = savingPercent > 0;
  const note = hasSaving ? `Save ${savingPercent}%` : "Cancel any time";
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${plan.displayPrice} ${period}, ${note}`}
      disabled={isDisabled}
      onPress={onSelect}
      style={styles.option(isSelected)}
    >
      <Icon
        name={isSelected ? "checkCircle" : "circle"}
        size={24}
        color={isSelected ? "accent" : "secondaryText"}
      />
      <View style={styles.titles}>
        <Text variant="subtitle">{name}</Text>
        <Text
          variant="caption"
          weight={hasSaving ? "semibold" : undefined}
          color={hasSaving ? "accent" : "secondaryText"}
        >
          {note}
        </Text>
      </View>
      <View>
        <Text variant="subtitle" weight="bold" align="right" isTabular>
          {plan.displayPrice}
        </Text>
        <Text variant="caption" color="secondaryText" align="right">
          {period}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (isSelected: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingVertical: 8,
    borderRadius: theme.radius.list,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.accent : theme.colors.card,
  }),
  titles: { flex: 1 },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface ChartRangePickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

const DAY_COUNTS = [30, 90];

export function ChartRangePicker({ dayCount, onChange }: ChartRangePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Chart range" style={styles.group}>
      {DAY_COUNTS.map((option) => {
        const isSelected = option === dayCount;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${option} days`}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="footnote"
                weight="semibold"
                color={isSelected ? "text" : "secondaryText"}
              >
                {option}d
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", marginRight: -2 },
  target: {
    minWidth: theme.minTouchSize,
    minHeight: theme.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
  },
  pill: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: theme.radius.pill },
  selectedPill: { backgroundColor: theme.colors.mutedFill },
}));

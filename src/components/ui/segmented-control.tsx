import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="callout"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "text" : "secondaryText"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", paddingHorizontal: 3 },
  // The track is shorter than the 44-point targets that overlay it.
  track: {
    position: "absolute",
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: theme.radius.list,
    backgroundColor: theme.colors.separator,
  },
  target: { flex: 1, minHeight: theme.minTouchSize, paddingVertical: 6 },
  segment: { flexGrow: 1, justifyContent: "center", padding: 6, borderRadius: 17 },
  selectedSegment: { backgroundColor: theme.colors.card },
}));

import { clamp } from "date-fns";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SearchWindowBanner } from "@/components/search/search-window-banner";
import { DateField } from "@/components/ui/date-field";
import { Text } from "@/components/ui/text";
import { isDayBeforeWindow, moveRangeBound, type DateRange } from "@/lib/search/date-range";

interface CustomRangeFieldsProps {
  range: DateRange;
  searchWindow: DateRange;
  windowDays: number;
  onChange: (range: DateRange) => void;
}

const FIELDS = [
  { bound: "start", label: "From" },
  { bound: "end", label: "To" },
] as const;

/** Two date pickers that stay within `searchWindow`. */
export function CustomRangeFields({
  range,
  searchWindow,
  windowDays,
  onChange,
}: CustomRangeFieldsProps): ReactElement {
  const [isClamped, setIsClamped] = useState(false);

  function changeBound(bound: keyof DateRange, date: Date): void {
    setIsClamped(isDayBeforeWindow(date, searchWindow));
    onChange(moveRangeBound(range, bound, clamp(date, searchWindow)));
  }

  return (
    <View style={styles.fields}>
      {FIELDS.map(({ bound, label }) => (
        <View key={bound} style={styles.field}>
          <Text aria-hidden>{label}</Text>
          <DateField
            label={label}
            value={range[bound]}
            minimumDate={searchWindow.start}
            maximumDate={searchWindow.end}
            onChange={(date) => changeBound(bound, date)}
          />
        </View>
      ))}
      {isClamped ? (
        <SearchWindowBanner start={searchWindow.start} />
      ) : (
        <Text variant="caption" color="secondaryText">
          Your plan searches the last {windowDays} days.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6, paddingTop: 4 },
  field: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

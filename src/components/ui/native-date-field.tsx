import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { formatDate } from "@/lib/format/dates";
import type { DateFieldProps } from "@/services/controls";

/** The compact picker on iOS; on Android, a button that opens the system's date dialog. */
export function NativeDateField({ label, onChange, ...dateProps }: DateFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const pickerProps = {
    ...dateProps,
    mode: "date" as const,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        accentColor={theme.colors.accent}
      />
    );
  }

  const formattedDate = formatDate(dateProps.value);
  return (
    <Button
      variant="secondary"
      size="small"
      icon="calendar"
      label={formattedDate}
      accessibilityLabel={`${label}, ${formattedDate}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}

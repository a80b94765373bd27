import { formatISO, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import { FONT_FAMILIES } from "@/constants/typography";
import type { DateFieldProps } from "@/services/controls";

function toInputValue(date: Date | undefined): string | undefined {
  return date && formatISO(date, { representation: "date" });
}

export function PreviewDateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateFieldProps): ReactElement {
  const { theme, rt } = useUnistyles();
  return (
    <input
      type="date"
      aria-label={label}
      value={toInputValue(value)}
      min={toInputValue(minimumDate)}
      max={toInputValue(maximumDate)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        height: theme.minTouchSize,
        padding: "0 12px",
        border: "none",
        borderRadius: theme.radius.control,
        font: `14px ${FONT_FAMILIES.medium}`,
        color: theme.colors.text,
        colorScheme: rt.themeName,
        backgroundColor: theme.colors.mutedFill,
      }}
    />
  );
}

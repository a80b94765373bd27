import { View, type SwitchProps } from "react-native";

/** Testing Library finds the role and state of the iOS switch, but not of the Android one. */
export function TestSwitch({ value, accessibilityLabel, disabled }: SwitchProps) {
  return (
    <View
      accessible
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      aria-disabled={disabled}
    />
  );
}

import type { ReactElement } from "react";
import { Pressable, View, type SwitchProps } from "react-native";

/** A switch in the shape of the iOS one; react-native-web draws a much smaller control. */
export function PreviewSwitch({
  accessibilityLabel,
  value = false,
  disabled,
  onValueChange,
  thumbColor,
  trackColor,
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange?.(!value)}
      style={{
        width: 50,
        padding: 2,
        borderRadius: 15,
        alignItems: value ? "flex-end" : "flex-start",
        opacity: disabled ? 0.4 : 1,
        backgroundColor: (value ? trackColor?.true : trackColor?.false) ?? undefined,
      }}
    >
      <View
        style={{
          width: 26,
          height: 26,
          borderRadius: 13,
          backgroundColor: thumbColor,
          boxShadow: "0 1px 3px rgba(0, 0, 0, 0.25)",
        }}
      />
    </Pressable>
  );
}

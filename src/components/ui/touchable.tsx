import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";

export interface TouchableProps extends Omit<PressableProps, "children" | "onPress" | "style"> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable primitive: button role, haptic, and pressed and disabled styles. */
export function Touchable({
  onPress,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !pressableProps["aria-busy"] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

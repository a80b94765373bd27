import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { useControlFill } from "@/components/ui/surface";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a circle behind the icon. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  iconSize = 22,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const fill = useControlFill();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.fill(fill)]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.minTouchSize,
    height: theme.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
  },
  fill: (fill: ColorName) => ({ backgroundColor: theme.colors[fill] }),
}));

import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

type ButtonVariant = "primary" | "secondary" | "destructive" | "plain";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** "large" is a screen's main action; "small" is a 44-point pill. */
  size?: "large" | "small";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "textOnAccent",
  secondary: "accent",
  destructive: "critical",
  plain: "accent",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === "large" ? "subtitle" : "callout"}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minWidth: theme.minTouchSize,
    paddingVertical: 8,
    borderCurve: "continuous",
  },
  large: { minHeight: 52, paddingHorizontal: 20, borderRadius: theme.radius.control },
  small: { minHeight: theme.minTouchSize, paddingHorizontal: 16, borderRadius: theme.radius.pill },
  primary: { backgroundColor: theme.colors.accent },
  secondary: { backgroundColor: theme.tints.accent },
  destructive: { backgroundColor: theme.tints.critical },
  plain: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
}));

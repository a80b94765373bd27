import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { useControlFill } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  dotColor?: ColorName;
  icon?: IconName;
  /** Shows a lock. The chip stays pressable so that `onPress` can offer the upgrade. */
  isLocked?: boolean;
  /** Shows a cross and labels the chip "Remove <label>"; `onPress` removes it. */
  isRemovable?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  dotColor,
  icon,
  isLocked = false,
  isRemovable = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const fill = useControlFill();
  const color = isSelected ? "textOnAccent" : "text";
  const leadingIcon = isLocked ? "lock" : icon;
  const name = isRemovable ? `Remove ${label}` : label;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={isLocked ? `${name}, locked` : name}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip(isSelected ? "accent" : fill)}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
        {dotColor && !leadingIcon && <View style={styles.dot(isSelected ? color : dotColor)} />}
        <Text
          variant="callout"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** Keeps the chips on one line that scrolls to the screen's edges; by default they wrap. */
  isScrollable?: boolean;
}

export function ChipGroup({ children, isScrollable = false }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View style={styles.scrollingRow}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    minWidth: theme.minTouchSize,
    minHeight: theme.minTouchSize,
    maxWidth: "100%",
    paddingVertical: 4,
    justifyContent: "center",
  },
  chip: (fill: ColorName) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
  dot: (color: ColorName) => ({
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: theme.colors[color],
  }),
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  scroller: { flexGrow: 0, marginHorizontal: -theme.spacing.gutter },
  scrollingRow: { flexDirection: "row", gap: 6, paddingHorizontal: theme.spacing.gutter },
}));

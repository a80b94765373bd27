import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { LARGE_FONT_SCALE } from "@/constants/typography";

export interface ListRowProps extends Pick<
  TouchableProps,
  "accessibilityActions" | "onAccessibilityAction" | "onLongPress"
> {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  value?: string;
  /** Drawn in a tile of `iconTone`. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not locked, destructive or checkable. */
  hasChevron?: boolean;
  /** When defined, the row is a checkbox that shows a checkmark. */
  isChecked?: boolean;
  /** Shows a lock. The row stays pressable so that `onPress` can offer the upgrade. */
  isLocked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value. Set it when `trailing` contains information. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  hasChevron,
  isChecked,
  isLocked = false,
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isCheckable = isChecked !== undefined;
  const isNavigation = onPress !== undefined && !isLocked && !isDestructive && !isCheckable;
  const content = (
    <>
      {icon && <TintedIcon icon={icon} tone={isDestructive ? "critical" : iconTone} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text color={isDestructive ? "critical" : "text"} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="callout" color="secondaryText" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isLocked && <Icon name="lock" size={18} color="secondaryText" />}
      {isChecked && <Icon name="check" color="accent" />}
      {(hasChevron ?? isNavigation) && <Icon name="chevronRight" size={18} color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const defaultLabel = [title, subtitle, value, isLocked && "locked"].filter(Boolean).join(", ");
  return (
    <Touchable
      role={isCheckable ? "checkbox" : "button"}
      aria-checked={isChecked}
      aria-label={accessibilityLabel ?? defaultLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    paddingHorizontal: theme.spacing.gutter,
    paddingVertical: 9,
  },
  texts: {
    flex: 1,
    flexDirection: runtime.fontScale < LARGE_FONT_SCALE ? "row" : "column",
    alignItems: runtime.fontScale < LARGE_FONT_SCALE ? "center" : "stretch",
    columnGap: 10,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: {
    flexShrink: 0,
    maxWidth: runtime.fontScale < LARGE_FONT_SCALE ? "55%" : "100%",
    textAlign: runtime.fontScale < LARGE_FONT_SCALE ? "right" : "left",
  },
}));

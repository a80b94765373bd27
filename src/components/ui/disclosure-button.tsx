import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface DisclosureButtonProps {
  /** The label while collapsed, such as "Show all 12 products". */
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Expands and collapses the content above it. */
export function DisclosureButton({
  label,
  isExpanded,
  onChange,
}: DisclosureButtonProps): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)} style={styles.row}>
      <Text variant="callout" weight="semibold" color="accent" style={styles.label}>
        {isExpanded ? "Show less" : label}
      </Text>
      <Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: theme.minTouchSize },
  label: { flexShrink: 1 },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import type { Selection } from "@/hooks/decisions/use-selection";

interface SelectionBarProps {
  selection: Selection<unknown>;
  /** The verb in the main button's label, before the selection count. */
  actionLabel: string;
  /** Defaults to the number of selected items. */
  selectedCount?: number;
  onAction: () => void;
}

export function SelectionBar({
  selection,
  actionLabel,
  selectedCount = selection.selectedItems.length,
  onAction,
}: SelectionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.bar(insets.bottom)}>
      <Button
        label={selection.isAllSelected ? "Select none" : "Select all"}
        variant="plain"
        isLoading={selection.isLoadingAll}
        onPress={selection.toggleAll}
      />
      <View style={styles.mainAction}>
        <Button
          label={selectedCount > 0 ? `${actionLabel} ${selectedCount}` : actionLabel}
          isDisabled={selectedCount === 0}
          onPress={onAction}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, 12),
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
    backgroundColor: theme.colors.card,
  }),
  mainAction: { flex: 1 },
}));

import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/**
 * Lays out buttons side by side across the full width, and stacks them when their labels do not
 * fit.
 */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement | null {
  const buttons = Children.toArray(children).filter(isValidElement);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, maxWidth: "100%" },
});

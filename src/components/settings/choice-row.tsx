import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface ChoiceRowProps extends Pick<ListRowProps, "title" | "icon" | "iconTone"> {
  labels: string[];
  selectedIndex: number;
  columnCount: number;
  sheetHeight?: `${number}%`;
  onSelect: (index: number) => void;
}

/** A row that shows one of `labels` and opens a sheet with all of them in a grid. */
export function ChoiceRow({
  labels,
  selectedIndex,
  columnCount,
  sheetHeight = "58%",
  onSelect,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectIndex(index: number): void {
    setIsOpen(false);
    onSelect(index);
  }

  return (
    <>
      <ListRow {...rowProps} value={labels[selectedIndex]} onPress={() => setIsOpen(true)} />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        height={sheetHeight}
      >
        <View role="radiogroup" aria-label={rowProps.title} style={styles.grid}>
          {labels.map((label, index) => (
            <View key={label} style={styles.cell(columnCount)}>
              <Touchable
                role="radio"
                aria-checked={index === selectedIndex}
                onPress={() => selectIndex(index)}
                style={[styles.option, index === selectedIndex && styles.selectedOption]}
              >
                <Text
                  weight="medium"
                  isTabular
                  color={index === selectedIndex ? "textOnAccent" : "text"}
                >
                  {label}
                </Text>
              </Touchable>
            </View>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  // A minimum width lets large text reduce the column count.
  cell: (columnCount: number) => ({ minWidth: `${100 / columnCount}%`, padding: 3 }),
  option: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 48,
    paddingHorizontal: 6,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.colors.mutedFill,
  },
  selectedOption: { backgroundColor: theme.colors.accent },
}));

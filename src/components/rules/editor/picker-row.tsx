import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { FieldError } from "@/components/rules/editor/field-error";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

interface PickerRowProps extends Pick<ListRowProps, "title" | "value" | "icon" | "iconTone"> {
  /** The sheet's first paragraph. */
  description: string;
  /** The sheet's controls. They change the form directly, so closing the sheet loses nothing. */
  children: ReactNode;
  error?: string;
  /** From `useFeatureGate`, for a paid option. */
  gate?: { isLocked: boolean; guardAction: (action: () => void) => () => void };
  /** When defined, the sheet has a Clear button. */
  onClear?: () => void;
  sheetHeight?: `${number}%`;
}

/** A row that shows a field's value and opens a sheet to change it. */
export function PickerRow({
  description,
  children,
  error,
  gate,
  onClear,
  sheetHeight,
  ...rowProps
}: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        isLocked={gate?.isLocked}
        onPress={gate?.guardAction(openSheet) ?? openSheet}
      />
      {!isOpen && <FieldError message={error} />}
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        height={sheetHeight}
        accessory={
          onClear && <Button variant="plain" size="small" label="Clear" onPress={onClear} />
        }
        footer={
          <>
            <FieldError message={error} isFlush />
            <Button label="Done" onPress={() => setIsOpen(false)} />
          </>
        }
      >
        <Text variant="callout" color="secondaryText">
          {description}
        </Text>
        {children}
      </BottomSheet>
    </>
  );
}

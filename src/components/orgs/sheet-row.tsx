import { useState, type ReactElement, type ReactNode } from "react";

import { FormSheet } from "@/components/forms/form-sheet";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";

interface SheetRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconTone"> {
  /** While the plan has lapsed, the row shows a lock and opens the paywall. */
  requiresEnterprise?: boolean;
  sheetHeight?: `${number}%`;
  children: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet with the same title. */
export function SheetRow({
  requiresEnterprise = false,
  sheetHeight,
  children,
  ...rowProps
}: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isLocked, guardAction } = useFeatureGate("organisation");
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        {...rowProps}
        hasChevron={false}
        isLocked={requiresEnterprise && isLocked}
        onPress={requiresEnterprise ? guardAction(openSheet) : openSheet}
      />
      <FormSheet title={rowProps.title} height={sheetHeight} isOpen={isOpen} onClose={closeSheet}>
        {children(closeSheet)}
      </FormSheet>
    </>
  );
}

import { useState, type ComponentProps, type ReactElement } from "react";

import { ReportUnsavedChangesContext } from "@/components/forms/unsaved-changes";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { useServices } from "@/services/services";

/** A sheet around a `Form`. It asks before the user closes it with unsaved changes. */
export function FormSheet({
  onClose,
  children,
  ...sheetProps
}: ComponentProps<typeof BottomSheet>): ReactElement {
  const { dialogs } = useServices();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function confirmClose(): Promise<void> {
    const shouldDiscard = await dialogs.confirm({
      title: "Discard your changes?",
      message: "What you entered isn't saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      canDismissByGesture={!hasUnsavedChanges}
      onClose={hasUnsavedChanges ? () => void confirmClose() : onClose}
    >
      <ReportUnsavedChangesContext value={setHasUnsavedChanges}>
        {children}
      </ReportUnsavedChangesContext>
    </BottomSheet>
  );
}

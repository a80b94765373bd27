import { useState, type ComponentProps, type ReactElement } from "react";

import { SheetDraftContext } from "@/components/forms/sheet-draft";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { useServices } from "@/services/services";

/**
 * A sheet around a `Form`. It requests confirmation before the user closes it with unsaved changes.
 */
export function FormSheet({
  onClose,
  children,
  ...sheetProps
}: ComponentProps<typeof BottomSheet>): ReactElement {
  const { dialogs } = useServices();
  const [draft, setDraft] = useState<object | null>(null);
  const hasUnsavedChanges = draft !== null;
  if (hasUnsavedChanges && !sheetProps.isOpen) setDraft(null);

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
      <SheetDraftContext value={{ draft, setDraft }}>{children}</SheetDraftContext>
    </BottomSheet>
  );
}

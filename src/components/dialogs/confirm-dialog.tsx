import type { ReactElement } from "react";

import { DialogFrame } from "@/components/dialogs/dialog-frame";
import { Button } from "@/components/ui/button";
import type { ConfirmOptions } from "@/services/dialogs";

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onClose,
}: ConfirmDialogProps): ReactElement {
  return (
    <DialogFrame
      title={title}
      message={message}
      onDismiss={() => onClose(false)}
      buttons={
        <>
          <Button variant="plain" size="small" label={cancelLabel} onPress={() => onClose(false)} />
          <Button
            variant={isDestructive ? "destructive" : "primary"}
            size="small"
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </>
      }
    />
  );
}

import type { ReactElement } from "react";

import { DialogFrame } from "@/components/dialogs/dialog-frame";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import type { ActionMenuOptions } from "@/services/dialogs";

interface MenuDialogProps extends ActionMenuOptions {
  onClose: () => void;
}

export function MenuDialog({ title, items, onClose }: MenuDialogProps): ReactElement {
  return (
    <DialogFrame
      title={title}
      onDismiss={onClose}
      buttons={<Button variant="plain" size="small" label="Cancel" onPress={onClose} />}
    >
      {items.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </DialogFrame>
  );
}

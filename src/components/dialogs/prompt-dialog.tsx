import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DialogFrame } from "@/components/dialogs/dialog-frame";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import type { PromptOptions } from "@/services/dialogs";

interface PromptDialogProps extends PromptOptions {
  onClose: (text: string | null) => void;
}

export function PromptDialog({
  title,
  message,
  fieldLabel,
  confirmLabel,
  initialValue = "",
  isPassword,
  onClose,
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  return (
    <DialogFrame
      title={title}
      message={message}
      onDismiss={() => onClose(null)}
      buttons={
        <>
          <Button variant="plain" size="small" label="Cancel" onPress={() => onClose(null)} />
          <Button size="small" label={confirmLabel} onPress={() => onClose(text)} />
        </>
      }
    >
      <View style={styles.field}>
        <TextField
          label={fieldLabel}
          placeholder={fieldLabel}
          isLabelHidden
          isPassword={isPassword}
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => onClose(text)}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { paddingHorizontal: theme.spacing.gutter, paddingTop: 8 },
}));

import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

interface DialogFrameProps {
  title?: string;
  message?: string;
  children?: ReactNode;
  buttons: ReactNode;
  onDismiss: () => void;
}

export function DialogFrame({
  title,
  message,
  children,
  buttons,
  onDismiss,
}: DialogFrameProps): ReactElement {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, alignItems: "center", justifyContent: "center" }}
      >
        <Card testID="dialog" style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              {title && (
                <Text role="heading" variant="title">
                  {title}
                </Text>
              )}
              {message && <Text color="secondaryText">{message}</Text>}
            </View>
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
  dialog: { width: "86%", maxWidth: 360, maxHeight: "80%", paddingHorizontal: 4 },
  content: { gap: 8, paddingHorizontal: theme.spacing.gutter, paddingVertical: 4 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: 16,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 12,
  },
}));

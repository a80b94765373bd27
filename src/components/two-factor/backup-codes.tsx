import { setStringAsync } from "expo-clipboard";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useServices } from "@/services/services";

/**
 * Shows new backup codes, and requests confirmation before the screen closes unless they were
 * copied.
 */
export function BackupCodes({ codes }: { codes: string[] }): ReactElement {
  const { dialogs, sharing } = useServices();
  const { showToast, showErrorToast } = useToast();
  const navigation = useNavigation();
  // Sharing does not count, because Android does not report whether its sheet was cancelled.
  const [isCopied, setIsCopied] = useState(false);
  const text = ["Sevline backup codes", ...codes].join("\n");

  usePreventRemove(!isCopied, async ({ data }) => {
    const isSaved = await dialogs.confirm({
      title: "Have you saved your codes?",
      message: "They won't be shown again. Without them, a lost phone locks you out.",
      confirmLabel: "I've saved them",
      cancelLabel: "Not yet",
    });
    if (isSaved) navigation.dispatch(data.action);
  });

  async function copyCodes(): Promise<void> {
    await setStringAsync(text);
    setIsCopied(true);
    showToast("Codes copied");
  }

  return (
    <ScrollPage>
      <ScreenIntro
        icon="key"
        tone="medium"
        title="Save your backup codes"
        message="Each one signs you in once if you lose your phone. You won't see them again."
      />
      <Card style={styles.codes}>
        {codes.map((code) => (
          <Text
            key={code}
            testID="backup-code"
            selectable
            typeface="mono"
            align="center"
            style={styles.code}
          >
            {code}
          </Text>
        ))}
      </Card>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            label="Copy"
            variant="secondary"
            icon="copy"
            onPress={() => void copyCodes().catch(showErrorToast)}
          />
        </View>
        <View style={styles.action}>
          <Button
            label="Share"
            variant="secondary"
            icon="share"
            onPress={() => void sharing.shareText(text).catch(showErrorToast)}
          />
        </View>
      </View>
      <Button label="Done" onPress={router.back} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: "row", flexWrap: "wrap", rowGap: 14, paddingVertical: 22 },
  code: { flexGrow: 1, minWidth: "50%" },
  actions: { flexDirection: "row", gap: 8, marginVertical: -8 },
  action: { flex: 1 },
});

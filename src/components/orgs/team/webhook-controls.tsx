import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FormSheet } from "@/components/forms/form-sheet";
import { WebhookForm } from "@/components/orgs/team/webhook-form";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useToast } from "@/components/ui/toast";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useDeleteWebhook, useTestWebhook } from "@/hooks/orgs/use-team-requests";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useRunAction } from "@/hooks/use-run-action";
import type { TeamWebhook } from "@/lib/api/types";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface WebhookControlsProps {
  teamId: string;
  webhook: TeamWebhook;
}

function TestButton({ teamId, webhook: { channel } }: WebhookControlsProps): ReactElement {
  const [isTesting, setIsTesting] = useState(false);
  const { isLocked, guardAction } = useFeatureGate("team_routing");
  const { showToast, showWarningToast, showErrorToast } = useToast();
  const testWebhook = useTestWebhook({ id: teamId, channel });
  const { name } = WEBHOOK_SERVICES[channel];

  function showResult(isAccepted: boolean): void {
    if (isAccepted) showToast(`Test sent. Look for it in ${name}.`);
    else showWarningToast(`The test didn't reach ${name}.`);
  }

  function sendTest(): void {
    setIsTesting(true);
    void testWebhook()
      .then(showResult, showErrorToast)
      .finally(() => setIsTesting(false));
  }

  return (
    <Button
      label="Send test"
      accessibilityLabel={`Send test to ${name}`}
      variant="secondary"
      size="small"
      icon={isLocked ? "lock" : "send"}
      isLoading={isTesting}
      onPress={guardAction(sendTest)}
    />
  );
}

/** An admin's buttons for one webhook: connect, or else test, replace and disconnect. */
export function WebhookControls({ teamId, webhook }: WebhookControlsProps): ReactElement {
  const { channel } = webhook;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dialogs } = useServices();
  const { isLocked, guardAction } = useFeatureGate("team_routing");
  const runAction = useRunAction();
  const deleteWebhook = useDeleteWebhook({ id: teamId, channel });
  const { name } = WEBHOOK_SERVICES[channel];
  const isConfigured = webhook.state !== "not_configured";
  const openSheet = guardAction(() => setIsSheetOpen(true));
  const closeSheet = (): void => setIsSheetOpen(false);

  const items: MenuItem[] = [
    { label: "Replace URL", icon: isLocked ? "lock" : "link", onPress: openSheet },
    {
      label: "Disconnect",
      icon: "delete",
      isDestructive: true,
      onPress: () =>
        void runAction({
          confirmation: {
            title: `Disconnect ${name}?`,
            message:
              "This team's rules stop posting there. To reconnect, you'll need the URL again, and to add it back to each rule.",
            confirmLabel: "Disconnect",
            isDestructive: true,
          },
          sendRequest: deleteWebhook,
          successMessage: `${name} disconnected`,
        }),
    },
  ];

  return (
    <View style={styles.controls}>
      <View style={styles.mainButton}>
        {isConfigured ? (
          <TestButton teamId={teamId} webhook={webhook} />
        ) : (
          <Button
            label={`Connect ${name}`}
            variant="secondary"
            size="small"
            icon={isLocked ? "lock" : "link"}
            onPress={openSheet}
          />
        )}
      </View>
      {isConfigured && (
        <IconButton
          icon="more"
          label={`${name} options`}
          isFilled
          onPress={() => dialogs.showActionMenu({ title: name, items })}
        />
      )}
      <FormSheet
        title={isConfigured ? `Replace ${name} URL` : `Connect ${name}`}
        isOpen={isSheetOpen}
        onClose={closeSheet}
      >
        <WebhookForm teamId={teamId} webhook={webhook} onSaved={closeSheet} />
      </FormSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: 8 },
  mainButton: { flex: 1 },
});

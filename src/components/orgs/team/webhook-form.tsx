import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Form } from "@/components/forms/form";
import { Badge } from "@/components/ui/badge";
import { FormTextField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useSetWebhook } from "@/hooks/orgs/use-team-requests";
import type { TeamWebhook } from "@/lib/api/types";
import { webhookFormSchema } from "@/lib/orgs/form-schemas";

interface WebhookFormProps {
  teamId: string;
  webhook: TeamWebhook;
  onSaved: () => void;
}

export function WebhookForm({ teamId, webhook, onSaved }: WebhookFormProps): ReactElement {
  const [{ channel, connectedAt }] = useState(webhook);
  const setWebhook = useSetWebhook({ id: teamId, channel });
  const { setupSteps, urlPlaceholder } = WEBHOOK_SERVICES[channel];
  return (
    <Form
      initialValues={{ url: "" }}
      schema={webhookFormSchema}
      submitLabel="Save webhook"
      onSubmit={({ url }) => setWebhook({ url, connectedAt }).then(onSaved)}
    >
      <View style={styles.steps}>
        {setupSteps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Badge label={String(index + 1)} tone="accent" />
            <Text variant="callout" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
      </View>
      <FormTextField
        name="url"
        label="Webhook URL"
        placeholder={urlPlaceholder}
        hint="Anyone with this URL can post to the channel, so it's stored encrypted and never shown again."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </Form>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12, paddingBottom: 4 },
  step: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  stepText: { flex: 1 },
});

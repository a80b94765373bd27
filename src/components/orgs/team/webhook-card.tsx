import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { WebhookControls } from "@/components/orgs/team/webhook-controls";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useNow } from "@/hooks/use-now";
import type { TeamWebhook } from "@/lib/api/types";
import { describeWebhook, isWebhookFailing } from "@/lib/orgs/org-labels";

interface WebhookCardProps {
  teamId: string;
  webhook: TeamWebhook;
  isAdmin: boolean;
}

function getBadgeProps(webhook: TeamWebhook): ComponentProps<typeof Badge> {
  if (webhook.state === "disabled") return { label: "Stopped", tone: "critical" };
  if (isWebhookFailing(webhook)) return { label: "Failing", tone: "high" };
  return { label: "Connected", tone: "accent" };
}

function WebhookProblem({ webhook, isAdmin }: Omit<WebhookCardProps, "teamId">): ReactElement {
  const cause = webhook.lastResult?.error ?? "The last post failed.";
  if (webhook.state !== "disabled") return <Banner tone="high" icon="warning" message={cause} />;
  const remedy = isAdmin
    ? "Nothing is posted until you replace the URL or a test succeeds."
    : "Nothing is posted until an admin fixes it.";
  return <Banner tone="critical" message={`${cause} ${remedy}`} />;
}

export function WebhookCard({ teamId, webhook, isAdmin }: WebhookCardProps): ReactElement {
  const now = useNow();
  const { name, tone } = WEBHOOK_SERVICES[webhook.channel];
  const isConfigured = webhook.state !== "not_configured";
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <TintedIcon icon="chat" tone={isConfigured ? tone : "neutral"} size={38} />
        <View style={styles.titles}>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {describeWebhook(webhook, now)}
          </Text>
        </View>
        {isConfigured && <Badge {...getBadgeProps(webhook)} />}
      </View>
      {isWebhookFailing(webhook) && <WebhookProblem webhook={webhook} isAdmin={isAdmin} />}
      {isAdmin && <WebhookControls teamId={teamId} webhook={webhook} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
});

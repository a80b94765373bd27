import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MissedPostsOffer } from "@/components/orgs/team/missed-posts-offer";
import { WebhookControls } from "@/components/orgs/team/webhook-controls";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useNow } from "@/hooks/use-now";
import type { Team, TeamWebhook } from "@/lib/api/types";
import { describeWebhook, isWebhookFailing } from "@/lib/orgs/org-labels";

interface WebhookCardProps {
  team: Team;
  webhook: TeamWebhook;
  isAdmin: boolean;
}

function getBadgeProps(webhook: TeamWebhook): ComponentProps<typeof Badge> {
  if (webhook.stoppedAt !== null) return { label: "Stopped", tone: "critical" };
  if (isWebhookFailing(webhook)) return { label: "Failing", tone: "high" };
  return { label: "Connected", tone: "accent" };
}

function WebhookProblem({ webhook, isAdmin }: Omit<WebhookCardProps, "team">): ReactElement {
  const cause = webhook.lastResult?.error ?? "The last post failed.";
  if (webhook.stoppedAt === null) return <Banner tone="high" icon="warning" message={cause} />;
  const actionHint = isAdmin
    ? "To repair it, replace the URL or send a test that succeeds. You can then send what it missed."
    : "An admin needs to repair it.";
  return <Banner tone="critical" message={`${cause} ${actionHint}`} />;
}

/** Shows a notice when no enabled rule routes to a connected channel. */
function UnusedChannelNotice({ team, webhook, isAdmin }: WebhookCardProps): ReactElement | null {
  const rules = team.rules.filter(({ channels }) => channels.includes(webhook.channel));
  if (rules.some(({ enabled }) => enabled)) return null;
  const { name } = WEBHOOK_SERVICES[webhook.channel];
  const actionHint = isAdmin
    ? `Switch on ${name} in one of this team's rules, or add a rule below.`
    : "An admin can add it to one of this team's rules.";
  return (
    <Banner
      tone="medium"
      icon="route"
      title="No rule posts here"
      message={rules.length > 0 ? `Every rule that has ${name} is off.` : actionHint}
    />
  );
}

export function WebhookCard({ team, webhook, isAdmin }: WebhookCardProps): ReactElement {
  const now = useNow();
  const { name, tone } = WEBHOOK_SERVICES[webhook.channel];
  const isConfigured = webhook.state !== "not_configured";
  const isWebhookActive = isConfigured && webhook.stoppedAt === null;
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
      {isWebhookActive && isAdmin && webhook.missedPostCount > 0 && (
        <MissedPostsOffer teamId={team.id} webhook={webhook} />
      )}
      {isWebhookActive && <UnusedChannelNotice team={team} webhook={webhook} isAdmin={isAdmin} />}
      {isAdmin && <WebhookControls teamId={team.id} webhook={webhook} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
});

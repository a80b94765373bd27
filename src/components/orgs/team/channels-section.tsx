import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { WebhookCard } from "@/components/orgs/team/webhook-card";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeading } from "@/components/ui/section-heading";
import type { Team } from "@/lib/api/types";

export function ChannelsSection({ team, isAdmin }: { team: Team; isAdmin: boolean }): ReactElement {
  function openFailedDeliveries(): void {
    router.navigate({
      pathname: "/organisation/teams/[id]/failed-deliveries",
      params: { id: team.id },
    });
  }

  return (
    <View style={styles.section}>
      <SectionHeading title="Channels" />
      {team.webhooks.map((webhook) => (
        <WebhookCard key={webhook.channel} team={team} webhook={webhook} isAdmin={isAdmin} />
      ))}
      {isAdmin && (
        <ListSection>
          <ListRow
            title="Failed deliveries"
            icon="history"
            iconTone="neutral"
            onPress={openFailedDeliveries}
          />
        </ListSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ section: { gap: theme.spacing.cardGap } }));

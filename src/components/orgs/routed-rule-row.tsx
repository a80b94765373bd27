import { router } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useChangeRouting } from "@/hooks/orgs/use-team-requests";
import { useMe } from "@/hooks/session/use-me";
import { useRunAction } from "@/hooks/use-run-action";
import type { Organisation, Schemas, Team } from "@/lib/api/types";
import { getServiceNames } from "@/lib/orgs/routing";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface RoutedRuleRowProps {
  rule: Schemas["RoutedRule"];
  team: Team;
  organisation: Organisation;
}

/** Only the rule's owner can edit it or stop routing it; others see who that is. */
export function RoutedRuleRow({ rule, team, organisation }: RoutedRuleRowProps): ReactElement {
  const { dialogs } = useServices();
  const isOwner = useMe().data?.id === rule.ownerId;
  const runAction = useRunAction();
  const changeRouting = useChangeRouting();
  const owner = organisation.members.find(({ id }) => id === rule.ownerId);
  const isRunning = rule.enabled && organisation.isEntitlementInForce;
  const destinations = [`To ${team.name}`, ...getServiceNames(rule.channels)].join(" · ");

  const items: MenuItem[] = [
    {
      label: "Edit rule",
      icon: "edit",
      onPress: () => router.navigate({ pathname: "/rule", params: { id: rule.id } }),
    },
    {
      label: "Stop routing",
      icon: "exclude",
      isDestructive: true,
      onPress: () =>
        void runAction({
          confirmation: {
            title: `Stop routing “${rule.name}”?`,
            message: `You keep the rule, but it no longer alerts ${team.name} or posts to its channels.`,
            confirmLabel: "Stop routing",
            isDestructive: true,
          },
          sendRequest: () => changeRouting({ ruleId: rule.id, teamId: null, webhookChannels: [] }),
          successMessage: "The rule now alerts only you",
        }),
    },
  ];

  return (
    <ListRow
      title={rule.name}
      subtitle={owner && !isOwner ? `${destinations}\nManaged by ${owner.email}` : destinations}
      value={isRunning ? undefined : "Paused"}
      icon="route"
      iconTone={isRunning ? "low" : "neutral"}
      hasChevron={false}
      trailing={isOwner && <Icon name="more" size={18} color="secondaryText" />}
      onPress={isOwner ? () => dialogs.showActionMenu({ title: rule.name, items }) : undefined}
    />
  );
}

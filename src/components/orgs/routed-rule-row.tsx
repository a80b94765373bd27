import { router } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useChangeRouting } from "@/hooks/orgs/use-team-requests";
import { useRunAction } from "@/hooks/use-run-action";
import type { Organisation, Schemas, Team } from "@/lib/api/types";
import { describeStoppedPosts } from "@/lib/orgs/org-labels";
import { getServiceNames } from "@/lib/orgs/routing";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface RoutedRuleRowProps {
  rule: Schemas["RoutedRule"];
  team: Team;
  organisation: Organisation;
}

/** Any admin can edit the rule or stop routing it. */
export function RoutedRuleRow({ rule, team, organisation }: RoutedRuleRowProps): ReactElement {
  const { dialogs } = useServices();
  const isAdmin = organisation.role === "admin";
  const runAction = useRunAction();
  const changeRouting = useChangeRouting();
  const stoppedNotice = describeStoppedPosts(rule, team);
  const offLabel = organisation.isEntitlementInForce ? "Off" : "Paused";
  const runningTone = stoppedNotice ? "critical" : "low";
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
            message: `It becomes your own rule, and no longer alerts ${team.name} or posts to its channels.`,
            confirmLabel: "Stop routing",
            isDestructive: true,
          },
          sendRequest: () =>
            changeRouting({
              ruleId: rule.id,
              originalTeamId: team.id,
              teamId: null,
              webhookChannels: [],
            }),
          successMessage: "The rule now alerts only you",
        }),
    },
  ];

  return (
    <ListRow
      title={rule.name}
      subtitle={stoppedNotice ? `${destinations}\n${stoppedNotice}` : destinations}
      value={isRunning ? undefined : offLabel}
      icon={stoppedNotice ? "error" : "route"}
      iconTone={isRunning ? runningTone : "neutral"}
      hasChevron={false}
      trailing={isAdmin && <Icon name="more" size={18} color="secondaryText" />}
      onPress={isAdmin ? () => dialogs.showActionMenu({ title: rule.name, items }) : undefined}
    />
  );
}

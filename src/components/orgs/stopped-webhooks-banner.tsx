import { router } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { formatCount } from "@/lib/format/counts";
import { getServiceNames, getStoppedChannels } from "@/lib/orgs/routing";

/** Shows an admin the teams with stopped webhooks, and links to their settings. */
export function StoppedWebhooksBanner(): ReactElement | null {
  const allTeams = useOrganisation().data?.teams ?? [];
  const teams = allTeams.filter((team) => getStoppedChannels(team).length > 0);
  const [firstTeam] = teams;
  if (!firstTeam) return null;

  const isOneTeam = teams.length === 1;
  const serviceNames = getServiceNames(teams.flatMap(getStoppedChannels)).join(" and ");
  const route = { pathname: "/organisation/teams/[id]", params: { id: firstTeam.id } } as const;
  return (
    <Banner
      tone="critical"
      title={`${serviceNames} alerts have stopped`}
      message={`Nothing is being posted there for ${isOneTeam ? firstTeam.name : formatCount(teams.length, "team")}.`}
      action={{ label: "Fix", onPress: () => router.navigate(isOneTeam ? route : "/organisation") }}
    />
  );
}

import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { RoutedRuleRow } from "@/components/orgs/routed-rule-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useToast } from "@/components/ui/toast";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Organisation, Team } from "@/lib/api/types";
import { useServices } from "@/services/services";

function NewRoutedRuleRow({ teams, maxRules }: { teams: Team[]; maxRules: number }): ReactElement {
  const { dialogs } = useServices();
  const { isLocked, guardAction } = useFeatureGate("team_routing");
  const { showWarningToast } = useToast();

  function openNewRule({ id, name, rules }: Team): void {
    if (rules.length < maxRules)
      return router.navigate({ pathname: "/rule", params: { teamId: id } });
    showWarningToast(
      `${name} has reached the limit of ${maxRules} rules. Delete one to add another.`,
    );
  }

  function chooseTeam(): void {
    const [firstTeam] = teams;
    if (firstTeam && teams.length === 1) return openNewRule(firstTeam);
    dialogs.showActionMenu({
      title: "Which team should it alert?",
      items: teams.map((team) => ({
        label: team.name,
        icon: "team",
        onPress: () => openNewRule(team),
      })),
    });
  }

  return (
    <ListRow
      title="New routed rule"
      icon="add"
      hasChevron={false}
      isLocked={isLocked}
      onPress={guardAction(chooseTeam)}
    />
  );
}

interface RoutingSectionProps {
  organisation: Organisation;
  /** The teams whose rules are listed. At least one. */
  teams: Team[];
  /** Further rows for admins. */
  children?: ReactNode;
}

export function RoutingSection({
  organisation,
  teams,
  children,
}: RoutingSectionProps): ReactElement {
  const isAdmin = organisation.role === "admin";
  const rows = teams.flatMap((team) =>
    team.rules.map((rule) => (
      <RoutedRuleRow key={rule.id} rule={rule} team={team} organisation={organisation} />
    )),
  );
  return (
    <ListSection title="Routing">
      {rows}
      {rows.length === 0 && (
        <ListRow
          title="No routed rules yet"
          subtitle="A routed rule alerts everyone on a team and posts once to its channels."
          icon="route"
          iconTone="neutral"
        />
      )}
      {isAdmin && children}
      {isAdmin && <NewRoutedRuleRow teams={teams} maxRules={organisation.maxTeamRules} />}
    </ListSection>
  );
}

import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HeaderCard } from "@/components/orgs/header-card";
import { OrganisationLoader } from "@/components/orgs/organisation-loader";
import { PlanNotice } from "@/components/orgs/plan-notice";
import { RoutingSection } from "@/components/orgs/routing-section";
import { SheetRow } from "@/components/orgs/sheet-row";
import { ChannelsSection } from "@/components/orgs/team/channels-section";
import { ManageTeamSection } from "@/components/orgs/team/manage-team-section";
import { RoutingForm } from "@/components/orgs/team/routing-form";
import { TeamMembersSection } from "@/components/orgs/team/team-members-section";
import { EmptyState } from "@/components/ui/empty-state";
import type { Organisation } from "@/lib/api/types";
import { describeTeam } from "@/lib/orgs/org-labels";

interface TeamSectionsProps {
  organisation: Organisation | null;
  teamId: string;
}

function TeamSections({ organisation, teamId }: TeamSectionsProps): ReactElement {
  const team = organisation?.teams.find(({ id }) => id === teamId);
  if (!organisation || !team) {
    return (
      <EmptyState
        icon="team"
        tone="neutral"
        title="This team is gone"
        message="It was deleted, or you're no longer in its organisation."
        action={{ label: "Go to Organisation", onPress: () => router.dismissTo("/organisation") }}
      />
    );
  }

  const isAdmin = organisation.role === "admin";
  return (
    <>
      <HeaderCard icon="team" tone="medium" title={team.name} subtitle={describeTeam(team)}>
        {!organisation.isEntitlementInForce && <PlanNotice organisation={organisation} />}
      </HeaderCard>
      <TeamMembersSection organisation={organisation} team={team} />
      <ChannelsSection team={team} isAdmin={isAdmin} />
      <RoutingSection organisation={organisation} teams={[team]}>
        <SheetRow title="Route one of your rules" icon="alerts" requiresEnterprise>
          {(closeSheet) => (
            <RoutingForm team={team} teams={organisation.teams} onDone={closeSheet} />
          )}
        </SheetRow>
      </RoutingSection>
      {isAdmin && <ManageTeamSection team={team} />}
    </>
  );
}

export default function TeamScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: "Team" }} />
      <OrganisationLoader>
        {(organisation) => <TeamSections organisation={organisation} teamId={id} />}
      </OrganisationLoader>
    </>
  );
}

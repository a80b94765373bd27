import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { InvitesSection } from "@/components/orgs/invites-section";
import { ManageSection } from "@/components/orgs/manage-section";
import { MembersSection } from "@/components/orgs/members-section";
import { OrganisationHeader } from "@/components/orgs/organisation-header";
import { OrganisationLoader } from "@/components/orgs/organisation-loader";
import { OrganisationSetup } from "@/components/orgs/organisation-setup";
import { RoutingSection } from "@/components/orgs/routing-section";
import { TeamsSection } from "@/components/orgs/teams-section";
import type { Organisation } from "@/lib/api/types";

function OrganisationSections({ organisation }: { organisation: Organisation }): ReactElement {
  const { role, teams } = organisation;
  return (
    <>
      <OrganisationHeader organisation={organisation} />
      <MembersSection organisation={organisation} />
      {role === "admin" && <InvitesSection organisation={organisation} />}
      <TeamsSection organisation={organisation} />
      {teams.length > 0 && <RoutingSection organisation={organisation} teams={teams} />}
      <ManageSection organisation={organisation} />
    </>
  );
}

export default function OrganisationScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: "Organisation" }} />
      <OrganisationLoader>
        {(organisation) =>
          organisation ? (
            <OrganisationSections organisation={organisation} />
          ) : (
            <OrganisationSetup />
          )
        }
      </OrganisationLoader>
    </>
  );
}

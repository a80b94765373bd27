import { router } from "expo-router";
import type { ReactElement } from "react";

import { NameForm } from "@/components/orgs/name-form";
import { SheetRow } from "@/components/orgs/sheet-row";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useCreateTeam } from "@/hooks/orgs/use-team-requests";
import { useMe } from "@/hooks/session/use-me";
import type { Organisation, Team } from "@/lib/api/types";
import { describeTeam, isWebhookFailing } from "@/lib/orgs/org-labels";

function openTeam({ id }: Team): void {
  router.navigate({ pathname: "/organisation/teams/[id]", params: { id } });
}

function TeamRow({ team }: { team: Team }): ReactElement {
  const isFailing = team.webhooks.some(isWebhookFailing);
  return (
    <ListRow
      title={team.name}
      subtitle={isFailing ? `${describeTeam(team)} · Posts are failing` : describeTeam(team)}
      icon="team"
      iconTone="medium"
      trailing={isFailing && <Icon name="error" size={18} color="critical" />}
      onPress={() => openTeam(team)}
    />
  );
}

function NewTeamRow(): ReactElement {
  const { data: me } = useMe();
  const createTeam = useCreateTeam();
  return (
    <SheetRow title="New team" icon="add" requiresEnterprise sheetHeight="60%">
      {(closeSheet) => (
        <NameForm
          label="Team name"
          placeholder="Incident response"
          submitLabel="Create team"
          autoFocus
          onSubmit={async ({ name }) => {
            const team = await createTeam({ name, memberIds: me ? [me.id] : [] });
            closeSheet();
            openTeam(team);
          }}
        />
      )}
    </SheetRow>
  );
}

export function TeamsSection({ organisation }: { organisation: Organisation }): ReactElement {
  const { teams, role } = organisation;
  return (
    <ListSection title="Teams">
      {teams.map((team) => (
        <TeamRow key={team.id} team={team} />
      ))}
      {teams.length === 0 && (
        <ListRow
          title="No teams yet"
          subtitle="A team shares alerts, in the app and in Slack or Microsoft Teams."
          icon="team"
          iconTone="neutral"
        />
      )}
      {role === "admin" && <NewTeamRow />}
    </ListSection>
  );
}

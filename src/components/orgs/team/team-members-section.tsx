import { useField } from "formik";
import { useState, type ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { MemberList } from "@/components/orgs/member-list";
import { MemberRow } from "@/components/orgs/member-row";
import { SheetRow } from "@/components/orgs/sheet-row";
import { OptionList } from "@/components/rules/editor/option-list";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { useSetTeamMembers } from "@/hooks/orgs/use-team-requests";
import type { Organisation, Team } from "@/lib/api/types";
import { teamMembersFormSchema } from "@/lib/orgs/form-schemas";
import { toggleValue } from "@/lib/toggle-value";

function MemberIdsField({ members }: Pick<Organisation, "members">): ReactElement {
  const [{ value: memberIds }, { error }, { setValue }] = useField<string[]>("memberIds");
  return (
    <>
      <OptionList>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isChecked={memberIds.includes(member.id)}
            onPress={() => void setValue(toggleValue(memberIds, member.id))}
          />
        ))}
      </OptionList>
      {error && <Banner tone="critical" message={error} />}
    </>
  );
}

interface TeamMembersSectionProps {
  organisation: Organisation;
  team: Team;
}

function TeamMembersForm({
  organisation: { members },
  team,
  onSaved,
}: TeamMembersSectionProps & { onSaved: () => void }): ReactElement {
  // A refetch must not change the members that the edit is based on.
  const [originalIds] = useState(team.memberIds);
  const setTeamMembers = useSetTeamMembers(team.id, members);
  return (
    <Form
      initialValues={{ memberIds: originalIds }}
      schema={teamMembersFormSchema}
      submitLabel="Save members"
      onSubmit={({ memberIds }) => setTeamMembers({ memberIds, originalIds }).then(onSaved)}
    >
      <MemberIdsField members={members} />
    </Form>
  );
}

export function TeamMembersSection({ organisation, team }: TeamMembersSectionProps): ReactElement {
  const members = organisation.members.filter(({ id }) => team.memberIds.includes(id));
  return (
    <MemberList
      members={members}
      renderMember={(member) => <MemberRow key={member.id} member={member} />}
    >
      {members.length === 0 && (
        <ListRow
          title="No members yet"
          subtitle="Each member gets the alerts routed to this team."
          icon="person"
          iconTone="neutral"
        />
      )}
      {organisation.role === "admin" && (
        <SheetRow title="Choose members" icon="personAdd" requiresEnterprise>
          {(closeSheet) => (
            <TeamMembersForm organisation={organisation} team={team} onSaved={closeSheet} />
          )}
        </SheetRow>
      )}
    </MemberList>
  );
}

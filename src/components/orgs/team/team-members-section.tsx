import { useField } from "formik";
import type { ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { MemberList } from "@/components/orgs/member-list";
import { MemberRow } from "@/components/orgs/member-row";
import { SheetRow } from "@/components/orgs/sheet-row";
import { OptionList } from "@/components/rules/editor/option-list";
import { ListRow } from "@/components/ui/list-row";
import { useUpdateTeam } from "@/hooks/orgs/use-team-requests";
import type { Organisation, Team } from "@/lib/api/types";
import { teamMembersFormSchema } from "@/lib/orgs/form-schemas";
import { toggleValue } from "@/lib/toggle-value";

function MemberIdsField({ members }: Pick<Organisation, "members">): ReactElement {
  const [{ value: memberIds }, , { setValue }] = useField<string[]>("memberIds");
  return (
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
  );
}

interface TeamMembersSectionProps {
  organisation: Organisation;
  team: Team;
}

export function TeamMembersSection({ organisation, team }: TeamMembersSectionProps): ReactElement {
  const updateTeam = useUpdateTeam(team.id);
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
            <Form
              initialValues={{ memberIds: team.memberIds }}
              schema={teamMembersFormSchema}
              submitLabel="Save members"
              onSubmit={(values) => updateTeam(values).then(closeSheet)}
            >
              <MemberIdsField members={organisation.members} />
            </Form>
          )}
        </SheetRow>
      )}
    </MemberList>
  );
}

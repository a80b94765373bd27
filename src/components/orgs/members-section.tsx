import type { ReactElement } from "react";

import { MemberList } from "@/components/orgs/member-list";
import { MemberRow } from "@/components/orgs/member-row";
import { Icon } from "@/components/ui/icon";
import { useToast } from "@/components/ui/toast";
import { useChangeRole, useRemoveMember } from "@/hooks/orgs/use-organisation-requests";
import { useMe } from "@/hooks/session/use-me";
import { useRunAction } from "@/hooks/use-run-action";
import type { Organisation, OrgMember, OrgRole } from "@/lib/api/types";
import { isLastAdmin, LAST_ADMIN_MESSAGE } from "@/lib/orgs/membership";
import { ROLE_DESCRIPTIONS } from "@/lib/orgs/org-labels";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

const ROLE_CHANGES: Record<OrgRole, { label: string; roleName: string; message: string }> = {
  admin: { label: "Make admin", roleName: "an admin", message: ROLE_DESCRIPTIONS.admin },
  member: {
    label: "Make member",
    roleName: "a member",
    message:
      "Members can't manage the organisation. Its plan and routed rules carry on as they are.",
  },
};

function ManagedMemberRow({
  member,
  organisation,
}: {
  member: OrgMember;
  organisation: Organisation;
}): ReactElement {
  const { dialogs } = useServices();
  const isCurrentUser = useMe().data?.id === member.id;
  const runAction = useRunAction();
  const { showWarningToast } = useToast();
  const changeRole = useChangeRole(member.id);
  const removeMember = useRemoveMember(member.id);
  const newRole = member.role === "admin" ? "member" : "admin";
  const { label, roleName, message } = ROLE_CHANGES[newRole];

  const changeRoleItem: MenuItem = {
    label,
    icon: "key",
    onPress() {
      if (isCurrentUser && isLastAdmin(organisation)) return showWarningToast(LAST_ADMIN_MESSAGE);
      void runAction({
        confirmation: {
          title: `Make ${isCurrentUser ? "yourself" : member.email} ${roleName}?`,
          message,
          confirmLabel: label,
        },
        sendRequest: () => changeRole({ role: newRole }),
        successMessage: "Role changed",
      });
    },
  };
  const removeItem: MenuItem = {
    label: "Remove from organisation",
    icon: "delete",
    isDestructive: true,
    onPress: () =>
      void runAction({
        confirmation: {
          title: `Remove ${member.email}?`,
          message:
            "They leave their teams and go back to their own plan. Their seat becomes free. The organisation keeps its plan and routed rules.",
          confirmLabel: "Remove",
          isDestructive: true,
        },
        sendRequest: removeMember,
        successMessage: "Member removed",
      }),
  };
  const items = isCurrentUser ? [changeRoleItem] : [changeRoleItem, removeItem];

  return (
    <MemberRow
      member={member}
      hasChevron={false}
      trailing={<Icon name="more" size={18} color="secondaryText" />}
      onPress={() => dialogs.showActionMenu({ title: member.email, items })}
    />
  );
}

export function MembersSection({ organisation }: { organisation: Organisation }): ReactElement {
  return (
    <MemberList
      members={organisation.members}
      renderMember={(member) =>
        organisation.role === "admin" ? (
          <ManagedMemberRow key={member.id} member={member} organisation={organisation} />
        ) : (
          <MemberRow key={member.id} member={member} />
        )
      }
    />
  );
}

import type { ReactElement } from "react";

import { MemberMonogram } from "@/components/orgs/member-monogram";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useMe } from "@/hooks/session/use-me";
import type { OrgMember } from "@/lib/api/types";
import { ROLE_LABELS } from "@/lib/orgs/org-labels";

interface MemberRowProps extends Pick<
  ListRowProps,
  "onPress" | "isChecked" | "hasChevron" | "trailing"
> {
  member: OrgMember;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { data: me } = useMe();
  const details = [
    ROLE_LABELS[member.role],
    member.isEntitlementHolder && "Bought the plan",
    member.id === me?.id && "You",
  ];
  return (
    <ListRow
      title={member.email}
      titleLineCount={1}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={<MemberMonogram member={member} />}
      {...rowProps}
    />
  );
}

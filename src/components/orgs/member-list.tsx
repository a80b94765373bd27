import { useState, type ReactElement, type ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { OrgMember } from "@/lib/api/types";

const COLLAPSED_ROW_COUNT = 8;

interface MemberListProps {
  members: OrgMember[];
  /** The returned row needs a `key`. */
  renderMember: (member: OrgMember) => ReactElement;
  /** Rows that follow the members. */
  children?: ReactNode;
}

/** Collapses a long list, so that the sections below it need little scrolling. */
export function MemberList({ members, renderMember, children }: MemberListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListSection title="Members" accessory={String(members.length)}>
      {visibleMembers.map(renderMember)}
      {visibleMembers.length < members.length && (
        <ListRow
          title={`Show all ${members.length} members`}
          icon="chevronDown"
          iconTone="neutral"
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {children}
    </ListSection>
  );
}

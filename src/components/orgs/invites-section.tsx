import type { ReactElement } from "react";

import { InviteForm } from "@/components/orgs/invite-form";
import { SheetRow } from "@/components/orgs/sheet-row";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useResendInvite, useRevokeInvite } from "@/hooks/orgs/use-organisation-requests";
import { useMe } from "@/hooks/session/use-me";
import { useNow } from "@/hooks/use-now";
import { useOpenLink } from "@/hooks/use-open-link";
import { useRunAction } from "@/hooks/use-run-action";
import type { Organisation, OrgInvite } from "@/lib/api/types";
import { buildSalesUrl } from "@/lib/contact";
import { describeInvite } from "@/lib/orgs/org-labels";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

function InviteRow({ invite }: { invite: OrgInvite }): ReactElement {
  const now = useNow();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  const resendInvite = useResendInvite(invite.id);
  const revokeInvite = useRevokeInvite(invite.id);
  const isUndelivered = invite.mailStatus === "failed";

  const items: MenuItem[] = [
    {
      label: "Resend with a new code",
      icon: "send",
      onPress: () =>
        void runAction({ sendRequest: resendInvite, successMessage: "Sending a new code" }),
    },
    {
      label: "Revoke invite",
      icon: "delete",
      isDestructive: true,
      onPress: () =>
        void runAction({
          confirmation: {
            title: `Revoke the invite for ${invite.email}?`,
            message: "Its code stops working and its seat becomes free.",
            confirmLabel: "Revoke",
            isDestructive: true,
          },
          sendRequest: revokeInvite,
          successMessage: "Invite revoked",
        }),
    },
  ];

  return (
    <ListRow
      title={invite.email}
      titleLineCount={1}
      subtitle={describeInvite(invite, now)}
      icon={isUndelivered ? "error" : "mail"}
      iconTone={isUndelivered ? "critical" : "neutral"}
      hasChevron={false}
      trailing={<Icon name="more" size={18} color="secondaryText" />}
      onPress={() => dialogs.showActionMenu({ title: invite.email, items })}
    />
  );
}

function NoSeatsRow(): ReactElement {
  const { data: me } = useMe();
  const openLink = useOpenLink();
  return (
    <ListRow
      title="No seats left"
      subtitle="Remove a member, revoke an invite or contact sales for more."
      icon="warning"
      iconTone="high"
      onPress={me && (() => openLink(buildSalesUrl(me), `Write to ${me.contactEmail}.`))}
    />
  );
}

export function InvitesSection({ organisation }: { organisation: Organisation }): ReactElement {
  const { invites, seats, isEntitlementInForce } = organisation;
  return (
    <ListSection
      title="Invites"
      accessory={invites.length > 0 ? `${invites.length} pending` : undefined}
    >
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
      {isEntitlementInForce && seats.available === 0 ? (
        <NoSeatsRow />
      ) : (
        <SheetRow title="Invite someone" icon="personAdd" requiresEnterprise>
          {(closeSheet) => <InviteForm onSent={closeSheet} />}
        </SheetRow>
      )}
    </ListSection>
  );
}

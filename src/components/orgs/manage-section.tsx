import type { ReactElement } from "react";

import { NameForm } from "@/components/orgs/name-form";
import { SheetRow } from "@/components/orgs/sheet-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useToast } from "@/components/ui/toast";
import {
  useDeleteOrganisation,
  useLeaveOrganisation,
  useRenameOrganisation,
} from "@/hooks/orgs/use-organisation-requests";
import { useRunAction } from "@/hooks/use-run-action";
import type { Organisation } from "@/lib/api/types";
import { isLastAdmin, LAST_ADMIN_MESSAGE } from "@/lib/orgs/membership";

const DELETION_WARNING =
  "Its teams, webhooks, invites, products, to-do list and compliance evidence are deleted for good. Export the evidence first if you need it.";

export function ManageSection({ organisation }: { organisation: Organisation }): ReactElement {
  const { name, role, members } = organisation;
  const isAdmin = role === "admin";
  const runAction = useRunAction();
  const { showWarningToast } = useToast();
  const renameOrganisation = useRenameOrganisation();
  const leaveOrganisation = useLeaveOrganisation();
  const deleteOrganisation = useDeleteOrganisation();

  function confirmLeave(): void {
    if (isLastAdmin(organisation) && members.length > 1)
      return showWarningToast(LAST_ADMIN_MESSAGE);
    void runAction({
      confirmation: {
        title: `Leave ${name}?`,
        message:
          members.length === 1
            ? `You're its only member, so leaving deletes it. ${DELETION_WARNING}`
            : "Its Enterprise plan and routed rules stay with it. You go back to your own plan and its limits, and need a new invite to return.",
        confirmLabel: "Leave",
        isDestructive: true,
      },
      sendRequest: leaveOrganisation,
      successMessage: `You left ${name}`,
    });
  }

  function confirmDelete(): void {
    void runAction({
      confirmation: {
        title: `Delete ${name}?`,
        message: `${DELETION_WARNING} Every member goes back to their own plan.`,
        confirmLabel: "Delete",
        isDestructive: true,
      },
      sendRequest: deleteOrganisation,
      successMessage: "Organisation deleted",
    });
  }

  return (
    <ListSection footer={isAdmin ? undefined : "Only admins can make changes here."}>
      {isAdmin && (
        <SheetRow title="Rename organisation" icon="edit" iconTone="neutral" sheetHeight="60%">
          {(closeSheet) => (
            <NameForm
              label="Organisation name"
              initialName={name}
              submitLabel="Save"
              autoFocus
              onSubmit={(change) => renameOrganisation(change).then(closeSheet)}
            />
          )}
        </SheetRow>
      )}
      <ListRow title="Leave organisation" icon="signOut" isDestructive onPress={confirmLeave} />
      {isAdmin && (
        <ListRow title="Delete organisation" icon="delete" isDestructive onPress={confirmDelete} />
      )}
    </ListSection>
  );
}

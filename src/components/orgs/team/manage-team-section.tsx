import { router } from "expo-router";
import type { ReactElement } from "react";

import { NameForm } from "@/components/orgs/name-form";
import { SheetRow } from "@/components/orgs/sheet-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useDeleteTeam, useRenameTeam } from "@/hooks/orgs/use-team-requests";
import { useRunAction } from "@/hooks/use-run-action";
import type { Team } from "@/lib/api/types";

export function ManageTeamSection({ team }: { team: Team }): ReactElement {
  const runAction = useRunAction();
  const renameTeam = useRenameTeam(team.id);
  const deleteTeam = useDeleteTeam(team.id, () => router.dismissTo("/organisation"));

  function confirmDelete(): void {
    void runAction({
      confirmation: {
        title: `Delete ${team.name}?`,
        message:
          "Its webhooks are disconnected. Each of its rules goes back to the admin who routed it, or else to you, and alerts only that person.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      sendRequest: deleteTeam,
      successMessage: "Team deleted",
    });
  }

  return (
    <ListSection>
      <SheetRow
        title="Rename team"
        icon="edit"
        iconTone="neutral"
        requiresEnterprise
        sheetHeight="60%"
      >
        {(closeSheet) => (
          <NameForm
            label="Team name"
            initialName={team.name}
            submitLabel="Save"
            autoFocus
            onSubmit={(change) => renameTeam(change).then(closeSheet)}
          />
        )}
      </SheetRow>
      <ListRow title="Delete team" icon="delete" isDestructive onPress={confirmDelete} />
    </ListSection>
  );
}

import type { ReactElement } from "react";

import { PasswordForm } from "@/components/forms/password-form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ManageSubscriptionRow } from "@/components/settings/manage-subscription-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useToast } from "@/components/ui/toast";
import { useDeleteAccount } from "@/hooks/account/use-account";
import { useMe } from "@/hooks/session/use-me";
import { useServices } from "@/services/services";

export default function DeleteAccountScreen(): ReactElement {
  const { dialogs } = useServices();
  const { showToast } = useToast();
  const deleteAccount = useDeleteAccount();
  const isAdmin = useMe().data?.orgRole === "admin";

  async function confirmDeletion(values: { password: string }): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Delete your account for good?",
      message: "This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount.mutateAsync(values);
    showToast("Your account has been deleted");
  }

  return (
    <ScrollPage>
      <ScreenIntro
        icon="delete"
        tone="critical"
        title="Delete account"
        message="Your account, rules, alerts, bookmarks, saved searches and digest are removed at once and can't be recovered."
      />
      <ListSection>
        <ListRow
          title="Store billing continues"
          subtitle="Deleting your account doesn't cancel a subscription. If you have one, cancel it first."
          icon="warning"
          iconTone="high"
        />
        <ManageSubscriptionRow />
        {isAdmin && (
          <ListRow
            title="Your organisation carries on"
            subtitle="It keeps its plan and the rules you routed to its teams. If you're its only admin, its longest-standing member takes over. If you're its only member, it's deleted too."
            icon="organisation"
            iconTone="medium"
          />
        )}
      </ListSection>
      <PasswordForm onSubmit={confirmDeletion} submitLabel="Delete my account" isDestructive />
    </ScrollPage>
  );
}

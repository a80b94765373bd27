import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useSignOut } from "@/hooks/session/use-session";
import { useServices } from "@/services/services";

export function SessionSection(): ReactElement {
  const { dialogs } = useServices();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Sign out?",
      message: "This phone stops getting alerts, and deletes its offline items and exported files.",
      confirmLabel: "Sign out",
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListSection>
      <ListRow
        title="Sign out"
        icon="signOut"
        iconTone="neutral"
        hasChevron={false}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        title="Delete account"
        icon="delete"
        isDestructive
        hasChevron
        onPress={() => router.push("/settings/delete-account")}
      />
    </ListSection>
  );
}

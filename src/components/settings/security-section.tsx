import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { Me } from "@/lib/api/types";

export function SecuritySection({ me }: { me: Me }): ReactElement {
  return (
    <ListSection title="Security">
      <ListRow
        title="Two-factor sign-in"
        value={me.totpEnabled ? "On" : "Off"}
        icon="compliance"
        onPress={() => router.push("/settings/two-factor")}
      />
      {!me.isEmailConfirmed && (
        <ListRow
          title="Confirm email address"
          subtitle="Needed before your first digest"
          icon="mailOpen"
          iconTone="high"
          onPress={() => router.push("/confirm-email")}
        />
      )}
      <ListRow
        title="Change email address"
        icon="mail"
        iconTone="low"
        onPress={() => router.push("/change-email")}
      />
      <ListRow
        title="Change password"
        icon="key"
        iconTone="medium"
        onPress={() => router.push("/settings/password")}
      />
    </ListSection>
  );
}

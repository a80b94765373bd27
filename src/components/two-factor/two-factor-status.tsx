import { router } from "expo-router";
import type { ReactElement } from "react";

import { ScreenIntro } from "@/components/forms/screen-intro";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";

const LOW_CODE_COUNT = 2;

export function TwoFactorStatus({ backupCodesLeft }: { backupCodesLeft: number }): ReactElement {
  return (
    <>
      <ScreenIntro
        icon="compliance"
        title="Two-factor is on"
        message="Signing in takes your password and a code from your authenticator app."
      />
      {backupCodesLeft <= LOW_CODE_COUNT && (
        <Banner
          tone="high"
          icon="warning"
          message="You're running out of backup codes. Get new ones so that a lost phone can't lock you out."
        />
      )}
      <ListSection title="Backup codes" footer="Each code signs you in once, without your phone.">
        <ListRow
          title="Codes left"
          value={`${backupCodesLeft} of 10`}
          icon="key"
          iconTone="medium"
        />
        <ListRow
          title="Get new backup codes"
          icon="refresh"
          iconTone="low"
          onPress={() => router.push("/backup-codes")}
        />
      </ListSection>
      <ListSection>
        <ListRow
          title="Turn off two-factor"
          icon="exclude"
          isDestructive
          onPress={() => router.push("/two-factor-off")}
        />
      </ListSection>
    </>
  );
}

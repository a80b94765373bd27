import type { ReactElement } from "react";

import { PasswordForm } from "@/components/forms/password-form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { BackupCodes } from "@/components/two-factor/backup-codes";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useRegenerateBackupCodes } from "@/hooks/account/use-two-factor";

export default function BackupCodesScreen(): ReactElement {
  const regenerateCodes = useRegenerateBackupCodes();
  if (regenerateCodes.isSuccess) return <BackupCodes codes={regenerateCodes.data.backupCodes} />;
  return (
    <ScrollPage>
      <ScreenIntro
        icon="refresh"
        tone="low"
        title="Get new backup codes"
        message="You get 10 new codes, and the ones you have now stop working."
      />
      <PasswordForm onSubmit={regenerateCodes.mutateAsync} submitLabel="Replace my codes" />
    </ScrollPage>
  );
}

import type { ReactElement } from "react";

import { SettingsPlaceholder } from "@/components/settings/settings-placeholder";
import { TwoFactorOffer } from "@/components/two-factor/two-factor-offer";
import { TwoFactorStatus } from "@/components/two-factor/two-factor-status";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useMe } from "@/hooks/session/use-me";

export default function TwoFactorScreen(): ReactElement {
  const meQuery = useMe();
  const me = meQuery.data;
  return (
    <ScrollPage>
      {!me && <SettingsPlaceholder query={meQuery} />}
      {me?.totpEnabled === true && <TwoFactorStatus backupCodesLeft={me.backupCodesLeft} />}
      {me?.totpEnabled === false && <TwoFactorOffer />}
    </ScrollPage>
  );
}

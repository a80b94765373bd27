import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { DigestOffer } from "@/components/digest/digest-offer";
import { DigestSettings } from "@/components/digest/digest-settings";
import { SettingsPlaceholder } from "@/components/settings/settings-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useDigest } from "@/hooks/digest/use-digest";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";

export default function DigestScreen(): ReactElement {
  const { isLocked } = useFeatureGate("digests");
  const digestQuery = useDigest();
  const { data: digest, refetch } = digestQuery;

  function renderContent(): ReactElement {
    if (isLocked) return <DigestOffer />;
    return digest ? (
      <DigestSettings digest={digest} />
    ) : (
      <SettingsPlaceholder query={digestQuery} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: "Email digest" }} />
      <ScrollPage hasServerData={digest !== undefined} onRefresh={refetch}>
        {renderContent()}
      </ScrollPage>
    </>
  );
}

import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { QuietHoursSettings } from "@/components/quiet-hours/quiet-hours-settings";
import { SettingsPlaceholder } from "@/components/settings/settings-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useQuietHours } from "@/hooks/quiet-hours/use-quiet-hours";

export default function QuietHoursScreen(): ReactElement {
  const query = useQuietHours();
  const { data: setting, refetch } = query;
  return (
    <>
      <Stack.Screen options={{ title: "Quiet hours" }} />
      <ScrollPage hasServerData={setting !== undefined} onRefresh={refetch}>
        {setting ? <QuietHoursSettings setting={setting} /> : <SettingsPlaceholder query={query} />}
      </ScrollPage>
    </>
  );
}

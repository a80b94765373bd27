import { router } from "expo-router";
import type { ReactElement } from "react";

import { TimeZoneRow } from "@/components/settings/time-zone-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAppearance } from "@/hooks/use-appearance";
import type { Me } from "@/lib/api/types";
import { useServices } from "@/services/services";
import type { Appearance } from "@/store/appearance-slice";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

export function GeneralSection({ me }: { me: Me | undefined }): ReactElement {
  const { dialogs } = useServices();
  const { appearance, setAppearance } = useAppearance();

  function chooseAppearance(): void {
    dialogs.showActionMenu({
      title: "Appearance",
      items: APPEARANCES.map((option) => ({
        label: APPEARANCE_LABELS[option],
        isChecked: option === appearance,
        onPress: () => setAppearance(option),
      })),
    });
  }

  return (
    <ListSection title="General">
      <ListRow
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        icon="appearance"
        iconTone="neutral"
        onPress={chooseAppearance}
      />
      {me && <TimeZoneRow timezone={me.timezone} />}
      <ListRow
        title="Sources"
        icon="source"
        iconTone="high"
        onPress={() => router.push("/sources")}
      />
      <ListRow title="About" icon="info" onPress={() => router.push("/settings/about")} />
    </ListSection>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useQuietHours } from "@/hooks/quiet-hours/use-quiet-hours";
import { formatQuietHours } from "@/lib/format/quiet-hours";

export function QuietHoursRow(): ReactElement {
  const { data: setting } = useQuietHours();
  const description = setting && formatQuietHours(setting);
  return (
    <ListRow
      title="Quiet hours"
      subtitle={setting?.enabled ? description : undefined}
      value={setting?.enabled ? undefined : description}
      icon="quietHours"
      iconTone="low"
      onPress={() => router.push("/quiet-hours")}
    />
  );
}

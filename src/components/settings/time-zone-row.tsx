import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { formatTimeZone } from "@/lib/account/time-zones";

export function TimeZoneRow({ timezone }: { timezone: string }): ReactElement {
  return (
    <ListRow
      title="Time zone"
      value={formatTimeZone(timezone)}
      icon="globe"
      iconTone="low"
      onPress={() => router.push("/time-zone")}
    />
  );
}

import { range, union } from "es-toolkit";
import type { ReactElement } from "react";

import { QuietPeriodCard } from "@/components/quiet-hours/quiet-period-card";
import { ChoiceRow } from "@/components/settings/choice-row";
import { TimeZoneRow } from "@/components/settings/time-zone-row";
import type { ListRowProps } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useUpdateQuietHours } from "@/hooks/quiet-hours/use-quiet-hours";
import { useMe } from "@/hooks/session/use-me";
import type { Schemas } from "@/lib/api/types";
import type { QuietHoursSetting } from "@/lib/format/quiet-hours";

const HALF_HOURS = range(24).flatMap((hour) =>
  ["00", "30"].map((minutes) => `${String(hour).padStart(2, "0")}:${minutes}`),
);

interface TimeRowProps extends Pick<ListRowProps, "title" | "icon" | "iconTone"> {
  time: string;
  onChange: (time: string) => void;
}

function TimeRow({ time, onChange, ...rowProps }: TimeRowProps): ReactElement {
  // The API accepts any minute.
  const times = union(HALF_HOURS, [time]).sort();
  return (
    <ChoiceRow
      {...rowProps}
      labels={times}
      selectedIndex={times.indexOf(time)}
      columnCount={4}
      sheetHeight="92%"
      onSelect={(index) => onChange(times[index] ?? time)}
    />
  );
}

export function QuietHoursSettings({ setting }: { setting: Schemas["QuietHours"] }): ReactElement {
  const { data: me } = useMe();
  const updateQuietHours = useUpdateQuietHours();
  const { enabled, startTime, endTime, allowsExploited } = setting;

  function changeSetting(edited: Partial<QuietHoursSetting>): void {
    updateQuietHours.mutate({ original: setting, edited });
  }

  return (
    <>
      <QuietPeriodCard setting={setting} />
      <ListSection
        footer={
          me?.pushEnabled === false
            ? "Push notifications are off in Settings, so there is nothing to hold."
            : "Pushes wait and arrive as one summary. Alerts still reach your inbox at once."
        }
      >
        <SwitchRow
          title="Quiet hours"
          icon="alertsOff"
          isOn={enabled}
          onChange={(isOn) => changeSetting({ enabled: isOn })}
        />
      </ListSection>
      {enabled && (
        <>
          <ListSection title="Schedule">
            <TimeRow
              title="From"
              icon="quietHours"
              iconTone="low"
              time={startTime}
              onChange={(time) => changeSetting({ startTime: time })}
            />
            <TimeRow
              title="Until"
              icon="sunrise"
              iconTone="medium"
              time={endTime}
              onChange={(time) => changeSetting({ endTime: time })}
            />
            <TimeZoneRow timezone={me?.timezone ?? setting.timezone} />
          </ListSection>
          <ListSection
            title="Exception"
            footer={
              allowsExploited
                ? "A flaw that is known to be used in attacks is pushed at once."
                : `Even a flaw that is used in attacks waits until ${endTime}.`
            }
          >
            <SwitchRow
              title="Allow exploited flaws"
              icon="exploited"
              iconTone="critical"
              isOn={allowsExploited}
              onChange={(isOn) => changeSetting({ allowsExploited: isOn })}
            />
          </ListSection>
        </>
      )}
    </>
  );
}

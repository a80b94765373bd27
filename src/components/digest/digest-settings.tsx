import type { ReactElement } from "react";

import { CoveredRules } from "@/components/digest/covered-rules";
import { NextDigestCard } from "@/components/digest/next-digest-card";
import { ChoiceRow } from "@/components/settings/choice-row";
import { TimeZoneRow } from "@/components/settings/time-zone-row";
import { ListSection } from "@/components/ui/list-section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useUpdateDigest } from "@/hooks/digest/use-update-digest";
import { useMe } from "@/hooks/session/use-me";
import type { Schemas } from "@/lib/api/types";
import { formatHour, WEEKDAY_NAMES, type DigestSchedule } from "@/lib/format/digest";

const FREQUENCY_OPTIONS = [
  { value: "off", label: "Off" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
] as const;

const PERIOD_LABELS = { daily: "24 hours", weekly: "7 days" };

const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) => formatHour(hour));

export function DigestSettings({ digest }: { digest: Schemas["Digest"] }): ReactElement {
  const { data: me } = useMe();
  const updateDigest = useUpdateDigest();
  const { frequency, hour, weekday } = digest;

  function changeSchedule(edited: Partial<DigestSchedule>): void {
    updateDigest.mutate({ original: digest, edited });
  }

  return (
    <>
      <NextDigestCard digest={digest} me={me} isSaving={updateDigest.isPending} />
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => changeSchedule({ frequency: value })}
      />
      {frequency !== "off" && (
        <ListSection
          title="Schedule"
          footer={`Lists the matches of the last ${PERIOD_LABELS[frequency]}, worst first. Nothing is sent when there are none.`}
        >
          {frequency === "weekly" && (
            <ChoiceRow
              title="Day"
              icon="calendar"
              iconTone="high"
              labels={WEEKDAY_NAMES}
              selectedIndex={weekday - 1}
              columnCount={1}
              onSelect={(index) => changeSchedule({ weekday: index + 1 })}
            />
          )}
          <ChoiceRow
            title="Time"
            icon="clock"
            iconTone="medium"
            labels={HOUR_LABELS}
            selectedIndex={hour}
            columnCount={4}
            onSelect={(index) => changeSchedule({ hour: index })}
          />
          <TimeZoneRow timezone={me?.timezone ?? digest.timezone} />
        </ListSection>
      )}
      <CoveredRules digest={digest} />
    </>
  );
}

import { endOfDay, isSameDay, min, startOfDay } from "date-fns";
import { useState, type ReactElement } from "react";

import { ScopeRow } from "@/components/frameworks/scope-row";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/date-field";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useExportEvidence } from "@/hooks/compliance/use-export-evidence";
import { useScopeSwitch } from "@/hooks/frameworks/use-product-scope";
import { useNow } from "@/hooks/use-now";
import type { ComplianceDashboard } from "@/lib/api/types";
import { listRangePresets } from "@/lib/compliance/evidence-ranges";
import { formatFrameworkNames } from "@/lib/compliance/labels";
import { type DateRange, getRecentRange, moveRangeBound } from "@/lib/search/date-range";

interface EvidenceSheetProps {
  dashboard: ComplianceDashboard;
  /** Limits the file to one framework. */
  frameworkId?: string;
  isOpen: boolean;
  onClose: () => void;
}

const DATE_FIELDS = [
  { bound: "start", label: "From" },
  { bound: "end", label: "To" },
] as const;

/** Exports the evidence of any range of days, which defaults to the dashboard's period. */
export function EvidenceSheet({
  dashboard,
  frameworkId,
  isOpen,
  onClose,
}: EvidenceSheetProps): ReactElement {
  const now = useNow();
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const [isPinnedOnly, setIsPinnedOnly] = useState(true);
  const { followedCount } = useScopeSwitch();
  const exportEvidence = useExportEvidence();
  const range = chosenRange ?? getRecentRange(dashboard.days, now);
  const framework = dashboard.frameworks.find(({ id }) => id === frameworkId);
  const pinnedFrameworks = dashboard.frameworks.filter(({ isPinned }) => isPinned);
  const hasPinSwitch = !framework && pinnedFrameworks.length > 0;

  function exportRange(): void {
    exportEvidence.mutate({
      from: startOfDay(range.start).toISOString(),
      to: endOfDay(range.end).toISOString(),
      framework: frameworkId,
      frameworkScope: isPinnedOnly ? "pinned" : "all",
    });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Export evidence"
      subtitle={framework?.name}
      surface="page"
      height="75%"
      footer={
        <Button
          label="Export CSV"
          icon="share"
          isLoading={exportEvidence.isPending}
          onPress={exportRange}
        />
      }
    >
      <ChipGroup>
        {listRangePresets(now).map(({ label, range: preset }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameDay(preset.start, range.start) && isSameDay(preset.end, range.end)}
            onPress={() => setChosenRange(preset)}
          />
        ))}
      </ChipGroup>
      <ListSection footer="Every item published or decided on these days, with its products, fixed version, time to resolve and full history.">
        {DATE_FIELDS.map(({ bound, label }) => (
          <ListRow
            key={bound}
            title={label}
            trailing={
              <DateField
                label={label}
                value={range[bound]}
                maximumDate={now}
                onChange={(date) => setChosenRange(moveRangeBound(range, bound, min([date, now])))}
              />
            }
          />
        ))}
      </ListSection>
      {(followedCount !== 0 || hasPinSwitch) && (
        <ListSection>
          {followedCount !== 0 && <ScopeRow />}
          {hasPinSwitch && (
            <SwitchRow
              icon="pin"
              title="Only pinned frameworks"
              subtitle={formatFrameworkNames(pinnedFrameworks)}
              isOn={isPinnedOnly}
              onChange={setIsPinnedOnly}
            />
          )}
        </ListSection>
      )}
    </BottomSheet>
  );
}

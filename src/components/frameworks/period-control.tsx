import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/ui/segmented-control";
import type { PeriodDays } from "@/lib/compliance/periods";

interface PeriodControlProps {
  days: PeriodDays;
  onChange: (days: PeriodDays) => void;
}

const PERIOD_OPTIONS = [
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
] as const;

export function PeriodControl({ days, onChange }: PeriodControlProps): ReactElement {
  return (
    <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={days} onChange={onChange} />
  );
}

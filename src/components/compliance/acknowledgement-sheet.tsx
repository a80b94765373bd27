import type { ReactElement } from "react";

import { DecisionSheet } from "@/components/decisions/decision-sheet";
import { RESOLUTIONS } from "@/constants/resolutions";
import type { DecisionTarget, SheetState } from "@/hooks/decisions/use-decision-sheet";

export function AcknowledgementSheet(sheetProps: DecisionTarget & SheetState): ReactElement {
  return (
    <DecisionSheet
      {...sheetProps}
      resolutions={RESOLUTIONS}
      footnote="Recorded with your email address and the time, for every framework that matches."
    />
  );
}

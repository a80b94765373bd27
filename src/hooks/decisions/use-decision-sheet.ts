import { useState } from "react";

import type { Resolution } from "@/lib/api/types";
import type { Decision } from "@/lib/decisions/decision-form";

export interface DecisionTarget<Option extends Resolution = Resolution> {
  /** The form resets when this changes, and otherwise keeps its values while closed. */
  draftKey: string;
  title: string;
  /** The decision's subject, shown below the title. */
  subject: string;
  initialDecision: Decision<Option>;
  /** A rejection is shown in the sheet, which keeps its values. */
  onSubmit: (decision: Decision<Option>) => Promise<void>;
}

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface DecisionSheetControls<Target> {
  openSheet: (target: Target) => void;
  /** Render a `DecisionSheet` with these while they are not null. */
  sheetProps: (Target & SheetState) | null;
}

/** Stores a `DecisionSheet`'s target, and discards it once `onSubmit` succeeds. */
export function useDecisionSheet<
  Option extends Resolution,
  Target extends DecisionTarget<Option>,
>(): DecisionSheetControls<Target> {
  // The target outlives a dismissal, so that reopening the sheet restores the draft.
  const [target, setTarget] = useState<Target | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextTarget: Target): void {
    setIsOpen(true);
    setTarget({
      ...nextTarget,
      onSubmit: async (decision) => {
        await nextTarget.onSubmit(decision);
        setTarget(null);
      },
    });
  }

  return {
    openSheet,
    sheetProps: target && { ...target, isOpen, onClose: () => setIsOpen(false) },
  };
}

import { useState } from "react";

import { useToast } from "@/components/ui/toast";
import { useChangeAcknowledgements } from "@/hooks/compliance/use-change-acknowledgements";
import { useRunAction } from "@/hooks/use-run-action";
import type { ItemSummary } from "@/lib/api/types";
import { DEFAULT_DECISION, type Decision } from "@/lib/compliance/decision-form";
import { formatAcknowledgedMessage } from "@/lib/compliance/labels";
import type { ReviewEntry } from "@/lib/compliance/review-filter";
import { formatCount } from "@/lib/format/counts";

export interface AcknowledgementSheetProps {
  isOpen: boolean;
  /** The form resets when this changes, and otherwise keeps its values while closed. */
  draftKey: string;
  /** The item's title, or the size of the selection. */
  subject: string;
  /** The decision to edit, or null for open items. */
  previous: Decision | null;
  /** A rejection is shown in the sheet, which keeps its values. */
  onSubmit: (decision: Decision) => Promise<void>;
  onClose: () => void;
}

export interface ReviewActions {
  markReviewed: (item: ItemSummary) => void;
  reopenItem: (item: ItemSummary) => void;
  /** Opens the sheet to acknowledge an open item, or to edit its acknowledgement. */
  openItemSheet: (entry: ReviewEntry) => void;
  openBulkSheet: (items: ItemSummary[], onSaved: () => void) => void;
  /** Render an `AcknowledgementSheet` with these while they are not null. */
  sheetProps: AcknowledgementSheetProps | null;
}

type SheetTarget = Omit<AcknowledgementSheetProps, "isOpen" | "onClose">;

export function useReviewActions(): ReviewActions {
  const runAction = useRunAction();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: sendChange } = useChangeAcknowledgements();
  // The target outlives a dismissal, so that reopening the sheet restores the draft.
  const [target, setTarget] = useState<SheetTarget | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  async function acknowledgeItems(items: ItemSummary[], decision: Decision): Promise<void> {
    const savedCount = await sendChange({ kind: "acknowledge", items, decision });
    showToast(formatAcknowledgedMessage(savedCount, items.length));
  }

  async function saveDecision(
    { item, acknowledgement }: ReviewEntry,
    decision: Decision,
  ): Promise<void> {
    if (!acknowledgement) return acknowledgeItems([item], decision);
    await sendChange({ kind: "edit", items: [item], decision });
    showToast("Acknowledgement updated");
  }

  function reopenItem(item: ItemSummary): void {
    void runAction({
      confirmation: {
        title: "Reopen this item?",
        message: "Its resolution and note are removed for everyone in your organisation.",
        confirmLabel: "Reopen",
        isDestructive: true,
      },
      sendRequest: () => sendChange({ kind: "reopen", items: [item] }),
      successMessage: "Item reopened",
    });
  }

  function openSheet(nextTarget: SheetTarget): void {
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
    markReviewed: (item) => void acknowledgeItems([item], DEFAULT_DECISION).catch(showErrorToast),
    reopenItem,
    openItemSheet: (entry) =>
      openSheet({
        draftKey: `${entry.item.id} ${entry.acknowledgement?.at}`,
        subject: entry.item.title,
        previous: entry.acknowledgement,
        onSubmit: (decision) => saveDecision(entry, decision),
      }),
    openBulkSheet: (items, onSaved) =>
      openSheet({
        draftKey: "selection",
        subject: `${formatCount(items.length, "item")} selected`,
        previous: null,
        onSubmit: async (decision) => {
          await acknowledgeItems(items, decision);
          onSaved();
        },
      }),
    sheetProps: target && { ...target, isOpen, onClose: () => setIsOpen(false) },
  };
}

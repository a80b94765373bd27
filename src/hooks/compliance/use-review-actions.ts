import { pick } from "es-toolkit";

import { useToast } from "@/components/ui/toast";
import {
  useChangeAcknowledgements,
  type BulkResult,
} from "@/hooks/compliance/use-change-acknowledgements";
import {
  useDecisionSheet,
  type DecisionTarget,
  type SheetState,
} from "@/hooks/decisions/use-decision-sheet";
import { useRunAction } from "@/hooks/use-run-action";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";
import type { Acknowledgement, ItemSummary } from "@/lib/api/types";
import { describeDecision, formatAcknowledgedMessage } from "@/lib/compliance/labels";
import type { ReviewEntry } from "@/lib/compliance/review-filter";
import type { Decision } from "@/lib/decisions/decision-form";
import { formatCount } from "@/lib/format/counts";

const DEFAULT_DECISION: Decision = { resolution: "reviewed", note: "" };

export interface ReviewActions {
  markReviewed: (item: ItemSummary) => void;
  reopenItem: (item: ItemSummary, acknowledgement: Acknowledgement) => void;
  /** Opens the sheet to acknowledge an open item, or to edit its acknowledgement. */
  openItemSheet: (entry: ReviewEntry) => void;
  openBulkSheet: (items: ItemSummary[], onSaved: () => void) => void;
  /** Render an `AcknowledgementSheet` with these while they are not null. */
  sheetProps: (DecisionTarget & SheetState) | null;
}

export function useReviewActions(): ReviewActions {
  const runAction = useRunAction();
  const saveChanges = useSaveChanges();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: sendChange } = useChangeAcknowledgements();
  const { openSheet, sheetProps } = useDecisionSheet();

  function acknowledgeItems(
    items: ItemSummary[],
    decision: Decision,
    earlierResult?: BulkResult | null,
  ): Promise<BulkResult | null> {
    return sendChange({ kind: "acknowledge", items, decision, replacesAt: earlierResult?.at });
  }

  function reportBulkResult(items: ItemSummary[], result: BulkResult | null): void {
    showToast(formatAcknowledgedMessage(result?.acknowledgedCount ?? 0, items.length));
  }

  function openItemSheet({ item, acknowledgement }: ReviewEntry): void {
    const previous = acknowledgement && pick(acknowledgement, ["resolution", "note"]);
    const saveDecision = createRetrySafeSave<Decision, Decision>(async (decision, earlier) => {
      await saveChanges<{ decision: Decision | null }, unknown>({
        original: { decision: earlier ?? previous },
        edited: { decision },
        sendChanges: ({ expected }) =>
          sendChange({
            kind: "set",
            items: [item],
            decision,
            expected: expected.decision ?? null,
          }),
        describeValues: (values) => [describeDecision(values.decision ?? null)],
      });
      return decision;
    });
    openSheet({
      draftKey: `${item.id} ${acknowledgement?.at}`,
      title: previous ? "Edit acknowledgement" : "Acknowledge",
      subject: item.title,
      initialDecision: previous ?? DEFAULT_DECISION,
      onSubmit: async (decision) => {
        await saveDecision(decision);
        showToast(previous ? "Acknowledgement updated" : formatAcknowledgedMessage(1, 1));
      },
    });
  }

  function openBulkSheet(items: ItemSummary[], onSaved: () => void): void {
    const saveDecision = createRetrySafeSave<Decision, BulkResult | null>((decision, earlier) =>
      acknowledgeItems(items, decision, earlier),
    );
    openSheet({
      draftKey: "selection",
      title: "Acknowledge",
      subject: `${formatCount(items.length, "item")} selected`,
      initialDecision: DEFAULT_DECISION,
      onSubmit: async (decision) => {
        reportBulkResult(items, await saveDecision(decision));
        onSaved();
      },
    });
  }

  function reopenItem(item: ItemSummary, { at }: Acknowledgement): void {
    void runAction({
      confirmation: {
        title: "Reopen this item?",
        message: "Its resolution and note are removed for everyone in your organisation.",
        confirmLabel: "Reopen",
        isDestructive: true,
      },
      sendRequest: () => sendChange({ kind: "reopen", items: [item], expectedAt: at }),
      successMessage: "Item reopened",
    });
  }

  return {
    markReviewed: (item) =>
      void acknowledgeItems([item], DEFAULT_DECISION)
        .then((result) => reportBulkResult([item], result))
        .catch(showErrorToast),
    reopenItem,
    openItemSheet,
    openBulkSheet,
    sheetProps,
  };
}

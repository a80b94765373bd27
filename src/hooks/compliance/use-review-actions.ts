import { pick } from "es-toolkit";

import { useToast } from "@/components/ui/toast";
import {
  useChangeAcknowledgements,
  type SaveResult,
} from "@/hooks/compliance/use-change-acknowledgements";
import {
  useDecisionSheet,
  type DecisionTarget,
  type SheetState,
} from "@/hooks/decisions/use-decision-sheet";
import { useRunAction } from "@/hooks/use-run-action";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";
import type { Acknowledgement, ItemSummary, Resolution } from "@/lib/api/types";
import { describeDecision, formatAcknowledgedMessage } from "@/lib/compliance/labels";
import type { ReviewEntry } from "@/lib/compliance/review-filter";
import type { Decision } from "@/lib/decisions/decision-form";
import { formatCount } from "@/lib/format/counts";

const DEFAULT_DECISION: Decision = { resolution: "reviewed", note: "" };

export interface AcknowledgementTarget extends DecisionTarget {
  /** Undefined for a selection. */
  itemId?: string;
}

export interface ReviewActions {
  markReviewed: (item: ItemSummary) => void;
  reopenItem: (item: ItemSummary, acknowledgement: Acknowledgement) => void;
  /** Opens the sheet to acknowledge an open item, or to edit its acknowledgement. */
  openItemSheet: (entry: ReviewEntry) => void;
  openBulkSheet: (items: ItemSummary[], onSaved: () => void) => void;
  /** Render an `AcknowledgementSheet` with these while they are not null. */
  sheetProps: (AcknowledgementTarget & SheetState) | null;
}

export function useReviewActions(): ReviewActions {
  const runAction = useRunAction();
  const saveChanges = useSaveChanges();
  const { showToast, showUndoToast, showErrorToast } = useToast();
  const { mutateAsync: sendChange } = useChangeAcknowledgements();
  const { openSheet, sheetProps } = useDecisionSheet<Resolution, AcknowledgementTarget>();

  function acknowledgeItems(
    items: ItemSummary[],
    decision: Decision,
    earlierResult?: SaveResult | null,
  ): Promise<SaveResult | null> {
    return sendChange({ kind: "acknowledge", items, decision, replacesAt: earlierResult?.at });
  }

  function reportResult(items: ItemSummary[], result: SaveResult | null): void {
    const message = formatAcknowledgedMessage(result?.acknowledgedCount ?? 0, items.length);
    if (!result?.acknowledgedCount) return showToast(message);
    showUndoToast(
      message,
      () => void sendChange({ kind: "undo", items, at: result.at }).catch(showErrorToast),
    );
  }

  function openItemSheet({ item, acknowledgement }: ReviewEntry): void {
    const previous = acknowledgement && pick(acknowledgement, ["resolution", "note"]);
    let result: SaveResult | null = null;
    const saveDecision = createRetrySafeSave<Decision, Decision>(async (decision, earlier) => {
      await saveChanges<{ decision: Decision | null }, unknown>({
        original: { decision: earlier ?? previous },
        edited: { decision },
        sendChanges: async ({ expected }) => {
          result = await sendChange({
            kind: "set",
            items: [item],
            decision,
            expected: expected.decision ?? null,
          });
        },
        describeValues: (values) => [describeDecision(values.decision ?? null)],
      });
      return decision;
    });
    openSheet({
      itemId: item.id,
      draftKey: `${item.id} ${acknowledgement?.at}`,
      title: previous ? "Edit acknowledgement" : "Acknowledge",
      subject: item.title,
      initialDecision: previous ?? DEFAULT_DECISION,
      onSubmit: async (decision) => {
        await saveDecision(decision);
        if (previous) showToast("Acknowledgement updated");
        else reportResult([item], result);
      },
    });
  }

  function openBulkSheet(items: ItemSummary[], onSaved: () => void): void {
    const saveDecision = createRetrySafeSave<Decision, SaveResult | null>((decision, earlier) =>
      acknowledgeItems(items, decision, earlier),
    );
    openSheet({
      draftKey: "selection",
      title: "Acknowledge",
      subject: `${formatCount(items.length, "item")} selected`,
      initialDecision: DEFAULT_DECISION,
      onSubmit: async (decision) => {
        reportResult(items, await saveDecision(decision));
        onSaved();
      },
    });
  }

  function reopenItem(item: ItemSummary, { at, taskCount }: Acknowledgement): void {
    void runAction({
      confirmation: {
        title: "Reopen this item?",
        message: `It becomes open for everyone in your organisation${taskCount > 0 ? ", and so do the tasks that closed it" : ""}. Its history is kept.`,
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
        .then((result) => reportResult([item], result))
        .catch(showErrorToast),
    reopenItem,
    openItemSheet,
    openBulkSheet,
    sheetProps,
  };
}

import type { ReactElement } from "react";

import { DecisionDetails } from "@/components/decisions/decision-details";
import { Text } from "@/components/ui/text";
import type { Acknowledgement } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface AcknowledgementDetailsProps {
  acknowledgement: Acknowledgement;
  noteLineCount?: number;
}

/** The decision, with a link to the task list when it is stored on tasks. */
export function AcknowledgementDetails({
  acknowledgement,
  noteLineCount,
}: AcknowledgementDetailsProps): ReactElement {
  const { taskCount, canReopen } = acknowledgement;
  return (
    <>
      <DecisionDetails record={acknowledgement} noteLineCount={noteLineCount} />
      {(taskCount > 0 || !canReopen) && (
        <Text variant="caption" color="secondaryText">
          {canReopen
            ? `Closed with ${formatCount(taskCount, "task")} on your to-do list.`
            : "All its tasks are resolved. Reopen one of them to reopen this item."}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from "react";

import { DecisionHistory } from "@/components/decisions/decision-history";
import { DecisionSheet } from "@/components/decisions/decision-sheet";
import { RESOLUTIONS } from "@/constants/resolutions";
import { useItemHistory } from "@/hooks/compliance/use-compliance";
import type { AcknowledgementTarget } from "@/hooks/compliance/use-review-actions";
import type { SheetState } from "@/hooks/decisions/use-decision-sheet";
import { describeTaskEffect, formatEventSubject } from "@/lib/compliance/labels";

/** Acknowledges one item, with its history, or several. */
export function AcknowledgementSheet({
  itemId,
  ...sheetProps
}: AcknowledgementTarget & SheetState): ReactElement {
  const query = useItemHistory(itemId);
  const events = query.data?.events.map((event) => ({
    ...event,
    subject: formatEventSubject(event),
  }));
  const taskEffect =
    itemId === undefined
      ? "For an item about one CVE, anything but Reviewed also resolves its tasks."
      : describeTaskEffect(query.data?.linkedTaskCount ?? 0);
  return (
    <DecisionSheet
      {...sheetProps}
      resolutions={RESOLUTIONS}
      footnote={`Recorded with your email address and the time, for every framework that matches. ${taskEffect}`.trim()}
      history={itemId !== undefined && <DecisionHistory events={events} query={query} />}
    />
  );
}

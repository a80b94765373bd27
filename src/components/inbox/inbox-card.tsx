import type { ReactElement } from "react";

import { InboxCardFooter } from "@/components/inbox/inbox-card-footer";
import { ItemCard } from "@/components/items/item-card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useChangeInbox } from "@/hooks/alerts/use-change-inbox";
import { getLeadAlert } from "@/lib/alerts/inbox-labels";
import type { InboxEntry } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { useServices } from "@/services/services";

/** A story's worst alerted item, with why it alerted and how the user was told. */
export function InboxCard({ entry }: { entry: InboxEntry }): ReactElement {
  const { dialogs } = useServices();
  const changeInbox = useChangeInbox();
  const target = { storyId: entry.storyId, alertId: entry.id };

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${entry.alertCount === 1 ? "this alert" : formatCount(entry.alertCount, "alert")}?`,
      message: "The story comes back to your inbox if there is more news about it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) changeInbox({ type: "delete", ...target });
  }

  return (
    <SwipeRow
      actions={[
        {
          label: entry.read ? "Mark unread" : "Mark read",
          icon: entry.read ? "mail" : "mailOpen",
          onPress: () => changeInbox({ type: entry.read ? "unread" : "read", ...target }),
        },
        { label: "Delete", icon: "delete", isDestructive: true, onPress: () => void deleteEntry() },
      ]}
    >
      {(childProps) => (
        <ItemCard
          item={getLeadAlert(entry).item}
          isUnread={!entry.read}
          // The key collapses the footer when the list recycles this card for another story.
          footer={<InboxCardFooter key={entry.storyId} entry={entry} />}
          {...childProps}
        />
      )}
    </SwipeRow>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { InboxCardFooter } from "@/components/inbox/inbox-card-footer";
import { ItemCard } from "@/components/items/item-card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useChangeInbox } from "@/hooks/alerts/use-change-inbox";
import { useNow } from "@/hooks/use-now";
import { formatUpdateCount, getLeadAlert } from "@/lib/alerts/inbox-labels";
import { formatEntryTime } from "@/lib/alerts/inbox-rows";
import type { InboxEntry } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatSourceLabel } from "@/lib/items/item-labels";
import { useServices } from "@/services/services";

function EntryByline({ entry }: { entry: InboxEntry }): ReactElement {
  const now = useNow();
  return (
    <View style={styles.byline}>
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.origin}>
        {formatUpdateCount(entry) ?? formatSourceLabel(entry.item)}
      </Text>
      <Text variant="caption" color="secondaryText" isTabular>
        · {formatEntryTime(entry.createdAt, now)}
      </Text>
    </View>
  );
}

/** A story's most severe alerted item, with the match reason and the delivery status. */
export function InboxCard({ entry }: { entry: InboxEntry }): ReactElement {
  const { dialogs } = useServices();
  const changeInbox = useChangeInbox();
  const target = { storyId: entry.storyId, alertId: entry.id, seenAt: entry.createdAt };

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
          isAuthorshipShown
          byline={<EntryByline entry={entry} />}
          // The key collapses the footer when the list recycles this card for another story.
          footer={<InboxCardFooter key={entry.storyId} entry={entry} />}
          {...childProps}
        />
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: "row", gap: 4 },
  origin: { flexShrink: 1 },
});

import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { InboxList } from "@/components/inbox/inbox-list";
import { HeaderActions } from "@/components/navigation/header-actions";
import { useAlerts, type AlertFilter } from "@/hooks/alerts/use-alerts";
import { useChangeInbox } from "@/hooks/alerts/use-change-inbox";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { flattenPages } from "@/lib/api/pagination";

export default function InboxScreen(): ReactElement {
  const [filter, setFilter] = useState<AlertFilter>("all");
  const query = useAlerts(filter);
  const newestAlert = flattenPages(query.data)?.[0];
  const { data: unreadCount = 0 } = useUnreadCount();
  const changeInbox = useChangeInbox();

  return (
    <>
      <Stack.Screen options={{ title: "Inbox" }} />
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: "checkAll",
            label: "Mark all read",
            isDisabled: unreadCount === 0 || newestAlert === undefined,
            onPress: () => newestAlert && changeInbox({ type: "readAll", newestAlert }),
          },
        ]}
      />
      <InboxList query={query} filter={filter} onFilterChange={setFilter} />
    </>
  );
}

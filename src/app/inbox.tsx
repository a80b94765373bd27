import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { InboxList } from "@/components/inbox/inbox-list";
import { HeaderActions } from "@/components/navigation/header-actions";
import { useChangeReadState } from "@/hooks/alerts/use-change-read-state";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";

export default function InboxScreen(): ReactElement {
  const { data: unreadCount = 0 } = useUnreadCount();
  const changeReadState = useChangeReadState();

  return (
    <>
      <Stack.Screen options={{ title: "Inbox" }} />
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: "checkAll",
            label: "Mark all read",
            isDisabled: unreadCount === 0,
            onPress: () => changeReadState({ scope: "all", read: true }),
          },
        ]}
      />
      <InboxList />
    </>
  );
}

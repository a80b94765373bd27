import type { ReactElement } from "react";

import { SessionEffects } from "@/components/session-effects";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { useServices } from "@/services/services";

export default function TabsLayout(): ReactElement {
  const { Tabs } = useServices().chrome;
  const { data: unreadCount } = useUnreadCount();
  return (
    <>
      <SessionEffects />
      <Tabs
        tabs={[
          { name: "feed", label: "Feed", icon: "feed" },
          { name: "products", label: "Products", icon: "product" },
          { name: "alerts", label: "Alerts", icon: "alerts", badgeCount: unreadCount },
          { name: "compliance", label: "Compliance", icon: "compliance" },
          { name: "search", label: "Search", icon: "search", role: "search" },
        ]}
      />
    </>
  );
}

import type { ReactElement } from "react";

import { useServices } from "@/services/services";

export default function TabsLayout(): ReactElement {
  const { Tabs } = useServices().chrome;
  return (
    <Tabs
      tabs={[
        { name: "feed", label: "Feed", icon: "feed" },
        { name: "alerts", label: "Alerts", icon: "alerts" },
        { name: "compliance", label: "Compliance", icon: "compliance" },
        { name: "settings", label: "Settings", icon: "settings" },
        { name: "search", label: "Search", icon: "search", role: "search" },
      ]}
    />
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { DigestRow } from "@/components/digest/digest-row";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAlerts } from "@/hooks/alerts/use-alerts";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { getLeadAlert } from "@/lib/alerts/inbox-labels";
import { formatBadgeCount } from "@/lib/format/counts";

function useInboxSubtitle(unreadCount: number): string {
  const { data: alertPages, error, isFetchedAfterMount } = useAlerts();
  const newestEntry = alertPages?.pages[0]?.items[0];
  if (newestEntry) return getLeadAlert(newestEntry).item.title;
  if (error) return "Couldn't check for alerts";
  // An empty list may be older than the unread count, or restored from an earlier launch.
  return unreadCount > 0 || !isFetchedAfterMount ? "Checking for alerts…" : "No alerts yet";
}

function InboxRow(): ReactElement {
  const { data: unreadCount = 0 } = useUnreadCount();
  const subtitle = useInboxSubtitle(unreadCount);
  const unreadLabel = unreadCount > 0 ? `${formatBadgeCount(unreadCount)} new` : undefined;
  return (
    <ListRow
      title="Inbox"
      subtitle={subtitle}
      subtitleLineCount={1}
      icon="inbox"
      trailing={unreadLabel && <Badge label={unreadLabel} tone="accent" isSolid />}
      accessibilityLabel={["Inbox", unreadLabel, subtitle].filter(Boolean).join(", ")}
      onPress={() => router.push("/inbox")}
    />
  );
}

/** Links to the two destinations of alerts that have a screen. */
export function DeliverySection(): ReactElement {
  return (
    <ListSection>
      <InboxRow />
      <DigestRow />
    </ListSection>
  );
}

import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { InboxCard } from "@/components/inbox/inbox-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { PermissionBanner } from "@/components/notifications/permission-banner";
import { QuietHoursRow } from "@/components/quiet-hours/quiet-hours-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { AlertFilter, InboxPages } from "@/hooks/alerts/use-alerts";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { useNow } from "@/hooks/use-now";
import { buildInboxRows, type InboxRow } from "@/lib/alerts/inbox-rows";
import { flattenPages } from "@/lib/api/pagination";
import { formatBadgeCount } from "@/lib/format/counts";

function renderRow(row: InboxRow): ReactElement {
  if (row.type === "entry") return <InboxCard entry={row.entry} />;
  return (
    <View style={styles.day}>
      <SectionHeading title={row.label} />
    </View>
  );
}

interface InboxListProps {
  query: UseInfiniteQueryResult<InboxPages>;
  filter: AlertFilter;
  onFilterChange: (filter: AlertFilter) => void;
}

export function InboxList({ query, filter, onFilterChange }: InboxListProps): ReactElement {
  const now = useNow();
  const { data: unreadCount = 0 } = useUnreadCount();
  const entries = flattenPages(query.data);
  const unreadLabel = unreadCount > 0 ? `Unread (${formatBadgeCount(unreadCount)})` : "Unread";

  const emptyState =
    filter === "unread" ? (
      <EmptyState
        icon="checkCircle"
        title="You're all caught up"
        message="You have read every alert."
        action={{ label: "Show all alerts", onPress: () => onFilterChange("all") }}
      />
    ) : (
      <EmptyState
        icon="inbox"
        title="No alerts yet"
        message="When a new item matches one of your rules, it lands here with the reason."
        action={{ label: "Review your rules", onPress: () => router.dismissTo("/alerts") }}
      />
    );

  return (
    <QueryList
      query={query}
      items={entries && buildInboxRows(entries, now)}
      renderItem={renderRow}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.type}
      skeleton={<ItemCardSkeleton />}
      emptyState={emptyState}
      footer={
        entries &&
        !query.hasNextPage && (
          <ListSection>
            <QuietHoursRow />
          </ListSection>
        )
      }
      header={
        <>
          <SegmentedControl<AlertFilter>
            label="Alerts to show"
            options={[
              { value: "all", label: "All" },
              { value: "unread", label: unreadLabel },
            ]}
            value={filter}
            onChange={onFilterChange}
          />
          <PermissionBanner />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: 8 } });

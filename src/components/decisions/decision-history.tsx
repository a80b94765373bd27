import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { TimelineRow } from "@/components/ui/timeline-row";
import { TitledCard } from "@/components/ui/titled-card";
import { useCollapsedList } from "@/components/ui/use-collapsed-list";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import type { DecisionEvent } from "@/lib/api/types";
import { describeDecisionEvent } from "@/lib/decisions/decision-events";

/** `subject` identifies the task, in a history that covers several. */
type HistoryEvent = DecisionEvent & { subject?: string };

interface DecisionHistoryProps {
  /** Newest first. Undefined until `query` has loaded. */
  events: HistoryEvent[] | undefined;
  query: { error: unknown; refetch: () => Promise<unknown> };
}

const COLLAPSED_EVENT_COUNT = 5;

function EventList({ events }: { events: HistoryEvent[] }): ReactElement {
  const { visibleItems, disclosure } = useCollapsedList(
    events,
    COLLAPSED_EVENT_COUNT,
    `Show all ${events.length} changes`,
  );
  return (
    <View style={styles.events}>
      {visibleItems.map((event, index) => (
        <TimelineRow
          key={event.id}
          {...describeDecisionEvent(event, event.subject)}
          note={event.note}
          isConnected={index < visibleItems.length - 1}
        />
      ))}
      {disclosure}
    </View>
  );
}

/** Who changed a task or an acknowledgement, and when. */
export function DecisionHistory({ events, query }: DecisionHistoryProps): ReactElement | null {
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (events) return <EventList events={events} />;
    if (query.error && !isOnline) {
      return (
        <Banner tone="neutral" icon="history" message="The history appears when you reconnect." />
      );
    }
    if (query.error) {
      return (
        <Banner
          tone="neutral"
          icon="history"
          title="The history didn't load"
          message={getErrorMessage(query.error)}
          action={{ label: "Try again", onPress: () => void query.refetch() }}
        />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton width="70%" height={30} radius={9} />
        <Skeleton width="55%" height={30} radius={9} />
      </SkeletonGroup>
    );
  }

  return events?.length === 0 ? null : <TitledCard title="History">{renderContent()}</TitledCard>;
}

const styles = StyleSheet.create({ events: { marginVertical: -8 } });

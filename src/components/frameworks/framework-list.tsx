import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FrameworkCard } from "@/components/frameworks/framework-card";
import { FrameworkCardSkeleton } from "@/components/frameworks/framework-card-skeleton";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeading } from "@/components/ui/section-heading";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useTogglePin } from "@/hooks/frameworks/use-toggle-pin";
import { useFeatureGate, useOpenPaywall } from "@/hooks/session/use-feature-gate";
import { sortPinnedFirst } from "@/lib/compliance/pins";

/** The Compliance tab for Pro, and for Enterprise until there is an organisation. */
export function FrameworkList(): ReactElement {
  const query = useFrameworks();
  const togglePin = useTogglePin();
  const openPaywall = useOpenPaywall();
  const { isLocked: isDashboardLocked } = useFeatureGate("compliance_dashboard");
  const pinnedCount = query.data?.filter(({ isPinned }) => isPinned).length;
  return (
    <ListScreen
      query={query}
      items={query.data && sortPinnedFirst(query.data)}
      getItemKey={({ id }) => id}
      renderItem={(framework) => (
        <FrameworkCard framework={framework} onTogglePin={() => togglePin(framework)} />
      )}
      skeleton={<FrameworkCardSkeleton />}
      emptyState={<EmptyState icon="compliance" title="No frameworks yet" />}
      header={
        <>
          {!isDashboardLocked && (
            <ListSection>
              <ListRow
                icon="organisation"
                title="Create your organisation"
                subtitle="It turns on the dashboard, where your team acknowledges items."
                onPress={() => router.push("/organisation")}
              />
            </ListSection>
          )}
          {query.data && (
            <View style={styles.heading}>
              <SectionHeading
                title="Frameworks"
                accessory={pinnedCount ? `${pinnedCount} pinned` : "Pin yours to the top"}
              />
            </View>
          )}
        </>
      }
      footer={
        query.data && (
          <>
            {isDashboardLocked && (
              <ListSection title="For teams" badge="Enterprise">
                <ListRow
                  icon="chart"
                  iconTone="neutral"
                  title="Compliance dashboard"
                  subtitle="Acknowledge items together and export the evidence."
                  isLocked
                  onPress={() => openPaywall("compliance_dashboard")}
                />
              </ListSection>
            )}
            <RelevanceNotice />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 6 } });

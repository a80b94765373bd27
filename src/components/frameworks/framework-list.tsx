import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LoadingScreen } from "@/components/compliance/loading-screen";
import { FrameworkCard } from "@/components/frameworks/framework-card";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { ScopeRow } from "@/components/frameworks/scope-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SectionHeading } from "@/components/ui/section-heading";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useTogglePin } from "@/hooks/frameworks/use-toggle-pin";
import { useFeatureGate, openPaywall } from "@/hooks/session/use-feature-gate";
import { sortPinnedFirst } from "@/lib/compliance/pins";

/** The Compliance tab for Pro, and for Enterprise until there is an organisation. */
export function FrameworkList(): ReactElement {
  const query = useFrameworks();
  const togglePin = useTogglePin();
  const { isLocked: isDashboardLocked } = useFeatureGate("compliance_dashboard");
  if (!query.data) return <LoadingScreen query={query} />;

  const pinnedCount = query.data.filter(({ isPinned }) => isPinned).length;
  return (
    <ScrollPage hasServerData onRefresh={query.refetch}>
      <ListSection>
        {!isDashboardLocked && (
          <ListRow
            icon="organisation"
            title="Create your organisation"
            subtitle="It turns on the dashboard, where your team acknowledges items."
            onPress={() => router.push("/organisation")}
          />
        )}
        <ScopeRow />
      </ListSection>
      <View style={styles.frameworks}>
        <SectionHeading
          title="Frameworks"
          accessory={pinnedCount > 0 ? `${pinnedCount} pinned` : "Pin yours to the top"}
        />
        {sortPinnedFirst(query.data).map((framework) => (
          <FrameworkCard
            key={framework.id}
            framework={framework}
            onTogglePin={() => togglePin(framework)}
          />
        ))}
      </View>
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
    </ScrollPage>
  );
}

const styles = StyleSheet.create((theme) => ({ frameworks: { gap: theme.spacing.cardGap } }));

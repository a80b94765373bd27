import { partition } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DashboardFrameworkCard } from "@/components/compliance/dashboard-framework-card";
import { DashboardSummary } from "@/components/compliance/dashboard-summary";
import { EvidenceSheet } from "@/components/compliance/evidence-sheet";
import { FrameworkCardSkeleton } from "@/components/frameworks/framework-card-skeleton";
import { PeriodControl } from "@/components/frameworks/period-control";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { ScopeRow } from "@/components/frameworks/scope-row";
import { HeaderActions } from "@/components/navigation/header-actions";
import { Card } from "@/components/ui/card";
import { ListSection } from "@/components/ui/list-section";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useDashboard } from "@/hooks/compliance/use-compliance";
import type { Schemas } from "@/lib/api/types";
import type { PeriodDays } from "@/lib/compliance/periods";

/** The Compliance tab for the members of an Enterprise organisation. */
export function Dashboard(): ReactElement {
  const [days, setDays] = useState<PeriodDays>(30);
  const query = useDashboard(days);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const dashboard = query.data;

  function renderFrameworks(
    title: string,
    hint: string,
    frameworks: Schemas["ComplianceFramework"][],
  ): ReactElement | null {
    if (frameworks.length === 0) return null;
    return (
      <View style={styles.frameworks}>
        <SectionHeading title={title} accessory={hint} />
        {frameworks.map((framework) => (
          <DashboardFrameworkCard key={framework.id} framework={framework} days={days} />
        ))}
      </View>
    );
  }

  function renderContent(): ReactElement {
    if (dashboard) {
      const [pinned, unpinned] = partition(dashboard.frameworks, ({ isPinned }) => isPinned);
      return (
        <>
          <DashboardSummary
            dashboard={dashboard}
            onOpenItems={(status) => router.push({ pathname: "/review", params: { status, days } })}
          />
          <ListSection>
            <ScopeRow />
          </ListSection>
          {renderFrameworks("Pinned", "Shared with your team", pinned)}
          {pinned.length > 0
            ? renderFrameworks("Not in the totals", "Swipe to pin", unpinned)
            : renderFrameworks("Frameworks", "Swipe to pin yours", unpinned)}
          <RelevanceNotice />
        </>
      );
    }
    return (
      <QueryPlaceholder query={query}>
        <SkeletonGroup>
          <Card style={styles.summarySkeleton}>
            <Skeleton width={92} height={92} radius={46} />
            <Skeleton width="40%" height={26} />
          </Card>
          <FrameworkCardSkeleton />
          <FrameworkCardSkeleton />
          <FrameworkCardSkeleton />
        </SkeletonGroup>
      </QueryPlaceholder>
    );
  }

  return (
    <>
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: "share",
            label: "Export evidence",
            isDisabled: !dashboard,
            onPress: () => setIsExportOpen(true),
          },
        ]}
      />
      <ScrollPage
        hasServerData={dashboard !== undefined}
        onRefresh={query.refetch}
        contentStyle={styles.content}
      >
        <PeriodControl days={days} onChange={setDays} />
        {renderContent()}
      </ScrollPage>
      {dashboard && (
        <EvidenceSheet
          dashboard={dashboard}
          isOpen={isExportOpen}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.cardGap },
  summarySkeleton: { flexDirection: "row", alignItems: "center", gap: 16 },
  frameworks: { gap: theme.spacing.cardGap, marginVertical: 6 },
}));

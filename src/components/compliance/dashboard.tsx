import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DashboardFrameworkCard } from "@/components/compliance/dashboard-framework-card";
import { DashboardSummary } from "@/components/compliance/dashboard-summary";
import { FrameworkCardSkeleton } from "@/components/frameworks/framework-card-skeleton";
import { PeriodControl } from "@/components/frameworks/period-control";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { HeaderActions } from "@/components/navigation/header-actions";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton } from "@/components/ui/skeleton";
import { useDashboard } from "@/hooks/compliance/use-compliance";
import { useExportEvidence } from "@/hooks/compliance/use-export-evidence";
import type { PeriodDays } from "@/lib/compliance/periods";
import { sortPinnedFirst } from "@/lib/compliance/pins";

/** The Compliance tab for the members of an Enterprise organisation. */
export function Dashboard(): ReactElement {
  const [days, setDays] = useState<PeriodDays>(30);
  const query = useDashboard(days);
  const exportEvidence = useExportEvidence();
  const dashboard = query.data;
  return (
    <>
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: "share",
            label: "Export evidence",
            isDisabled: !dashboard?.totals.total || exportEvidence.isPending,
            onPress: () => exportEvidence.mutate({ days, status: "all" }),
          },
        ]}
      />
      <ListScreen
        query={query}
        items={dashboard && sortPinnedFirst(dashboard.frameworks)}
        extraData={days}
        getItemKey={({ id }) => id}
        renderItem={(framework) => <DashboardFrameworkCard framework={framework} days={days} />}
        skeleton={<FrameworkCardSkeleton />}
        emptyState={<EmptyState icon="compliance" title="No frameworks yet" />}
        header={
          <>
            <PeriodControl days={days} onChange={setDays} />
            {query.isPending && (
              <Card style={styles.summarySkeleton}>
                <Skeleton width={92} height={92} radius={46} />
                <Skeleton width="40%" height={26} />
              </Card>
            )}
            {dashboard && (
              <>
                <DashboardSummary
                  dashboard={dashboard}
                  onOpenItems={(status) =>
                    router.push({ pathname: "/review", params: { status, days } })
                  }
                />
                <View style={styles.heading}>
                  <SectionHeading title="Frameworks" accessory="Swipe to pin" />
                </View>
              </>
            )}
          </>
        }
        footer={dashboard && <RelevanceNotice />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summarySkeleton: { flexDirection: "row", alignItems: "center", gap: 16 },
  heading: { marginTop: 6 },
});

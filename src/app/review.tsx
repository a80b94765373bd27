import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LoadingScreen } from "@/components/compliance/loading-screen";
import { ReviewList } from "@/components/compliance/review-list";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useHasDashboard } from "@/hooks/compliance/use-compliance";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { parseReviewFilter } from "@/lib/compliance/review-filter";

export default function ReviewScreen(): ReactElement {
  const params = useLocalSearchParams<{ framework?: string; status?: string; days?: string }>();
  const meQuery = useMe();
  const hasDashboard = useHasDashboard();
  const { isLocked, guardAction } = useFeatureGate("compliance_dashboard");

  if (hasDashboard) return <ReviewList initialFilter={parseReviewFilter(params)} />;
  return (
    <>
      <Stack.Screen options={{ title: "Review" }} />
      {meQuery.data ? (
        <ScrollPage>
          <EmptyState
            icon={isLocked ? "lock" : "organisation"}
            title="Review items as a team"
            message="Members of an Enterprise organisation acknowledge items and export the evidence."
            action={{
              label: isLocked ? "See Enterprise" : "Create your organisation",
              onPress: guardAction(() => router.push("/organisation")),
            }}
          />
        </ScrollPage>
      ) : (
        <LoadingScreen query={meQuery} />
      )}
    </>
  );
}

import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LoadingScreen } from "@/components/compliance/loading-screen";
import { FrameworkItems } from "@/components/frameworks/framework-items";
import { FrameworkOverview } from "@/components/frameworks/framework-overview";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useFeatureGate, openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

export default function FrameworkScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meQuery = useMe();
  const query = useFrameworks();
  const { isLocked } = useFeatureGate("frameworks");
  const framework = query.data?.find((candidate) => candidate.id === id);

  function renderContent(): ReactElement {
    if (!meQuery.data) return <LoadingScreen query={meQuery} />;
    if (!query.data) return <LoadingScreen query={query} />;
    if (!framework) {
      return (
        <ScrollPage>
          <EmptyState
            icon="compliance"
            tone="neutral"
            title="Framework not found"
            message="Sevline doesn't track this framework, or the link is incomplete."
            action={{ label: "See all frameworks", onPress: () => router.dismissTo("/compliance") }}
          />
        </ScrollPage>
      );
    }
    if (!isLocked) return <FrameworkItems framework={framework} onRefresh={query.refetch} />;
    return (
      <ScrollPage>
        <FrameworkOverview framework={framework} />
        <EmptyState
          icon="lock"
          title="Its items come with Pro"
          message={`See every item that touches ${framework.shortName}, and why it does.`}
          action={{ label: "Unlock with Pro", onPress: () => openPaywall("frameworks") }}
        />
      </ScrollPage>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: framework?.shortName ?? "Framework" }} />
      {renderContent()}
    </>
  );
}

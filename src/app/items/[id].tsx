import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CveCardSkeleton } from "@/components/cves/cve-card-skeleton";
import { ItemOverview } from "@/components/items/item-overview";
import { ItemSections } from "@/components/items/item-sections";
import { LinkHeaderActions } from "@/components/items/link-header-actions";
import { OverviewSkeleton } from "@/components/items/overview-skeleton";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { useReadItemAlerts } from "@/hooks/alerts/use-change-inbox";
import { useCachedItemSummary, useItem } from "@/hooks/items/use-item";
import { useMarkItemRead } from "@/hooks/stories/use-read-state";
import { getErrorMessage, isUnknownIdError } from "@/lib/api/errors";

export default function ItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: detail, error, refetch } = useItem(id);
  const cachedSummary = useCachedItemSummary(id);
  const isMissing = isUnknownIdError(error);
  const summary = isMissing ? undefined : (detail ?? cachedSummary);
  useReadItemAlerts(summary);
  useMarkItemRead(summary);

  function renderPlaceholder(): ReactElement {
    if (isMissing) {
      return (
        <EmptyState
          icon="document"
          tone="neutral"
          title="This item isn't available"
          message="The link may be incomplete. Try searching for its title or CVE id."
          action={{ label: "Go to the feed", onPress: () => router.dismissTo("/feed") }}
        />
      );
    }
    return (
      <QueryPlaceholder query={{ error, refetch }}>
        <OverviewSkeleton />
      </QueryPlaceholder>
    );
  }

  function renderSections(): ReactElement | null {
    if (detail) return <ItemSections item={detail} />;
    if (error) {
      return (
        <Banner
          tone="high"
          title="The rest didn't load"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      );
    }
    if (!summary?.cveIds.length) return null;
    return (
      <SkeletonGroup>
        <CveCardSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <>
      {/* A drag across the EPSS chart scrubs it; only a swipe from the edge goes back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {summary && (
        <LinkHeaderActions
          title={summary.title}
          originalUrl={summary.url}
          shareTarget={{ collection: "items", id: summary.id }}
          bookmark={{ kind: "item", item: summary }}
        />
      )}
      <ScrollPage hasServerData={detail !== undefined} onRefresh={refetch}>
        {summary && <ItemOverview item={summary} severityBasis={detail?.severityBasis} />}
        {summary ? renderSections() : renderPlaceholder()}
      </ScrollPage>
    </>
  );
}

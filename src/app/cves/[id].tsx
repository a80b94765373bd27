import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CveDetails } from "@/components/cves/cve-details";
import { LinkHeaderActions } from "@/components/items/link-header-actions";
import { OverviewSkeleton } from "@/components/items/overview-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useCve } from "@/hooks/cves/use-cve";
import { useHasHeaderId } from "@/hooks/cves/use-has-header-id";
import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { isUnknownIdError } from "@/lib/api/errors";

export default function CveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: cve, error, refetch } = useCve(id);
  const hasHeaderId = useHasHeaderId();
  // A stored item contains the records of only its most severe CVEs.
  const isNamedByStoredItem = useOfflineItems().some((item) => item.cveIds.includes(id));

  function renderPlaceholder(): ReactElement {
    if (isUnknownIdError(error)) {
      return (
        <EmptyState
          icon="vulnerability"
          tone="neutral"
          title="No record of this CVE"
          message="Sevline has nothing for this id, and no item names it. It may be mistyped, or reserved and not yet published."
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

  return (
    <>
      {/* A drag across the EPSS chart scrubs it; only a swipe from the edge goes back. */}
      <Stack.Screen
        options={{
          title: hasHeaderId || !cve ? (cve?.id ?? id) : "",
          fullScreenGestureEnabled: false,
        }}
      />
      {cve && (
        <LinkHeaderActions
          title={cve.id}
          shareTarget={{ collection: "cves", id: cve.id }}
          bookmark={{ kind: "cve", cve }}
        />
      )}
      {cve || isNamedByStoredItem ? (
        <CveDetails cveId={cve?.id ?? id} cve={cve} placeholder={renderPlaceholder()} />
      ) : (
        <ScrollPage hasServerData={false} onRefresh={refetch}>
          {renderPlaceholder()}
        </ScrollPage>
      )}
    </>
  );
}

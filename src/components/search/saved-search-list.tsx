import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SavedSearchCard } from "@/components/search/saved-search-card";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton } from "@/components/ui/skeleton";
import { useSavedSearches } from "@/hooks/search/use-saved-searches";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

function returnToSearch(): void {
  router.dismissTo("/search");
}

function ListHeader({ savedCount }: { savedCount: number }): ReactElement | null {
  const { isLocked } = useFeatureGate("saved_searches");
  const maxCount = useMe().data?.limits.maxSavedSearches;

  if (isLocked) {
    return (
      <Banner
        icon="lock"
        title="Read-only on Free"
        message="You can run and delete these. Saving and renaming need Pro."
        action={{ label: "See Pro", onPress: () => openPaywall("saved_searches") }}
      />
    );
  }
  if (maxCount === undefined) return null;
  return (
    <>
      <SectionHeading title="Your searches" accessory={`${savedCount}/${maxCount} used`} />
      {savedCount >= maxCount && (
        <Banner tone="neutral" message="You've reached the limit. Delete one to save another." />
      )}
    </>
  );
}

function NoSavedSearches(): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("saved_searches");
  return (
    <EmptyState
      icon={isLocked ? "lock" : "bookmark"}
      title="No saved searches"
      message="Save a search to run it again in one tap and see how many new items match."
      action={{
        label: isLocked ? "Save searches with Pro" : "Start a search",
        onPress: guardAction(returnToSearch),
      }}
    />
  );
}

export function SavedSearchList(): ReactElement {
  const savedSearches = useSavedSearches();
  const savedCount = savedSearches.data?.length ?? 0;
  return (
    <QueryList
      query={savedSearches}
      items={savedSearches.data}
      getItemKey={(savedSearch) => savedSearch.id}
      renderItem={(savedSearch) => (
        // The key stops a recycled row from keeping another search's swipe position and mutations.
        <SavedSearchCard key={savedSearch.id} savedSearch={savedSearch} onRun={returnToSearch} />
      )}
      header={
        <View style={styles.header}>
          {savedCount > 0 && <ListHeader savedCount={savedCount} />}
        </View>
      }
      emptyState={<NoSavedSearches />}
      skeleton={
        <Card style={styles.skeleton}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="80%" height={12} />
          <Skeleton width="35%" height={12} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingTop: 12 }, skeleton: { gap: 10 } });

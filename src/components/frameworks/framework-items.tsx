import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FrameworkOverview } from "@/components/frameworks/framework-overview";
import { MatchReason } from "@/components/frameworks/match-reason";
import { MatchTypeFilter } from "@/components/frameworks/match-type-filter";
import { PeriodControl } from "@/components/frameworks/period-control";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { ScopeRow } from "@/components/frameworks/scope-row";
import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { HeaderActions } from "@/components/navigation/header-actions";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { useExportFrameworkItems, useFrameworkItems } from "@/hooks/frameworks/use-framework-items";
import { useProductScope } from "@/hooks/frameworks/use-product-scope";
import { useTogglePin } from "@/hooks/frameworks/use-toggle-pin";
import { flattenPages } from "@/lib/api/pagination";
import type { Framework, MatchType } from "@/lib/api/types";
import type { PeriodDays } from "@/lib/compliance/periods";

interface FrameworkItemsProps {
  framework: Framework;
  /** Reloads `framework`, whose counts describe the list. */
  onRefresh: () => Promise<unknown>;
}

export function FrameworkItems({ framework, onRefresh }: FrameworkItemsProps): ReactElement {
  const [days, setDays] = useState<PeriodDays>(30);
  const [matchType, setMatchType] = useState<MatchType | null>(null);
  const productScope = useProductScope();
  const filter = {
    framework: [framework.id],
    matchType: matchType ? [matchType] : [],
    days,
    productScope,
  };
  const query = useFrameworkItems(filter);
  const items = flattenPages(query.data);
  const togglePin = useTogglePin();
  const exportItems = useExportFrameworkItems(framework.id);

  function widenFilter(): void {
    setDays(90);
    setMatchType(null);
  }

  return (
    <>
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: framework.isPinned ? "unpin" : "pin",
            label: framework.isPinned ? "Unpin" : "Pin",
            onPress: () => togglePin(framework),
          },
          {
            kind: "icon",
            icon: "share",
            label: "Export CSV",
            isDisabled: !items?.length || exportItems.isPending,
            onPress: () => exportItems.mutate(filter),
          },
        ]}
      />
      <QueryList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
        items={items}
        getItemKey={({ id }) => id}
        renderItem={(item) => (
          <ItemCard
            item={item}
            footer={item.frameworkMatches.map((match) => (
              <MatchReason key={match.id} match={match} />
            ))}
          />
        )}
        skeleton={<ItemCardSkeleton />}
        emptyState={
          <EmptyState
            icon="compliance"
            title="No matching items"
            message={`Nothing matched ${framework.shortName} ${matchType ? "this way " : ""}in the last ${days} days.`}
            action={
              days === 30 || matchType
                ? { label: "Show all of 90 days", onPress: widenFilter }
                : undefined
            }
          />
        }
        header={
          <>
            <FrameworkOverview framework={framework} />
            <RelevanceNotice />
            <View style={styles.filters}>
              <SectionHeading title="Matching items" />
              <View style={styles.scope}>
                <ListSection>
                  <ScopeRow />
                </ListSection>
                <PeriodControl days={days} onChange={setDays} />
              </View>
              <MatchTypeFilter
                framework={framework}
                days={days}
                value={matchType}
                onChange={setMatchType}
              />
            </View>
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  filters: { gap: 2, marginTop: 12 },
  scope: { gap: theme.spacing.cardGap },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FollowListNotices } from "@/components/products/follow-list-notices";
import { FollowedProductRow } from "@/components/products/followed-product-row";
import { ProductsEmptyState } from "@/components/products/products-empty-state";
import { ListSkeleton } from "@/components/settings/list-skeleton";
import { TaskOverview } from "@/components/tasks/task-overview";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useConfirmUnfollow } from "@/hooks/products/use-follow-mutations";
import { useTaskSummary } from "@/hooks/tasks/use-tasks";
import type { FollowList } from "@/lib/api/types";
import { listFollowRows } from "@/lib/products/follow-rows";

function FollowListOverview({ list }: { list: FollowList }): ReactElement {
  const counter = [list.items.length, list.limit].map((count) => count.toLocaleString("en"));
  return (
    <>
      <TaskOverview />
      <View style={styles.heading}>
        <SectionHeading
          title="Following"
          badge={list.isShared ? "Shared" : undefined}
          accessory={counter.join("/")}
        />
      </View>
    </>
  );
}

export function FollowedProductList(): ReactElement {
  const query = useFollowList();
  const list = query.data;
  const { data: summary } = useTaskSummary();
  const isShared = list?.isShared ?? false;
  const confirmUnfollow = useConfirmUnfollow(isShared);
  const hasFollows = list !== undefined && list.items.length > 0;
  return (
    <QueryList
      isGrouped
      query={query}
      items={list && listFollowRows(list.items, summary)}
      renderItem={(row) => <FollowedProductRow {...row} onUnfollow={confirmUnfollow} />}
      getItemKey={({ follow }) => follow.id}
      header={
        list && (
          <>
            <FollowListNotices list={list} />
            {hasFollows && <FollowListOverview list={list} />}
          </>
        )
      }
      footer={
        hasFollows &&
        isShared && (
          <Text variant="caption" color="secondaryText" style={styles.footer}>
            Everyone in your organisation shares this list and its tasks.
          </Text>
        )
      }
      skeleton={
        <>
          <Skeleton height={80} radius={24} />
          <ListSkeleton rowCount={5} />
        </>
      }
      emptyState={<ProductsEmptyState isShared={isShared} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: 12 },
  footer: { paddingHorizontal: theme.spacing.gutter },
}));

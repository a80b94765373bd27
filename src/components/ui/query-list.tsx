import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Fragment, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ErrorState } from "@/components/ui/error-state";
import { ListContinuation } from "@/components/ui/list-continuation";
import { GroupedRow } from "@/components/ui/list-section";
import { RowKeyContext } from "@/components/ui/row-key";
import { useBottomPadding } from "@/components/ui/screen-insets";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { usePaging } from "@/components/ui/use-paging";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { useStaleDataBanner } from "@/components/ui/use-stale-data-banner";
import type { ListQuery } from "@/lib/api/list-query";

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "extraData" | "onScroll"
> {
  query: ListQuery;
  /** Undefined until the first load succeeds. Loaded items stay visible when a refresh fails. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  /** The first load's placeholder: one card, which is repeated, or a whole grouped list. */
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** Enables the stale-data banner. By default, a list with `items` has one. */
  hasServerData?: boolean;
  footer?: ReactNode;
  /** Joins the rows into one grouped list. By default each row is a card of its own. */
  isGrouped?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const SKELETON_ROW_COUNT = 6;

/**
 * FlashList anchors the first visible row by its key when rows arrive above it. With a constant key
 * for the first row, a list scrolled to the top shows new rows instead.
 */
const FIRST_ROW_KEY = "firstRow";

/** A virtualised page of cards with its loading, empty, error, paging and refresh states. */
export function QueryList<Item>({
  query,
  items,
  renderItem,
  getItemKey,
  skeleton,
  emptyState,
  header,
  footer,
  hasServerData,
  isGrouped = false,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { theme } = useUnistyles();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const staleDataBanner = useStaleDataBanner(query.storedRowCount ? query.error : null);
  const banner = (hasServerData ?? items !== undefined) ? staleDataBanner : null;
  const pagingProps = usePaging<Item>(query, items?.length ?? 0);
  // Every row renders again when a value that the row renderer reads changes, so it reads no `items`.
  const groupedRowCount = isGrouped ? (items?.length ?? 0) : 0;

  function renderPlaceholder(): ReactElement {
    if (query.isPending || (query.hasNextPage && !query.error)) {
      return (
        <SkeletonGroup>
          {Array.from({ length: isGrouped ? 1 : SKELETON_ROW_COUNT }, (_, index) => (
            <Fragment key={index}>{skeleton}</Fragment>
          ))}
        </SkeletonGroup>
      );
    }
    // An empty list keeps its empty state, and the banner reports the failed refresh.
    if (query.error && (items === undefined || query.hasNextPage)) {
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    }
    return emptyState;
  }

  return (
    <FlashList
      // FlashList's viewability tracking throws when `data` becomes undefined.
      data={items ?? []}
      keyExtractor={(item, index) => (index === 0 ? FIRST_ROW_KEY : getItemKey(item))}
      renderItem={({ item, index }) => (
        <RowKeyContext value={getItemKey(item)}>
          {isGrouped ? (
            <GroupedRow isFirst={index === 0} isLast={index === groupedRowCount - 1}>
              {renderItem(item, index)}
            </GroupedRow>
          ) : (
            <View style={styles.row}>{renderItem(item, index)}</View>
          )}
        </RowKeyContext>
      )}
      ListHeaderComponent={
        <View style={header || banner ? styles.header : undefined}>
          {banner}
          {header}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {Boolean(items?.length) && <ListContinuation query={query} />}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: theme.spacing.gutter,
        paddingBottom: bottomPadding,
      }}
      contentInsetAdjustmentBehavior="automatic"
      // Permits the negative offset of `useTopScrollOffset`.
      scrollToOverflowEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...pagingProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.cardGap, paddingBottom: theme.spacing.cardGap },
  row: { paddingBottom: theme.spacing.cardGap },
  footer: { gap: theme.spacing.cardGap, paddingTop: theme.spacing.cardGap },
}));

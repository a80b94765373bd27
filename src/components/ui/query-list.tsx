import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Fragment, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { ErrorState } from "@/components/ui/error-state";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { RowKeyContext } from "@/components/ui/row-key";
import { useBottomPadding } from "@/components/ui/screen-insets";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import type { ListQuery } from "@/lib/api/list-query";

interface QueryListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "extraData"> {
  query: ListQuery;
  /** Undefined until the first load succeeds. Loaded items stay visible when a refresh fails. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  /** One placeholder row, repeated during the first load. */
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

const SKELETON_ROW_COUNT = 6;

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
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { theme } = useUnistyles();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const isShowingSavedItems = !useIsOnline() && items !== undefined;

  function fetchNextPage(): void {
    void query.fetchNextPage?.();
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      fetchNextPage();
    }
  }

  function renderPlaceholder(): ReactElement {
    if (query.isPending) {
      return (
        <SkeletonGroup>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Fragment key={index}>{skeleton}</Fragment>
          ))}
        </SkeletonGroup>
      );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return emptyState;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <RowKeyContext value={getItemKey(item)}>
          <View style={styles.row}>{renderItem(item, index)}</View>
        </RowKeyContext>
      )}
      ListHeaderComponent={
        <View style={header || isShowingSavedItems ? styles.header : undefined}>
          {isShowingSavedItems && <OfflineBanner />}
          {header}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Banner
              tone="critical"
              message={getErrorMessage(query.error)}
              action={{ label: "Try again", onPress: fetchNextPage }}
            />
          )}
          {footer}
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // New items belong at the top of the viewport after a refresh, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: theme.spacing.gutter,
        paddingBottom: bottomPadding,
      }}
      contentInsetAdjustmentBehavior="automatic"
      // Permits the negative offset of `useTopScrollOffset`.
      scrollToOverflowEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.cardGap, paddingBottom: theme.spacing.cardGap },
  row: { paddingBottom: theme.spacing.cardGap },
  footer: { gap: theme.spacing.cardGap, paddingTop: theme.spacing.cardGap },
}));

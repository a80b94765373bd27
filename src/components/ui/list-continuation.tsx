import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import type { ListQuery } from "@/lib/api/list-query";

/** The footer of a list with unloaded pages, so that it does not appear complete. */
export function ListContinuation({ query }: { query: ListQuery }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.hasNextPage && !query.storedRowCount) return null;

  if (!isOnline) {
    return (
      <Text variant="caption" color="secondaryText" style={styles.offlineNote}>
        The rest of this list loads when you're back online.
      </Text>
    );
  }
  if (!query.error || query.isFetching) return <Spinner />;

  const retryFetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Banner
      tone="critical"
      title="The rest didn't load"
      message={getErrorMessage(query.error)}
      action={{ label: "Try again", onPress: () => void retryFetch?.() }}
    />
  );
}

const styles = StyleSheet.create({ offlineNote: { textAlign: "center" } });

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRecentQueries } from "@/hooks/search/use-recent-queries";
import { useSearch } from "@/hooks/search/use-search";

export function RecentQuerySection(): ReactElement | null {
  const { queries, addQuery, removeQuery, clearQueries } = useRecentQueries();
  const { replaceSearch } = useSearch();
  if (queries.length === 0) return null;

  function runQuery(query: string): void {
    replaceSearch({ query });
    addQuery(query);
  }

  return (
    <ListSection
      title="Recent"
      accessory={
        <Button
          variant="plain"
          size="small"
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={clearQueries}
        />
      }
    >
      {queries.map((query) => (
        <View key={query} style={styles.row}>
          <Touchable aria-label={query} onPress={() => runQuery(query)} style={styles.query}>
            <Icon name="history" color="secondaryText" />
            <Text numberOfLines={1} style={styles.text}>
              {query}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            iconSize={18}
            color="secondaryText"
            label={`Remove ${query}`}
            onPress={() => removeQuery(query)}
          />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  query: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 48,
    paddingLeft: theme.spacing.gutter + 4,
  },
  text: { flex: 1 },
}));

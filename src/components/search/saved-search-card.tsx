import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { Touchable } from "@/components/ui/touchable";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import { useSavedSearchActions } from "@/hooks/search/use-saved-search-actions";
import type { SavedSearch } from "@/hooks/search/use-saved-searches";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { formatRelativeTime } from "@/lib/format/dates";
import { describeSearch, formatNewMatchCount } from "@/lib/search/saved-search-labels";
import { useServices } from "@/services/services";

interface SavedSearchCardProps {
  savedSearch: SavedSearch;
  /** Called after the search has become the current one. */
  onRun: () => void;
}

export function SavedSearchCard({ savedSearch, onRun }: SavedSearchCardProps): ReactElement {
  const { dialogs } = useServices();
  const { isLocked, guardAction } = useFeatureGate("saved_searches");
  const { runSavedSearch, renameSearch, deleteSearch } = useSavedSearchActions(savedSearch);
  const description = describeSearch(savedSearch, useFilterNames(savedSearch.filters.productId));
  const countLabel = formatNewMatchCount(savedSearch);
  const { name } = savedSearch;
  const actions = [
    {
      label: "Rename",
      icon: isLocked ? ("lock" as const) : ("edit" as const),
      onPress: guardAction(renameSearch),
    },
    { label: "Delete", icon: "delete" as const, onPress: deleteSearch, isDestructive: true },
  ];

  function handlePress(): void {
    runSavedSearch();
    onRun();
  }

  return (
    <SwipeRow actions={actions}>
      {(childProps) => (
        <Card style={styles.card}>
          <Touchable
            {...childProps}
            aria-label={[name, description, countLabel].filter(Boolean).join(", ")}
            onPress={handlePress}
            style={styles.body}
          >
            <TintedIcon
              icon={isLocked ? "lock" : "bookmark"}
              tone={isLocked ? "neutral" : "accent"}
            />
            <View style={styles.texts}>
              <Text variant="subtitle" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {description}
              </Text>
              <View style={styles.status}>
                {countLabel && <Badge label={countLabel} tone="accent" />}
                <Text variant="footnote" color="secondaryText">
                  Last run {formatRelativeTime(savedSearch.lastRunAt)}
                </Text>
              </View>
            </View>
          </Touchable>
          <IconButton
            icon="more"
            color="secondaryText"
            label={`Options for ${name}`}
            onPress={() => dialogs.showActionMenu({ title: name, items: actions })}
          />
        </Card>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 6 },
  body: { flex: 1, flexDirection: "row", gap: 12, padding: theme.spacing.gutter, paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, paddingTop: 4 },
}));

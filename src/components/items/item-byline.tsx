import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SourceMonograms } from "@/components/stories/source-monograms";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { ItemSummary } from "@/lib/api/types";
import { formatAge } from "@/lib/format/dates";
import { formatSourceLabel, getPublicationDate, listSourceNames } from "@/lib/items/item-labels";

/** Who published `item` and when: "CISA and 6 more · 19m". */
export function ItemByline({ item }: { item: ItemSummary }): ReactElement {
  const now = useNow();
  return (
    <View style={styles.byline}>
      <SourceMonograms sourceNames={listSourceNames(item)} />
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.source}>
        {formatSourceLabel(item)}
      </Text>
      <Text variant="caption" color="secondaryText" isTabular style={styles.age}>
        · {formatAge(getPublicationDate(item), now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  source: { flexShrink: 1 },
  age: { flexShrink: 0, marginLeft: -2 },
});

import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SourceMonograms } from "@/components/stories/source-monograms";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { ItemSummary, Story } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatAge } from "@/lib/format/dates";
import { formatSourceLabel, getPublicationDate, listSourceNames } from "@/lib/items/item-labels";

interface ItemBylineProps {
  item: ItemSummary;
  /** A record group also shows its number of CVEs. */
  story?: Story | null;
  /** Replaces the sources' names. */
  label?: string;
}

const NO_BREAK_SPACE = "\u00A0";

/** Who published `item` and when: "CISA and 6 more · 19m". It wraps beside a score panel. */
export function ItemByline({
  item,
  story,
  label = formatSourceLabel(item, NO_BREAK_SPACE),
}: ItemBylineProps): ReactElement {
  const now = useNow();
  const parts = compact([
    label,
    story?.isRecordGroup && formatCount(story.cveCount, "CVE"),
    formatAge(getPublicationDate(item), now),
  ]);
  return (
    <View style={styles.byline}>
      <SourceMonograms sourceNames={listSourceNames(item)} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {parts.join(`${NO_BREAK_SPACE}·${NO_BREAK_SPACE}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { KevBadge } from "@/components/items/kev-badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCollapsedList } from "@/components/ui/use-collapsed-list";
import type { VersionPreview } from "@/hooks/tasks/use-version-update";
import { formatCount } from "@/lib/format/counts";

const COLLAPSED_TASK_COUNT = 4;

function describeRemainder({ remainingCount, unknownCount, version }: VersionPreview): string {
  if (remainingCount === 0) return "Nothing else is open for this product.";
  const remainingText = `${formatCount(remainingCount, "task stays", "tasks stay")} open.`;
  if (unknownCount === 0) return remainingText;
  return `${remainingText} Sevline can't compare ${unknownCount.toLocaleString("en")} with ${version}.`;
}

/** The tasks that a new version closes, for the user to confirm. */
export function VersionPreviewList({ preview }: { preview: VersionPreview }): ReactElement {
  const { closedTasks, closedTaskIds } = preview;
  const { visibleItems, disclosure } = useCollapsedList(
    closedTasks,
    COLLAPSED_TASK_COUNT,
    "Show more",
  );
  const hiddenCount = closedTaskIds.length - visibleItems.length;
  return (
    <View style={styles.list}>
      {visibleItems.map(({ id, cveId, title, kev }) => (
        <View key={id} accessible style={styles.row}>
          <Icon name="checkCircle" color="accent" />
          <View style={styles.texts}>
            <Text variant="callout" weight="medium" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="footnote" typeface="mono" color="secondaryText">
              {cveId}
            </Text>
          </View>
          {kev && <KevBadge />}
        </View>
      ))}
      <View>
        <Text variant="caption" color="secondaryText">
          {hiddenCount > 0 && `And ${hiddenCount.toLocaleString("en")} more. `}
          {describeRemainder(preview)}
        </Text>
        {disclosure}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ResolutionBadge } from "@/components/tasks/resolution-badge";
import { TaskBadges } from "@/components/tasks/task-badges";
import { Badge } from "@/components/ui/badge";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { SwipeRowChildProps } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import {
  describeTaskRow,
  formatRowFix,
  formatRowReason,
  formatRowTitle,
  formatTaskDeadline,
} from "@/lib/tasks/task-labels";
import { findOnlyTask, type TaskRow } from "@/lib/tasks/task-rows";

interface TaskCardProps extends Partial<SwipeRowChildProps> {
  row: TaskRow;
  /** In a list of one product's tasks, the CVE's id replaces the product's name. */
  isProductHidden?: boolean;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function TaskCard({
  row,
  isProductHidden = false,
  isSelected,
  ...touchableProps
}: TaskCardProps): ReactElement {
  const now = useNow();
  const { leadingTask } = row;
  const onlyTask = findOnlyTask([row]);
  const deadline = formatTaskDeadline(leadingTask, now);
  const fixText = formatRowFix(row);
  const isSelectable = isSelected !== undefined;
  return (
    <TouchableCard
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={describeTaskRow(row, now)}
      style={styles.card}
      {...touchableProps}
    >
      {isSelectable && (
        <Icon
          name={isSelected ? "checkCircle" : "circle"}
          size={24}
          color={isSelected ? "accent" : "secondaryText"}
        />
      )}
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text
            variant={isProductHidden ? "footnote" : "caption"}
            typeface={isProductHidden ? "mono" : undefined}
            color="secondaryText"
            numberOfLines={1}
            style={styles.shrinkable}
          >
            {isProductHidden ? leadingTask.cveId : row.productName}
          </Text>
          {deadline && (
            <Text variant="caption" weight="semibold" color="critical">
              {deadline}
            </Text>
          )}
        </View>
        <View>
          <Text variant="subtitle" numberOfLines={3}>
            {formatRowTitle(row)}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {formatRowReason(row)}
          </Text>
        </View>
        <View style={styles.badges}>
          {leadingTask.decision && <ResolutionBadge resolution={leadingTask.decision.resolution} />}
          <TaskBadges task={leadingTask} severity={row.severity} />
          {onlyTask?.assignee && !onlyTask.decision && (
            <Badge icon="person" label={onlyTask.assignee.email} />
          )}
          {fixText && (
            <Text variant="caption" weight="semibold" color="accent" style={styles.fix}>
              {fixText}
            </Text>
          )}
        </View>
      </View>
      {isSelected && <View style={styles.selectedOutline} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 14 },
  content: { flex: 1, gap: 6 },
  byline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  shrinkable: { flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  fix: { flexShrink: 1, marginLeft: "auto" },
  selectedOutline: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderWidth: 2,
    borderRadius: theme.radius.card,
    borderCurve: "continuous",
    borderColor: theme.colors.accent,
  },
}));

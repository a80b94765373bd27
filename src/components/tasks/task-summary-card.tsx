import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";
import { openTaskList } from "@/hooks/tasks/open-task";
import type { TaskSummary } from "@/lib/api/types";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { PRIORITY_LABELS } from "@/lib/tasks/task-labels";

interface TaskCounter {
  key: "actNowCount" | "plannedCount" | "closedCount";
  label: string;
  color: ColorName;
  filter: TaskFilter;
}

const TASK_COUNTERS: TaskCounter[] = [
  {
    key: "actNowCount",
    label: PRIORITY_LABELS.now,
    color: "critical",
    filter: { status: "open", priority: "now" },
  },
  {
    key: "plannedCount",
    label: PRIORITY_LABELS.planned,
    color: "high",
    filter: { status: "open", priority: "planned" },
  },
  { key: "closedCount", label: "Closed in 30d", color: "accent", filter: { status: "resolved" } },
];

/** Each count opens the list of its tasks. */
export function TaskSummaryCard({ summary }: { summary: TaskSummary }): ReactElement {
  return (
    <Card style={styles.card}>
      {TASK_COUNTERS.map(({ key, label, color, filter }, index) => (
        <Touchable
          key={key}
          aria-label={`${label}: ${summary[key]}`}
          onPress={() => openTaskList(filter)}
          style={[styles.counter, index > 0 && styles.divider]}
        >
          <Text
            variant="headline"
            color={summary[key] > 0 ? color : "secondaryText"}
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {summary[key].toLocaleString("en")}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", paddingHorizontal: 2, paddingVertical: 14 },
  counter: { flex: 1, alignItems: "center", paddingHorizontal: 2 },
  divider: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: theme.colors.separator },
}));

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StatusLine } from "@/components/cves/status-line";
import { DecisionDetails } from "@/components/decisions/decision-details";
import { VersionSheet } from "@/components/products/detail/version-sheet";
import { TaskSheet } from "@/components/tasks/task-sheet";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useNow } from "@/hooks/use-now";
import type { FollowedProduct, Task } from "@/lib/api/types";
import type { FixStatus } from "@/lib/cves/fix-status";
import {
  convertToDecisionRecord,
  formatTaskDeadline,
  PRIORITY_LABELS,
} from "@/lib/tasks/task-labels";
import { convertTaskToRow } from "@/lib/tasks/task-rows";

interface TaskStatusCardProps {
  task: Task;
  /** Undefined once the product is unfollowed. */
  follow: FollowedProduct | undefined;
}

function describeUnresolvedStatus({ status, priority, reason }: Task): FixStatus {
  if (status === "not_listed") {
    const detail = "The record doesn't list your version as affected";
    return { icon: "checkCircle", tone: "accent", title: "Not listed", detail };
  }
  if (status === "withdrawn") {
    const detail = "It needs no action. The history says why";
    return { icon: "exclude", tone: "neutral", title: "Set aside", detail };
  }
  const appearance =
    priority === "now"
      ? ({ icon: "error", tone: "critical" } as const)
      : ({ icon: "calendar", tone: "high" } as const);
  return { ...appearance, title: PRIORITY_LABELS[priority], detail: reason };
}

/** A task's priority reason and fix, or its resolution, with its actions. */
export function TaskStatusCard({ task, follow }: TaskStatusCardProps): ReactElement {
  const now = useNow();
  const actions = useTaskActions();
  const [isEditingVersion, setIsEditingVersion] = useState(false);
  const rows = [convertTaskToRow(task)];
  const openSheet = (): void => actions.openResolveSheet(rows);

  return (
    <Card style={styles.card}>
      {task.decision ? (
        <DecisionDetails record={convertToDecisionRecord(task.decision)} />
      ) : (
        <StatusLine
          status={describeUnresolvedStatus(task)}
          deadline={formatTaskDeadline(task, now)}
        />
      )}
      {task.status === "open" && (
        <View accessible style={styles.fix}>
          <Text variant="caption" color="secondaryText">
            {task.fixedVersion ? "Fixed in" : "The record states no fixed version"}
          </Text>
          {task.fixedVersion && (
            <Text variant="subtitle" typeface="mono" color="accent" style={styles.version}>
              {task.fixedVersion}
            </Text>
          )}
        </View>
      )}
      {task.status === "resolved" && (
        <ButtonRow>
          <Button variant="secondary" icon="edit" label="Edit" onPress={openSheet} />
          <Button
            variant="secondary"
            icon="undo"
            label="Reopen"
            onPress={() => actions.reopenRows(rows)}
          />
        </ButtonRow>
      )}
      {(task.status === "open" || task.status === "not_listed") && (
        <ButtonRow>
          <Button icon="check" label="Resolve" onPress={openSheet} />
          {follow && (
            <Button
              variant="secondary"
              label="I've updated"
              onPress={() => setIsEditingVersion(true)}
            />
          )}
        </ButtonRow>
      )}
      {actions.sheetProps && <TaskSheet {...actions.sheetProps} />}
      {follow && isEditingVersion && (
        <VersionSheet
          isUpdate
          follow={follow}
          fixedVersion={task.fixedVersion}
          onClose={() => setIsEditingVersion(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 14 },
  fix: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.mutedFill,
  },
  version: { flexShrink: 1 },
}));

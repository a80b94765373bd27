import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DecisionHistory } from "@/components/decisions/decision-history";
import { AssigneeRow } from "@/components/tasks/assignee-row";
import { TaskBadges } from "@/components/tasks/task-badges";
import { TaskStatusCard } from "@/components/tasks/task-status-card";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import { openCve } from "@/hooks/cves/open-cve";
import { openProduct } from "@/hooks/products/open-product";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useIsTaskListShared } from "@/hooks/tasks/use-tasks";
import type { Task, TaskDetail } from "@/lib/api/types";

interface TaskDetailsProps {
  /** The task from a cached list, until `query` has data. */
  task: Task;
  query: UseQueryResult<TaskDetail>;
}

/** A longer title uses a smaller font, so that the actions stay on the first screen. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function TaskDetails({ task, query }: TaskDetailsProps): ReactElement {
  const follow = useFollowList().data?.items.find(({ id }) => id === task.productId);
  const isShared = useIsTaskListShared();
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.badges}>
          <TaskBadges task={task} severity={task.severity} />
        </View>
        <Text
          role="heading"
          variant={task.title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "headline"}
          typeface="serif"
          selectable
          style={styles.title}
        >
          {task.title}
        </Text>
        <TaskStatusCard task={task} follow={follow} />
        <ListSection>
          {isShared && <AssigneeRow taskIds={[task.id]} assignee={task.assignee} />}
          <ListRow
            leading={<Monogram name={task.productName} />}
            title={task.productName}
            subtitle={follow && (follow.version ? `You run ${follow.version}` : "No version set")}
            onPress={() => openProduct(task.productId)}
          />
          <ListRow
            icon="vulnerability"
            iconTone="neutral"
            title={task.cveId}
            subtitle="Affected versions, scores and advisories"
            onPress={() => openCve(task.cveId)}
          />
        </ListSection>
      </View>
      <DecisionHistory events={query.data?.history} query={query} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.cardGap },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  title: { paddingBottom: 6 },
}));

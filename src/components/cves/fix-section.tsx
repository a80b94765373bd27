import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FixTable } from "@/components/cves/fix-table";
import { StatusLine } from "@/components/cves/status-line";
import { AddTaskButton, ResolveTasksButton } from "@/components/tasks/cve-task-buttons";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { CollapsedText } from "@/components/ui/collapsed-text";
import { SectionHeading } from "@/components/ui/section-heading";
import { Touchable } from "@/components/ui/touchable";
import { useCveFollows } from "@/hooks/cves/use-cve-follows";
import { openProduct } from "@/hooks/products/open-product";
import { openTask } from "@/hooks/tasks/open-task";
import { useCveTaskStatus } from "@/hooks/tasks/use-cve-task-status";
import { useNow } from "@/hooks/use-now";
import { useOpenLink } from "@/hooks/use-open-link";
import type { Cve, Task } from "@/lib/api/types";
import { listFixRows } from "@/lib/cves/fix-rows";
import { describeFixStatus, describeFollowStatus } from "@/lib/cves/fix-status";
import { getKevDeadline } from "@/lib/items/kev-deadline";
import { describeTaskStatus, formatTaskDeadline } from "@/lib/tasks/task-labels";

interface FixSectionProps {
  cve: Cve;
  /** Offers a task even if the CVE lists no followed product. */
  canAddToAnyProduct?: boolean;
}

/** Further followed products are sorted first in the table. */
const MAX_STATUS_COUNT = 3;

function Guidance({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.guidance}>
      <SectionHeading title={title} isFlush />
      <CollapsedText text={text} lineCount={3} label={`Show full ${title.toLowerCase()}`} />
    </View>
  );
}

function AdvisoryButton({ link }: { link: Cve["references"][number] }): ReactElement {
  const openLink = useOpenLink();
  const label = link.kind === "advisory" ? "Vendor advisory" : "View the patch";
  return (
    <Button
      variant="secondary"
      icon="openLink"
      label={label}
      accessibilityLabel={`${label}, ${link.label}`}
      onPress={() => openLink(link.url)}
    />
  );
}

function TaskStatus({ task }: { task: Task }): ReactElement {
  return (
    <Touchable onPress={() => openTask(task.id)} style={styles.follow}>
      <StatusLine status={describeTaskStatus(task)} />
    </Touchable>
  );
}

/** A CVE's remediation: the status of the user's version, the fix and the advisory link. */
export function FixSection({ cve, canAddToAnyProduct = false }: FixSectionProps): ReactElement {
  const follows = useCveFollows(cve);
  const now = useNow();
  const { tasks, addableProducts } = useCveTaskStatus(
    cve.id,
    follows,
    canAddToAnyProduct && cve.publishedAt !== null,
  );
  const openTasks = tasks.filter(({ decision }) => !decision);
  const taskDeadline = openTasks[0] && formatTaskDeadline(openTasks[0], now);
  const deadline = taskDeadline ?? getKevDeadline(cve.kevDueDate, now)?.label;
  // A decision replaces its product's status and deadline. A task added manually can have neither.
  const shownTasks = tasks.filter(
    ({ decision, productId }) => decision || !follows.some(({ id }) => id === productId),
  );
  const shownFollows = follows.filter(
    ({ id }) => !shownTasks.some(({ productId }) => productId === id),
  );
  const dueFollow = shownFollows.find(({ versionStatus }) => versionStatus !== "not_listed");
  const isDueWithoutFollow = follows.length === 0 && (tasks.length === 0 || openTasks.length > 0);
  const advisoryLink = cve.references.find(({ kind }) => kind === "advisory" || kind === "patch");
  return (
    <View style={styles.section}>
      {shownFollows.slice(0, MAX_STATUS_COUNT).map((follow) => (
        <Touchable key={follow.id} onPress={() => openProduct(follow.id)} style={styles.follow}>
          <StatusLine
            status={describeFollowStatus(follow)}
            deadline={follow === dueFollow ? deadline : undefined}
          />
        </Touchable>
      ))}
      {shownTasks.map((task) => (
        <TaskStatus key={task.id} task={task} />
      ))}
      {(follows.length === 0 || cve.publishedAt === null) && (
        <StatusLine
          status={describeFixStatus(cve)}
          deadline={isDueWithoutFollow ? deadline : undefined}
        />
      )}
      {cve.fixes.length > 0 && <FixTable rows={listFixRows(cve.fixes, follows)} />}
      <ButtonRow>
        {openTasks.length > 0 && <ResolveTasksButton tasks={openTasks} />}
        {addableProducts.length > 0 && (follows.length > 0 || tasks.length === 0) && (
          <AddTaskButton cveId={cve.id} products={addableProducts} />
        )}
        {advisoryLink && <AdvisoryButton link={advisoryLink} />}
      </ButtonRow>
      {cve.solution !== null && <Guidance title="Solution" text={cve.solution} />}
      {cve.workaround !== null && <Guidance title="Workaround" text={cve.workaround} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 14 },
  follow: { minHeight: theme.minTouchSize, marginBottom: -4 },
  guidance: { gap: 2 },
}));

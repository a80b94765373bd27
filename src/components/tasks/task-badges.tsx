import type { ReactElement } from "react";

import { ExploitationBadge } from "@/components/items/exploitation-badge";
import { KevBadge } from "@/components/items/kev-badge";
import { SeverityBadge } from "@/components/items/severity-badge";
import { Badge } from "@/components/ui/badge";
import type { Severity, Task } from "@/lib/api/types";
import { formatEpss } from "@/lib/format/scores";

/** The inputs of a task's priority. `severity` is its own, or the highest in its row. */
export function TaskBadges({ task, severity }: { task: Task; severity: Severity }): ReactElement {
  return (
    <>
      <SeverityBadge severity={severity} />
      {task.kev && <KevBadge />}
      <ExploitationBadge exploitation={task.exploitation} kev={task.kev} />
      {task.priorityReason === "epss" && task.epss !== null && (
        <Badge tone="critical" icon="trendUp" label={`EPSS ${formatEpss(task.epss)}`} />
      )}
    </>
  );
}

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { sortBy } from "es-toolkit";

import { useToast } from "@/components/ui/toast";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { OrgMember, Task } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface Assignment {
  taskIds: string[];
  /** The current one. Undefined for several tasks, whose assignees can differ. */
  assignee: Task["assignee"] | undefined;
  onAssigned?: () => void;
}

interface AssignmentBody {
  taskIds: string[];
  assigneeId: string | null;
  expected?: { assigneeId: string | null };
}

/** Returns a function that offers the organisation's members, the user first, and assigns one. */
export function useChooseAssignee(): (assignment: Assignment) => void {
  const { dialogs } = useServices();
  const { showToast, showErrorToast } = useToast();
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutateAsync: sendAssignment } = useMutation({
    mutationFn: (body: AssignmentBody) => unwrapData(api.POST("/tasks/assignments", { body })),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.tasks.all }),
  });
  const { refetch: fetchOrganisation } = useOrganisation({ enabled: false });
  const userId = useMe().data?.id;

  async function showMenu({ taskIds, assignee, onAssigned }: Assignment): Promise<void> {
    async function assignTasks(member: OrgMember | null): Promise<void> {
      const expected = assignee === undefined ? undefined : { assigneeId: assignee?.id ?? null };
      await sendAssignment({ taskIds, assigneeId: member?.id ?? null, expected });
      showToast(
        `${formatCount(taskIds.length, "task")} ${member ? `assigned to ${member.email}` : "unassigned"}`,
      );
      onAssigned?.();
    }

    function buildMenuItem(member: OrgMember | null): MenuItem {
      return {
        label: member?.id === userId ? "Me" : (member?.email ?? "No one"),
        isChecked: assignee === undefined ? undefined : assignee?.id === member?.id,
        onPress: () => void assignTasks(member).catch(showErrorToast),
      };
    }

    const { data: organisation } = await fetchOrganisation({ throwOnError: true });
    const members = sortBy(organisation?.members ?? [], [({ id }) => id !== userId, "email"]);
    dialogs.showActionMenu({ title: "Assign to", items: [...members, null].map(buildMenuItem) });
  }

  return (assignment) => void showMenu(assignment).catch(showErrorToast);
}

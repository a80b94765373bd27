import { useToast } from "@/components/ui/toast";
import { useDeleteRule } from "@/hooks/rules/use-rule-mutations";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRunAction } from "@/hooks/use-run-action";
import type { AlertRule } from "@/lib/api/types";

/**
 * Returns a function that is true while online, and otherwise shows a message that edits are
 * blocked.
 */
export function useCheckOnline(): () => boolean {
  const isOnline = useIsOnline();
  const { showWarningToast } = useToast();
  return () => {
    if (!isOnline) showWarningToast("You're offline. Reconnect to change your rules.");
    return isOnline;
  };
}

/**
 * Returns a function that requests confirmation before it deletes a rule, and resolves to whether
 * it did.
 */
export function useConfirmDeleteRule(): (rule: AlertRule) => Promise<boolean> {
  const runAction = useRunAction();
  const checkOnline = useCheckOnline();
  const { mutateAsync: deleteRule } = useDeleteRule();

  return async (rule) => {
    if (!checkOnline()) return false;
    return runAction({
      confirmation: {
        title: `Delete “${rule.name}”?`,
        message:
          rule.orgTeamId === null
            ? "It will stop alerting. The alerts it has sent stay in your inbox."
            : "It will stop alerting its whole team. The alerts it has sent stay in their inboxes.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      sendRequest: () => deleteRule(rule.id),
      successMessage: "Rule deleted",
    });
  };
}

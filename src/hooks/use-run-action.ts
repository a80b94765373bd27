import { useToast } from "@/components/ui/toast";
import type { ConfirmOptions } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface Action {
  confirmation?: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/**
 * Returns a function that requests any confirmation, sends the request and shows its outcome. It
 * resolves to whether the request was sent and succeeded.
 */
export function useRunAction(): (action: Action) => Promise<boolean> {
  const { dialogs } = useServices();
  const { showToast, showErrorToast } = useToast();
  return async ({ confirmation, sendRequest, successMessage }) => {
    if (confirmation && !(await dialogs.confirm(confirmation))) return false;
    try {
      await sendRequest();
      showToast(successMessage);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}

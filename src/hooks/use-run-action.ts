import { useToast } from "@/components/ui/toast";
import type { ConfirmOptions } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface Action {
  confirmation?: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks for any confirmation, sends the request and toasts its outcome. */
export function useRunAction(): (action: Action) => Promise<void> {
  const { dialogs } = useServices();
  const { showToast, showErrorToast } = useToast();
  return async ({ confirmation, sendRequest, successMessage }) => {
    if (confirmation && !(await dialogs.confirm(confirmation))) return;
    await sendRequest().then(() => showToast(successMessage), showErrorToast);
  };
}

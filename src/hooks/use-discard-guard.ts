import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useServices } from "@/services/services";

/**
 * Requests confirmation with `message` before Close, a swipe down or Android's Back removes the
 * screen.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, message: string): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: "Discard your changes?",
      message,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}

import type { AccessibilityActionEvent, AccessibilityActionInfo } from "react-native";

import type { ActionMenuOptions } from "@/services/dialogs";
import { useServices } from "@/services/services";

export interface ActionMenuProps {
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (event: AccessibilityActionEvent) => void;
  onLongPress: () => void;
}

/** Returns the props with which a touchable offers `menu` by a long press and to screen readers. */
export function useActionMenu(menu: ActionMenuOptions): ActionMenuProps {
  const { dialogs } = useServices();
  return {
    accessibilityActions: menu.items.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      menu.items.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    onLongPress: () => dialogs.showActionMenu(menu),
  };
}

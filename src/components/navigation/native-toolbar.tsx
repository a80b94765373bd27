import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import { ICONS } from "@/constants/icons";
import type { HeaderAction, ToolbarProps } from "@/services/navigation-chrome";

// Stack.Toolbar reads its direct children's types, so this cannot be a component.
function renderAction(action: HeaderAction, accentColor: string): ReactElement {
  switch (action.kind) {
    case "icon":
      return (
        <Stack.Toolbar.Button
          key={action.label}
          accessibilityLabel={action.label}
          icon={ICONS[action.icon].ios}
          disabled={action.isDisabled}
          onPress={action.onPress}
        />
      );
    case "text":
      return (
        <Stack.Toolbar.Button key={action.label} onPress={action.onPress}>
          {action.label}
        </Stack.Toolbar.Button>
      );
    case "prominent":
      return (
        <Stack.Toolbar.Button
          key={action.label}
          variant="prominent"
          tintColor={accentColor}
          disabled={action.isDisabled}
          onPress={action.onPress}
        >
          {action.label}
        </Stack.Toolbar.Button>
      );
    case "menu":
      return (
        <Stack.Toolbar.Menu
          key={action.label}
          accessibilityLabel={action.label}
          icon={action.icon && ICONS[action.icon].ios}
        >
          {!action.icon && <Stack.Toolbar.Label>{action.label}</Stack.Toolbar.Label>}
          {action.items.map((item) => (
            <Stack.Toolbar.MenuAction
              key={item.label}
              icon={item.icon && ICONS[item.icon].ios}
              isOn={item.isChecked}
              destructive={item.isDestructive}
              onPress={item.onPress}
            >
              {item.label}
            </Stack.Toolbar.MenuAction>
          ))}
        </Stack.Toolbar.Menu>
      );
  }
}

/** Header actions as iOS bar button items. */
export function NativeToolbar({ placement, actions }: ToolbarProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Stack.Toolbar placement={placement}>
      {actions.map((action) => renderAction(action, theme.colors.accent))}
    </Stack.Toolbar>
  );
}

import { useNavigation } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import type { HeaderAction, ToolbarProps } from "@/services/navigation-chrome";
import { useServices } from "@/services/services";

function ActionView({ action }: { action: HeaderAction }): ReactElement {
  const { dialogs } = useServices();
  switch (action.kind) {
    case "icon":
      return (
        <IconButton
          icon={action.icon}
          label={action.label}
          isDisabled={action.isDisabled}
          onPress={action.onPress}
        />
      );
    case "text":
      return (
        <Button size="small" variant="secondary" label={action.label} onPress={action.onPress} />
      );
    case "prominent":
      return (
        <Button
          size="small"
          label={action.label}
          isDisabled={action.isDisabled}
          onPress={action.onPress}
        />
      );
    case "menu":
      return (
        <IconButton
          icon={action.icon}
          label={action.label}
          onPress={() => dialogs.showActionMenu({ title: action.label, items: action.items })}
        />
      );
  }
}

/** Header actions drawn with the app's own buttons through `headerLeft` and `headerRight`. */
export function ViewToolbar({ placement, actions }: ToolbarProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const optionName = placement === "left" ? "headerLeft" : "headerRight";
    const hasIconButton = actions.some(({ kind }) => kind === "icon" || kind === "menu");
    navigation.setOptions({
      [optionName]: () => (
        <View
          style={[
            styles.group,
            hasIconButton && styles.filled,
            placement === "left" && styles.leading,
          ]}
        >
          {actions.map((action, index) => (
            <ActionView key={index} action={action} />
          ))}
        </View>
      ),
    });
    return () => navigation.setOptions({ [optionName]: undefined });
  }, [navigation, placement, actions]);

  return null;
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", alignItems: "center", borderRadius: theme.radius.pill },
  filled: { backgroundColor: theme.colors.card },
  leading: { marginRight: 12 },
}));

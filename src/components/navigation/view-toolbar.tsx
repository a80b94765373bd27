import { useNavigation } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { HeaderAction, ToolbarProps } from "@/services/navigation-chrome";
import { useServices } from "@/services/services";

/** The header's height is fixed. */
const MAX_FONT_SCALE = 1.3;

function MenuButton({ label, icon, items }: Extract<HeaderAction, { kind: "menu" }>): ReactElement {
  const { dialogs } = useServices();
  const showMenu = () => dialogs.showActionMenu({ title: label, items });
  if (icon) return <IconButton icon={icon} label={label} onPress={showMenu} />;
  return (
    <Touchable aria-label={label} onPress={showMenu} style={styles.menuButton}>
      <Text weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Icon name="chevronDown" size={18} />
    </Touchable>
  );
}

function ActionView({ action }: { action: HeaderAction }): ReactElement {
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
      return <MenuButton {...action} />;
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
  menuButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: theme.minTouchSize,
    paddingLeft: 16,
    paddingRight: 12,
  },
  leading: { marginRight: 12 },
}));

import { use, useLayoutEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { RowKeyContext } from "@/components/ui/row-key";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useActionMenu, type ActionMenuProps } from "@/components/ui/use-action-menu";
import type { IconName } from "@/constants/icons";

export interface SwipeAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The props that make the actions reachable without swiping. */
export type SwipeRowChildProps = ActionMenuProps;

interface SwipeRowProps {
  actions: SwipeAction[];
  /** Renders the row. Spread the argument on its `TouchableCard`, `ListRow` or `Touchable`. */
  children: (childProps: SwipeRowChildProps) => ReactElement;
}

/** Offers `actions` by a swipe to the left, by a long press, and as screen-reader actions. */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const menuProps = useActionMenu({ items: actions });
  const rowKey = use(RowKeyContext);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled row would otherwise stay open on an item that the user did not swipe.
  useLayoutEffect(() => swipeableRef.current?.reset(), [rowKey]);

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ label, icon, onPress, isDestructive = false }) => (
          <Touchable
            key={label}
            tabIndex={-1}
            style={styles.action(isDestructive)}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Icon name={icon} color="textOnAccent" />
            <Text variant="footnote" weight="semibold" color="textOnAccent">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      friction={2}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children(menuProps)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", gap: 6, paddingLeft: 6 },
  action: (isDestructive: boolean) => ({
    minWidth: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 10,
    borderRadius: theme.radius.card,
    borderCurve: "continuous",
    backgroundColor: isDestructive ? theme.colors.critical : theme.colors.accent,
  }),
}));

import GorhomBottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { SheetScrollView } from "@/components/ui/sheet-scroll-view";
import { SurfaceContext } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { SheetToast } from "@/components/ui/toast";
import { useCanPresent } from "@/components/ui/use-can-present";

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** "page" suits content that is made of cards and grouped lists. */
  surface?: "card" | "page";
  children: ReactNode;
  /** A control beside the title, such as Reset. */
  accessory?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** The fraction of the screen height that the sheet covers. */
  height?: `${number}%`;
  /** When false, a swipe down or a press on the backdrop leaves the sheet open. */
  canDismissByGesture?: boolean;
}

const FILL_PARENT = { flex: 1 };

function renderBackdrop(backdropProps: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function renderInertBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return renderBackdrop({ ...backdropProps, pressBehavior: "none" });
}

/**
 * A sheet in its own window, so that it covers the tab bar and modal screens. It unmounts while
 * another route, such as the paywall, is on top: keep draft state in the parent.
 */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  surface = "card",
  children,
  accessory,
  footer,
  height = "85%",
  canDismissByGesture = true,
}: BottomSheetProps): ReactElement {
  const { theme, rt } = useUnistyles();
  // The window's insets: a tab's safe area includes the tab bar, which the sheet covers.
  const { insets } = rt;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height: windowHeight } = useWindowDimensions();
  const isVisible = useCanPresent() && isOpen;
  // In points, so that the sheet fills the height above the keyboard instead of a percentage of it.
  const snapPoint = ((windowHeight - insets.top) * Number.parseFloat(height)) / 100;
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={FILL_PARENT}>
        <KeyboardAvoidingView behavior="padding" style={FILL_PARENT}>
          <View style={FILL_PARENT}>
            <GorhomBottomSheet
              accessible={false}
              snapPoints={[snapPoint]}
              topInset={insets.top}
              enableDynamicSizing={false}
              enablePanDownToClose={canDismissByGesture}
              onClose={onClose}
              backdropComponent={canDismissByGesture ? renderBackdrop : renderInertBackdrop}
              backgroundStyle={{
                backgroundColor: theme.colors[surface],
                borderRadius: theme.radius.card,
              }}
              handleIndicatorStyle={{ width: 38, backgroundColor: theme.colors.separator }}
            >
              <SurfaceContext value={surface}>
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <Text role="heading" variant="title" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle && (
                      <Text
                        variant="caption"
                        color="secondaryText"
                        numberOfLines={2}
                        style={styles.subtitle}
                      >
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  {accessory}
                  <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
                </View>
                <SheetScrollView>{children}</SheetScrollView>
                <View style={styles.footer(isKeyboardVisible ? 0 : insets.bottom)}>{footer}</View>
              </SurfaceContext>
            </GorhomBottomSheet>
          </View>
        </KeyboardAvoidingView>
        {isVisible && <SheetToast />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: theme.spacing.gutter,
    paddingRight: 6,
  },
  titles: { flex: 1 },
  subtitle: { paddingBottom: 4 },
  footer: (bottomInset: number) => ({
    gap: 8,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, theme.spacing.gutter),
  }),
}));

import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { SurfaceContext } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** A control beside the title, such as Reset. */
  accessory?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** The share of the screen that the sheet covers. */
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
  children,
  accessory,
  footer,
  height = "85%",
  canDismissByGesture = true,
}: BottomSheetProps): ReactElement {
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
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
              snapPoints={[height]}
              topInset={insets.top}
              enableDynamicSizing={false}
              enablePanDownToClose={canDismissByGesture}
              onClose={onClose}
              backdropComponent={canDismissByGesture ? renderBackdrop : renderInertBackdrop}
              backgroundStyle={{
                backgroundColor: theme.colors.card,
                borderRadius: theme.radius.card,
              }}
              handleIndicatorStyle={{ width: 38, backgroundColor: theme.colors.separator }}
            >
              <SurfaceContext value="card">
                <View style={styles.header}>
                  <Text role="heading" variant="title" style={styles.title}>
                    {title}
                  </Text>
                  {accessory}
                  <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
                </View>
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  <View style={styles.content}>{children}</View>
                </BottomSheetScrollView>
                <View style={styles.footer(insets.bottom)}>{footer}</View>
              </SurfaceContext>
            </GorhomBottomSheet>
          </View>
        </KeyboardAvoidingView>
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
  title: { flex: 1 },
  content: { gap: 14, paddingHorizontal: theme.spacing.gutter, paddingVertical: 8 },
  footer: (bottomInset: number) => ({
    gap: 8,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, theme.spacing.gutter),
  }),
}));

import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef, type ReactElement, type ReactNode } from "react";
import { TextInput, View, type LayoutChangeEvent } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { KEYBOARD_OFFSET } from "@/components/ui/screen-insets";

/** A sheet's scrolling content. Keeps the focused field in view as the keyboard shortens the sheet. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top + height + KEYBOARD_OFFSET - viewportHeight, top);
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: 14, paddingHorizontal: theme.spacing.gutter, paddingVertical: 8 },
}));

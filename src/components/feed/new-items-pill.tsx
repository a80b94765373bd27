import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { useTopScrollOffset } from "@/components/ui/screen-insets";

interface NewItemsPillProps {
  label: string;
  /** The list is at its top, where the pill must not cover the severity chips. */
  isBelowChips: boolean;
  onPress: () => void;
}

const MARGIN = 8;
const CHIP_ROW_HEIGHT = 44;

/** Overlays the feed, so that showing it causes no layout shift. */
export function NewItemsPill({ label, isBelowChips, onPress }: NewItemsPillProps): ReactElement {
  const top = MARGIN + (isBelowChips ? CHIP_ROW_HEIGHT : 0) - useTopScrollOffset();
  return (
    <View aria-live="polite" style={[styles.anchor, { top }]}>
      <Animated.View entering={FadeIn}>
        <View style={styles.shadow}>
          <Button size="small" icon="arrowUp" label={label} onPress={onPress} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { position: "absolute", alignSelf: "center" },
  shadow: { borderRadius: theme.radius.pill, boxShadow: "0 4px 14px #00000040" },
}));

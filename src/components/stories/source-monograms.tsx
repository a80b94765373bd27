import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Monogram } from "@/components/ui/monogram";

const MAX_MONOGRAM_COUNT = 3;
const RING_WIDTH = 1.5;

/** The first of `sourceNames` as overlapping tiles, for use on a card. */
export function SourceMonograms({ sourceNames }: { sourceNames: string[] }): ReactElement {
  return (
    <View style={styles.stack}>
      {sourceNames.slice(0, MAX_MONOGRAM_COUNT).map((name, index) => (
        <View key={name} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Monogram name={name} size={20} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stack: { flexDirection: "row", margin: -RING_WIDTH },
  // A monogram's fill is translucent, so the ring also hides the tile beneath it.
  ring: { padding: RING_WIDTH, borderRadius: 7.5, backgroundColor: theme.colors.card },
  overlapping: { marginLeft: -4 },
}));

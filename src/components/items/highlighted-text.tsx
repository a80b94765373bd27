import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { splitByMatches } from "@/lib/items/highlight";

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
}

/**
 * Marks the words that start with one of `terms`. Render it inside a `Text`, whose font it
 * inherits.
 */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactElement {
  return (
    <>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  match: { color: theme.colors.accent, backgroundColor: theme.tints.accent },
}));

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Text } from "@/components/ui/text";

interface FoldedTextProps {
  text: string;
  /** The lines that a long text shows while it is folded. */
  lineCount: number;
  /** Names the button, such as "Show full description". */
  label: string;
}

/** More than the widest phone fits on a line, so that a folded text always hides something. */
const MAX_LINE_LENGTH = 65;

export function FoldedText({ text, lineCount, label }: FoldedTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > lineCount * MAX_LINE_LENGTH || text.split("\n").length > lineCount;
  const isFolded = isLong && !isExpanded;
  return (
    <View>
      <Text
        variant="callout"
        numberOfLines={isFolded ? lineCount : undefined}
        selectable={!isFolded}
      >
        {isFolded ? text.replaceAll(/\n+/g, "\n") : text}
      </Text>
      {isLong && (
        <View style={styles.disclosure}>
          <DisclosureButton label={label} isExpanded={isExpanded} onChange={setIsExpanded} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ disclosure: { marginTop: -6, marginBottom: -12 } });

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Text } from "@/components/ui/text";

interface CollapsedTextProps {
  text: string;
  /** The number of lines shown while the text is collapsed. */
  lineCount: number;
  /** The button's label, such as "Show full description". */
  label: string;
}

/** Exceeds the characters per line of the widest phone, so that collapsing always hides text. */
const MAX_LINE_LENGTH = 65;

export function CollapsedText({ text, lineCount, label }: CollapsedTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > lineCount * MAX_LINE_LENGTH || text.split("\n").length > lineCount;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      <Text
        variant="callout"
        numberOfLines={isCollapsed ? lineCount : undefined}
        selectable={!isCollapsed}
      >
        {isCollapsed ? text.replaceAll(/\n+/g, "\n") : text}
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

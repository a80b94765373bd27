import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoryAlertList } from "@/components/inbox/story-alert-list";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { describeOutcome, describeReason, formatUpdateCount } from "@/lib/alerts/inbox-labels";
import type { InboxEntry } from "@/lib/api/types";

/** The reason and the delivery in one row, which expands to every alert of the story. */
export function InboxCardFooter({ entry }: { entry: InboxEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const reason = describeReason(entry);
  const outcome = describeOutcome(entry);

  return (
    <>
      <Touchable
        aria-label={compact([formatUpdateCount(entry), reason.text, outcome.text]).join(", ")}
        aria-expanded={isExpanded}
        accessibilityHint="Shows each alert and its rule"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon name={reason.icon} size={18} color={reason.color} />
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" numberOfLines={3} style={styles.text}>
            {reason.text}
          </Text>
          <Text
            variant="caption"
            color={outcome.hasFailed ? "high" : "secondaryText"}
            style={styles.text}
          >
            {outcome.text}
          </Text>
        </View>
        <Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={16} color="secondaryText" />
      </Touchable>
      {isExpanded && <StoryAlertList entry={entry} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The margins extend the target over the padding of the card's footer.
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: theme.minTouchSize,
    marginTop: -10,
    marginBottom: -12,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  text: { flexShrink: 1 },
}));

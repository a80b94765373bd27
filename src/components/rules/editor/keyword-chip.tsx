import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatKeyword, getKeywordText, isCveId, isWholeWord } from "@/lib/rules/keywords";

interface KeywordChipProps {
  keyword: string;
  onToggleWholeWord: () => void;
  onRemove: () => void;
}

/** Widens the 32-point cross to a 44-point target. */
const REMOVE_HIT_SLOP = { left: 6, right: 6 };

/** One pill with two controls: the text switches whole-word matching and the cross removes it. */
export function KeywordChip({
  keyword,
  onToggleWholeWord,
  onRemove,
}: KeywordChipProps): ReactElement {
  const text = getKeywordText(keyword);
  return (
    <View style={styles.chip}>
      <View style={styles.fill} />
      {isCveId(keyword) ? (
        <View style={styles.label}>
          <Text variant="callout" typeface="mono" numberOfLines={1}>
            {text.toUpperCase()}
          </Text>
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isWholeWord(keyword)}
          aria-label={`Match ${text} as a whole word`}
          onPress={onToggleWholeWord}
          style={styles.label}
        >
          <Text variant="callout" weight="medium" numberOfLines={1}>
            {formatKeyword(keyword)}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={`Remove ${text}`}
        hitSlop={REMOVE_HIT_SLOP}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <Icon name="close" size={15} color="text" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: { flexDirection: "row", maxWidth: "100%", minHeight: theme.minTouchSize },
  fill: {
    position: "absolute",
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.mutedFill,
  },
  label: {
    flexShrink: 1,
    justifyContent: "center",
    minWidth: theme.minTouchSize,
    paddingLeft: 12,
    paddingVertical: 10,
  },
  removeButton: { width: 32, alignItems: "center", justifyContent: "center", paddingRight: 2 },
}));

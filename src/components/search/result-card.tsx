import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HighlightedText } from "@/components/items/highlighted-text";
import { ItemCard } from "@/components/items/item-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MATCH_TYPE_DETAILS } from "@/constants/match-types";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import type { Schemas } from "@/lib/api/types";
import { getMatchSnippet } from "@/lib/search/match-snippet";

function FrameworkReason({ match }: { match: Schemas["FrameworkMatch"] }): ReactElement {
  const { getFrameworkName } = useFilterNames();
  return (
    <View style={styles.reason}>
      <Icon name="compliance" size={17} color="accent" />
      <View style={styles.reasonTexts}>
        <Text variant="caption" weight="semibold">
          {getFrameworkName(match.id)}
          {match.control && ` · ${match.control.id} ${match.control.title}`}
        </Text>
        <Text variant="caption" color="secondaryText">
          {MATCH_TYPE_DETAILS[match.matchType].label}: {match.evidence}
        </Text>
      </View>
    </View>
  );
}

interface ResultCardProps {
  result: Schemas["SearchResult"];
  /** The words of the query, as the server parsed them. */
  words: string[];
  onPress: () => void;
}

/** An item with whatever explains its match beyond the title. */
export function ResultCard({ result, words, onPress }: ResultCardProps): ReactElement {
  const snippet = getMatchSnippet(result, words);
  const hasFooter = snippet !== null || result.frameworkMatches.length > 0;
  return (
    <ItemCard
      item={result}
      highlightTerms={words}
      onPress={onPress}
      footer={
        hasFooter && (
          <View style={styles.footer}>
            {snippet && (
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                <HighlightedText text={snippet} terms={words} />
              </Text>
            )}
            {result.frameworkMatches.map((match) => (
              <FrameworkReason key={match.id} match={match} />
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  reason: { flexDirection: "row", gap: 8 },
  reasonTexts: { flex: 1 },
});

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MatchReason } from "@/components/frameworks/match-reason";
import { HighlightedText } from "@/components/items/highlighted-text";
import { ItemCard } from "@/components/items/item-card";
import { Text } from "@/components/ui/text";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import type { Schemas } from "@/lib/api/types";
import { getMatchSnippet } from "@/lib/search/match-snippet";

function FrameworkReason({ match }: { match: Schemas["FrameworkMatch"] }): ReactElement {
  const { getFrameworkName } = useFilterNames();
  return (
    <View style={styles.reason}>
      <Text variant="label" color="secondaryText">
        {getFrameworkName(match.id)}
      </Text>
      <MatchReason match={match} />
    </View>
  );
}

interface ResultCardProps {
  result: Schemas["SearchResult"];
  /** The words of the query, as the server parsed them. */
  words: string[];
  onPress: () => void;
}

/** An item with a snippet of any match outside its title. */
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
  reason: { gap: 4 },
});

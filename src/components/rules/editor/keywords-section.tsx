import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FieldError } from "@/components/rules/editor/field-error";
import { KeywordConflictWarning } from "@/components/rules/editor/keyword-conflict-warning";
import { KeywordInput } from "@/components/rules/editor/keyword-input";
import { KeywordProductOffer, TypedProductOffer } from "@/components/rules/editor/product-offer";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { useKeywordSuggestions } from "@/hooks/rules/use-keyword-suggestions";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { addKeywords, findShortKeyword, toggleWholeWord } from "@/lib/rules/keywords";
import { MAX_KEYWORD_COUNT } from "@/lib/rules/rule-form";

function getHint(hasKeywords: boolean, hasProducts: boolean): string {
  if (hasKeywords) {
    return "Looks in titles, summaries and affected products. Quotes mean a whole word; tap a keyword to switch.";
  }
  return hasProducts
    ? "Optional. With keywords, an item must affect one of the products above and also contain a keyword."
    : "Looks in titles, summaries and affected products. Separate keywords with commas, or add none to match every topic.";
}

export function KeywordsSection(): ReactElement {
  const { value: draft, setValue: setDraft, error } = useRuleField("keywords");
  const { chips, pendingText } = draft;
  const suggestions = useKeywordSuggestions(pendingText);
  const hasFollows = useRuleField("includesFollowedProducts").value;
  const hasProducts = useRuleField("products").value.length > 0 || hasFollows;
  const shortKeyword = findShortKeyword(chips);

  function renderHelp(): ReactElement | null {
    if (error) return <FieldError message={error} />;
    if (suggestions.names.length > 0) {
      return (
        <ChipGroup isScrollable>
          {suggestions.names.map((name) => (
            <Chip
              key={name}
              label={name}
              icon="add"
              onPress={() => setDraft({ chips: addKeywords(chips, name), pendingText: "" })}
            />
          ))}
        </ChipGroup>
      );
    }
    if (suggestions.products.length > 0) return null;
    if (shortKeyword) {
      return (
        <Banner
          icon="keyword"
          message={`“${shortKeyword}” is short, so it also matches inside longer words.`}
          action={{
            label: "Whole word",
            onPress: () => setDraft({ ...draft, chips: toggleWholeWord(chips, shortKeyword) }),
          }}
        />
      );
    }
    return (
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {getHint(chips.length > 0, hasProducts)}
      </Text>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Keywords"
        accessory={chips.length > 0 && `${chips.length}/${MAX_KEYWORD_COUNT}`}
      />
      <KeywordInput
        name="keywords"
        label="Add a keyword"
        placeholder="Topic, vendor or CVE id"
        idleBorderColor="card"
      />
      <KeywordConflictWarning />
      {suggestions.products.length > 0 ? (
        <TypedProductOffer products={suggestions.products} />
      ) : (
        <KeywordProductOffer />
      )}
      {hasProducts && chips.length > 0 && (
        <Banner
          tone="medium"
          icon="filter"
          title="Products and keywords must both match"
          message="A flaw in these products alerts only if it also has a keyword. For either, make two rules."
        />
      )}
      {renderHelp()}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 6 },
  hint: { paddingHorizontal: theme.spacing.gutter },
}));

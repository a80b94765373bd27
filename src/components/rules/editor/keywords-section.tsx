import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FieldError } from "@/components/rules/editor/field-error";
import { KeywordConflictWarning } from "@/components/rules/editor/keyword-conflict-warning";
import { KeywordInput } from "@/components/rules/editor/keyword-input";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { useKeywordSuggestions } from "@/hooks/rules/use-keyword-suggestions";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { addKeywords, findShortKeyword, toggleWholeWord } from "@/lib/rules/keywords";
import { MAX_KEYWORD_COUNT } from "@/lib/rules/rule-form";

export function KeywordsSection(): ReactElement {
  const { value: draft, setValue: setDraft, error } = useRuleField("keywords");
  const { chips, pendingText } = draft;
  const suggestions = useKeywordSuggestions(pendingText);
  const shortKeyword = findShortKeyword(chips);

  function renderHelp(): ReactElement {
    if (error) return <FieldError message={error} />;
    if (suggestions.length > 0) {
      return (
        <ChipGroup isScrollable>
          {suggestions.map((name) => (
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
        {chips.length > 0
          ? "Looks in titles, summaries and affected products. Quotes mean a whole word; tap a keyword to switch."
          : "Looks in titles, summaries and affected products. Separate keywords with commas, or add none to match every topic."}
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
        placeholder="Product, vendor or CVE id"
        idleBorderColor="card"
      />
      <KeywordConflictWarning />
      {renderHelp()}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 6 },
  hint: { paddingHorizontal: theme.spacing.gutter },
}));

import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { KeywordChip } from "@/components/rules/editor/keyword-chip";
import { useInputAppearance } from "@/components/ui/use-input-appearance";
import type { ColorName } from "@/constants/theme";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/typography";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { addKeywords, KEYWORD_SEPARATOR_PATTERN, toggleWholeWord } from "@/lib/rules/keywords";
import type { KeywordFieldName } from "@/lib/rules/rule-form";

interface KeywordInputProps {
  name: KeywordFieldName;
  label: string;
  /** Shown while there is no chip. */
  placeholder: string;
  idleBorderColor: ColorName;
}

const IDLE_INPUT_MIN_WIDTH = 52;
const TYPING_INPUT_MIN_WIDTH = 150;

/** A box of keyword chips that ends in a text input. */
export function KeywordInput({
  name,
  label,
  placeholder,
  idleBorderColor,
}: KeywordInputProps): ReactElement {
  const inputAppearance = useInputAppearance();
  const { value: draft, setValue: setDraft, error } = useRuleField(name);
  const [isFocused, setIsFocused] = useState(false);
  const { chips, pendingText } = draft;
  const validBorderColor = isFocused ? "accent" : idleBorderColor;

  function commitText(text: string): void {
    setDraft({ chips: addKeywords(chips, text), pendingText: "" });
  }

  function handleChangeText(text: string): void {
    if (KEYWORD_SEPARATOR_PATTERN.test(text)) commitText(text);
    else setDraft({ chips, pendingText: text });
  }

  return (
    <View style={styles.box(error ? "critical" : validBorderColor)}>
      {chips.map((keyword) => (
        <KeywordChip
          key={keyword}
          keyword={keyword}
          onToggleWholeWord={() => setDraft({ ...draft, chips: toggleWholeWord(chips, keyword) })}
          onRemove={() => setDraft({ ...draft, chips: chips.filter((chip) => chip !== keyword) })}
        />
      ))}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? "Commas and new lines separate keywords"}
        value={pendingText}
        placeholder={chips.length > 0 ? "Add…" : placeholder}
        {...inputAppearance}
        // A single-line input would replace the new lines of a pasted list with spaces.
        multiline
        numberOfLines={1}
        submitBehavior="submit"
        returnKeyType="next"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleChangeText}
        onSubmitEditing={() => commitText(pendingText)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input(pendingText === "" ? IDLE_INPUT_MIN_WIDTH : TYPING_INPUT_MIN_WIDTH)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (borderColor: ColorName) => ({
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: theme.radius.list,
    borderCurve: "continuous",
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.card,
  }),
  input: (minWidth: number) => ({
    flex: 1,
    minWidth,
    minHeight: theme.minTouchSize,
    paddingHorizontal: 2,
    paddingTop: 11,
    paddingBottom: 11,
    // The box's border is the focus indicator.
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: theme.colors.text,
  }),
}));

import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { TextField } from "@/components/ui/text-field";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { addExclusions } from "@/lib/search/filters";
import { toggleValue } from "@/lib/toggle-value";

interface ExclusionFilterProps extends FilterProps {
  /** Typed text that is not a chip yet. */
  pendingText: string;
  onChangePendingText: (text: string) => void;
  error: string | undefined;
}

export function ExclusionFilter({
  filters,
  onChange,
  pendingText,
  onChangePendingText,
  error,
}: ExclusionFilterProps): ReactElement {
  const { isLocked } = useFeatureGate("exclusions");

  function commitText(text: string): void {
    onChange(addExclusions(filters, text));
    onChangePendingText("");
  }

  function removeKeyword(keyword: string): void {
    onChange({ ...filters, excludeKeyword: toggleValue(filters.excludeKeyword, keyword) });
  }

  const keywordChips = filters.excludeKeyword.map((keyword) => (
    <Chip
      key={keyword}
      label={keyword}
      isRemovable
      isLocked={isLocked}
      onPress={() => removeKeyword(keyword)}
    />
  ));
  if (isLocked) {
    return (
      <FilterSection title="Exclusions" isLocked>
        <ChipGroup>
          {keywordChips}
          <Chip label="Exclude words" isLocked onPress={() => openPaywall("exclusions")} />
        </ChipGroup>
      </FilterSection>
    );
  }
  return (
    <FilterSection title="Exclusions" hint="Whole words only: excluding AI keeps “airline”.">
      <ChipGroup>{keywordChips}</ChipGroup>
      <TextField
        label="Exclude words"
        isLabelHidden
        placeholder="Add a word or phrase to leave out"
        error={error}
        value={pendingText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => (text.includes(",") ? commitText(text) : onChangePendingText(text))}
        onSubmitEditing={() => commitText(pendingText)}
      />
    </FilterSection>
  );
}

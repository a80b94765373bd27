import type { ReactElement } from "react";

import { ExploitationRow } from "@/components/rules/editor/exploitation-row";
import { KeywordConflictWarning } from "@/components/rules/editor/keyword-conflict-warning";
import { KeywordInput } from "@/components/rules/editor/keyword-input";
import { OptionList, OptionListPlaceholder } from "@/components/rules/editor/option-list";
import { PaidSwitchRow } from "@/components/rules/editor/paid-switch-row";
import { PickerRow } from "@/components/rules/editor/picker-row";
import { SourcesRow } from "@/components/rules/editor/sources-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { getFrameworkIcon } from "@/constants/framework-icons";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { formatEpssThreshold } from "@/lib/format/scores";
import { formatKeyword } from "@/lib/rules/keywords";
import { getDraftKeywords } from "@/lib/rules/rule-form";
import { formatSelection, getShortNames } from "@/lib/rules/rule-labels";
import { toggleValue } from "@/lib/toggle-value";

const MIN_EPSS_OPTIONS = [null, 0.01, 0.05, 0.1, 0.25, 0.5, 0.75, 0.9];

function formatEpssOption(minEpss: number | null): string {
  return minEpss === null ? "Any" : formatEpssThreshold(minEpss);
}

function ExcludedKeywordsRow(): ReactElement {
  const { value: draft, error } = useRuleField("excludeKeywords");
  const gate = useFeatureGate("exclusions");
  return (
    <PickerRow
      title="Excluded keywords"
      icon="exclude"
      iconTone="neutral"
      value={formatSelection(getDraftKeywords(draft).map(formatKeyword), "keyword", "None")}
      description="An item with any of these in its title, summary or affected products doesn't alert. Quotes mean a whole word; tap a keyword to switch."
      error={error}
      gate={gate}
    >
      <KeywordInput
        name="excludeKeywords"
        label="Add an excluded keyword"
        placeholder="webinar, sponsored"
        idleBorderColor="separator"
      />
      <KeywordConflictWarning />
    </PickerRow>
  );
}

function MinEpssRow(): ReactElement {
  const { value: minEpss, setValue, error } = useRuleField("minEpss");
  const gate = useFeatureGate("min_epss");
  return (
    <PickerRow
      title="EPSS at least"
      icon="trendUp"
      value={formatEpssOption(minEpss)}
      description="EPSS is the chance that a vulnerability is exploited in the next 30 days. The rule also alerts when a score rises past your minimum, and anything known to be exploited always passes."
      error={error}
      gate={gate}
      sheetHeight="50%"
    >
      <ChipGroup>
        {MIN_EPSS_OPTIONS.map((option) => (
          <Chip
            key={String(option)}
            label={formatEpssOption(option)}
            icon={option === minEpss ? "check" : undefined}
            isSelected={option === minEpss}
            onPress={() => setValue(option)}
          />
        ))}
      </ChipGroup>
    </PickerRow>
  );
}

function FrameworksRow(): ReactElement {
  const { value: frameworkIds, setValue, error } = useRuleField("frameworks");
  const gate = useFeatureGate("frameworks");
  const query = useFrameworks();
  return (
    <PickerRow
      title="Frameworks"
      icon="compliance"
      iconTone="low"
      value={formatSelection(getShortNames(frameworkIds, query.data), "framework", "Any")}
      description="Alert only on items that are relevant to one of the frameworks you select."
      error={error}
      gate={gate}
      onClear={frameworkIds.length > 0 ? () => setValue([]) : undefined}
    >
      {query.data ? (
        <OptionList>
          {query.data.map(({ id, shortName, subject }) => (
            <ListRow
              key={id}
              icon={getFrameworkIcon(id)}
              title={shortName}
              subtitle={subject}
              isChecked={frameworkIds.includes(id)}
              onPress={() => setValue(toggleValue(frameworkIds, id))}
            />
          ))}
        </OptionList>
      ) : (
        <OptionListPlaceholder query={query} />
      )}
    </PickerRow>
  );
}

export function ConditionsSection(): ReactElement {
  const productsOnly = useRuleField("productsOnly");
  return (
    <ListSection title="Narrow it down">
      <SourcesRow />
      <ExcludedKeywordsRow />
      <ExploitationRow />
      <MinEpssRow />
      <FrameworksRow />
      <PaidSwitchRow
        featureId="product_keywords"
        title="Affected products only"
        subtitle="Keywords skip titles and summaries"
        icon="product"
        iconTone="medium"
        isOn={productsOnly.value}
        onChange={productsOnly.setValue}
      />
    </ListSection>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { OptionChips } from "@/components/search/filters/option-chips";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { MATCH_TYPE_DETAILS, MATCH_TYPES } from "@/constants/match-types";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { setFrameworks } from "@/lib/search/filters";
import { toggleValue } from "@/lib/toggle-value";

export function FrameworkFilter({ filters, onChange }: FilterProps): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("frameworks");
  const frameworks = useFrameworks();
  const pinnedFirstOptions = frameworks.data
    ?.map(({ id, shortName, isPinned }) => ({ id, name: shortName, isPinned }))
    .sort((first, second) => Number(second.isPinned) - Number(first.isPinned));
  const chosenFrameworks = frameworks.data?.filter(({ id }) => filters.framework.includes(id));
  // A checked match type stays listed, so that it can be unchecked.
  const offeredMatchTypes = MATCH_TYPES.filter(
    (matchType) =>
      filters.matchType.includes(matchType) ||
      (chosenFrameworks?.some(({ matchTypes }) => matchTypes.includes(matchType)) ?? true),
  );

  function toggleFramework(frameworkId: string): void {
    onChange(setFrameworks(filters, toggleValue(filters.framework, frameworkId)));
  }

  return (
    <>
      <FilterSection title="Frameworks" isLocked={isLocked}>
        <OptionChips
          request={frameworks}
          options={pinnedFirstOptions}
          pluralName="frameworks"
          selectedIds={filters.framework}
          isLocked={isLocked}
          onToggle={(frameworkId) => guardAction(() => toggleFramework(frameworkId))()}
        />
      </FilterSection>
      {filters.framework.length > 0 && !isLocked && (
        <FilterSection title="Kind of match">
          <View style={styles.rows}>
            {offeredMatchTypes.map((matchType) => {
              const { label, icon, explanation } = MATCH_TYPE_DETAILS[matchType];
              const isChecked = filters.matchType.includes(matchType);
              return (
                <ListRow
                  key={matchType}
                  title={label}
                  subtitle={explanation}
                  icon={icon}
                  isChecked={isChecked}
                  trailing={!isChecked && <Icon name="circle" color="secondaryText" />}
                  onPress={() =>
                    onChange({ ...filters, matchType: toggleValue(filters.matchType, matchType) })
                  }
                />
              );
            })}
          </View>
        </FilterSection>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // A row has its own gutters.
  rows: { marginHorizontal: -theme.spacing.gutter },
}));

import { useState, type ReactElement } from "react";

import { OptionList, OptionListPlaceholder } from "@/components/rules/editor/option-list";
import { PickerRow } from "@/components/rules/editor/picker-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Monogram } from "@/components/ui/monogram";
import { TextField } from "@/components/ui/text-field";
import { SOURCE_TYPE_LABELS, SOURCE_TYPES } from "@/constants/source-types";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { useSources } from "@/hooks/sources/use-sources";
import type { Schemas } from "@/lib/api/types";
import { formatSelection, getShortNames } from "@/lib/rules/rule-labels";
import { toggleValue } from "@/lib/toggle-value";

type Source = Schemas["Source"];

function SourceGroup({ title, sources }: { title: string; sources: Source[] }): ReactElement {
  const { value: sourceIds, setValue } = useRuleField("sourceIds");
  const groupIds = sources.map(({ id }) => id);
  const otherIds = sourceIds.filter((id) => !groupIds.includes(id));
  const isGroupSelected = groupIds.every((id) => sourceIds.includes(id));
  const actionLabel = isGroupSelected ? "Deselect all" : "Select all";
  return (
    <OptionList
      title={title}
      accessory={
        <Button
          variant="plain"
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          onPress={() => setValue(isGroupSelected ? otherIds : [...otherIds, ...groupIds])}
        />
      }
    >
      {sources.map(({ id, name, shortName }) => (
        <ListRow
          key={id}
          title={name}
          leading={<Monogram name={shortName} />}
          isChecked={sourceIds.includes(id)}
          onPress={() => setValue(toggleValue(sourceIds, id))}
        />
      ))}
    </OptionList>
  );
}

function SourcePicker({ sources }: { sources: Source[] }): ReactElement {
  const [searchText, setSearchText] = useState("");
  const term = searchText.trim().toLowerCase();
  const matches = sources.filter(({ name, shortName }) =>
    `${name} ${shortName}`.toLowerCase().includes(term),
  );
  const groups = SOURCE_TYPES.map((type) => ({
    title: SOURCE_TYPE_LABELS[type],
    sources: matches.filter((source) => source.type === type),
  })).filter((group) => group.sources.length > 0);

  return (
    <>
      <TextField
        label="Search sources"
        isLabelHidden
        placeholder="Search sources"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {groups.map((group) => (
        <SourceGroup key={group.title} {...group} />
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="search"
          title="No source has that name"
          action={{ label: "Show all sources", onPress: () => setSearchText("") }}
        />
      )}
    </>
  );
}

export function SourcesRow(): ReactElement {
  const { value: sourceIds, setValue, error } = useRuleField("sourceIds");
  const query = useSources();
  const sources = query.data?.filter(({ publishesItems }) => publishesItems);
  const allLabel = sources ? `All ${sources.length}` : "All";
  return (
    <PickerRow
      title="Sources"
      icon="source"
      iconTone="low"
      value={formatSelection(getShortNames(sourceIds, sources), "source", allLabel)}
      description={
        sourceIds.length > 0
          ? `${sourceIds.length} selected. Only their items alert.`
          : "None selected, so every source alerts."
      }
      error={error}
      onClear={sourceIds.length > 0 ? () => setValue([]) : undefined}
    >
      {sources ? <SourcePicker sources={sources} /> : <OptionListPlaceholder query={query} />}
    </PickerRow>
  );
}

import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { OptionChips } from "@/components/search/filters/option-chips";
import { useTags } from "@/hooks/items/use-tags";
import { toggleValue } from "@/lib/toggle-value";

export function TagFilter({ filters, onChange }: FilterProps): ReactElement {
  const tags = useTags();
  return (
    <FilterSection title="Tags">
      <OptionChips
        request={tags}
        options={tags.data}
        pluralName="tags"
        selectedIds={filters.tag}
        onToggle={(tagId) => onChange({ ...filters, tag: toggleValue(filters.tag, tagId) })}
      />
    </FilterSection>
  );
}

import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/errors";

interface OptionChipsProps {
  /** The query that loads `options`. */
  request: Pick<UseQueryResult, "error" | "refetch">;
  options: { id: string; name: string }[] | undefined;
  selectedIds: string[];
  onToggle: (id: string) => void;
  /** The options' plural noun in the chip that expands them: "All 15 frameworks". */
  pluralName: string;
  isLocked?: boolean;
}

const COLLAPSED_OPTION_COUNT = 4;

/** Chips for a long list from the server. Until expanded, only the first and the selected show. */
export function OptionChips({
  request,
  options,
  selectedIds,
  onToggle,
  pluralName,
  isLocked = false,
}: OptionChipsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!options && request.error) {
    const action = { label: "Try again", onPress: () => void request.refetch() };
    return <Banner tone="neutral" message={getErrorMessage(request.error)} action={action} />;
  }
  if (!options) {
    return (
      <SkeletonGroup>
        <Skeleton width="80%" height={34} radius={17} />
      </SkeletonGroup>
    );
  }

  const visibleOptions = options.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || selectedIds.includes(id),
  );
  return (
    <ChipGroup>
      {visibleOptions.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={selectedIds.includes(id)}
          isLocked={isLocked}
          onPress={() => onToggle(id)}
        />
      ))}
      {options.length > COLLAPSED_OPTION_COUNT && (
        <Chip
          icon={isExpanded ? "chevronUp" : "chevronDown"}
          label={isExpanded ? `Fewer ${pluralName}` : `All ${options.length} ${pluralName}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChipGroup>
  );
}

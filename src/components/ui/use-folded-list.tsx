import { useState, type ReactElement } from "react";

import { DisclosureButton } from "@/components/ui/disclosure-button";

interface FoldedList<Item> {
  visibleItems: Item[];
  /** Unfolds and folds the list. Null when every item fits. */
  disclosure: ReactElement | null;
}

/** Shows the first `foldedCount` of `items` until asked. A button never hides a single item. */
export function useFoldedList<Item>(
  items: Item[],
  foldedCount: number,
  label: string,
): FoldedList<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= foldedCount + 1) return { visibleItems: items, disclosure: null };
  return {
    visibleItems: isExpanded ? items : items.slice(0, foldedCount),
    disclosure: <DisclosureButton label={label} isExpanded={isExpanded} onChange={setIsExpanded} />,
  };
}

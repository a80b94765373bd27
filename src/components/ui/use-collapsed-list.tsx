import { useState, type ReactElement } from "react";

import { DisclosureButton } from "@/components/ui/disclosure-button";

interface CollapsedList<Item> {
  visibleItems: Item[];
  /** Expands and collapses the list. Null when every item fits. */
  disclosure: ReactElement | null;
}

/** Shows the first `collapsedCount` of `items` until expanded. A button never hides a single item. */
export function useCollapsedList<Item>(
  items: Item[],
  collapsedCount: number,
  label: string,
): CollapsedList<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= collapsedCount + 1) return { visibleItems: items, disclosure: null };
  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    disclosure: <DisclosureButton label={label} isExpanded={isExpanded} onChange={setIsExpanded} />,
  };
}

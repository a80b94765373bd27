import type { ReactElement } from "react";

import type { SearchBarProps } from "@/services/navigation-chrome";
import { useServices } from "@/services/services";

/** The search field of the screen's header. Render it before the screen's list, as its sibling. */
export function SearchBar(props: SearchBarProps): ReactElement {
  const { chrome } = useServices();
  return <chrome.SearchBar {...props} />;
}

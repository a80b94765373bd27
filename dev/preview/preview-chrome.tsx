import { ViewSearchBar } from "@/components/navigation/view-search-bar";
import { ViewToolbar } from "@/components/navigation/view-toolbar";
import type { NavigationChrome } from "@/services/navigation-chrome";

import { FloatingTabs } from "./floating-tabs";
import { StackHeader } from "./stack-header";

/**
 * Bars drawn with views, for the browser preview and screen tests, where native bars do not render.
 */
export const previewChrome: NavigationChrome = {
  Tabs: FloatingTabs,
  Toolbar: ViewToolbar,
  SearchBar: ViewSearchBar,
  renderHeader: (headerProps) => <StackHeader {...headerProps} />,
};

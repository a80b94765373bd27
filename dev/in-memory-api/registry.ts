import { accountHandlers } from "./features/account";
import { alertHandlers, createAlertsState, type AlertsState } from "./features/alerts";
import { bookmarkHandlers, createBookmarksState, type BookmarksState } from "./features/bookmarks";
import {
  complianceHandlers,
  createComplianceState,
  type ComplianceState,
} from "./features/compliance";
import { createCvesState, cveHandlers, type CvesState } from "./features/cves";
import { createDigestState, digestHandlers, type DigestState } from "./features/digest";
import {
  createFrameworksState,
  frameworkHandlers,
  type FrameworksState,
} from "./features/frameworks";
import { createItemsState, itemHandlers, type ItemsState } from "./features/items";
import { createOrgsState, orgHandlers, type OrgsState } from "./features/orgs";
import { createProductsState, productHandlers, type ProductsState } from "./features/products";
import {
  createQuietHoursState,
  quietHoursHandlers,
  type QuietHoursState,
} from "./features/quiet-hours";
import { createRulesState, ruleHandlers, type RulesState } from "./features/rules";
import { createSearchState, searchHandlers, type SearchState } from "./features/search";
import { createSessionState, sessionHandlers, type SessionState } from "./features/session";
import { createSourcesState, sourceHandlers, type SourcesState } from "./features/sources";
import { createStoriesState, storyHandlers, type StoriesState } from "./features/stories";
import { createTasksState, taskHandlers, type TasksState } from "./features/tasks";
import type { Handlers } from "./handler";

export type ApiState = ItemsState &
  StoriesState &
  CvesState &
  SessionState &
  OrgsState &
  FrameworksState &
  ComplianceState &
  ProductsState &
  TasksState &
  RulesState &
  SearchState &
  AlertsState &
  BookmarksState &
  DigestState &
  QuietHoursState &
  SourcesState;

export function createApiState(): ApiState {
  return {
    ...createItemsState(),
    ...createStoriesState(),
    ...createCvesState(),
    ...createSessionState(),
    ...createOrgsState(),
    ...createFrameworksState(),
    ...createComplianceState(),
    ...createProductsState(),
    ...createTasksState(),
    ...createRulesState(),
    ...createSearchState(),
    ...createAlertsState(),
    ...createBookmarksState(),
    ...createDigestState(),
    ...createQuietHoursState(),
    ...createSourcesState(),
  };
}

export const apiHandlers: Handlers<ApiState> = {
  ...itemHandlers,
  ...storyHandlers,
  ...cveHandlers,
  ...sessionHandlers,
  ...orgHandlers,
  ...frameworkHandlers,
  ...complianceHandlers,
  ...productHandlers,
  ...taskHandlers,
  ...ruleHandlers,
  ...searchHandlers,
  ...alertHandlers,
  ...bookmarkHandlers,
  ...accountHandlers,
  ...digestHandlers,
  ...quietHoursHandlers,
  ...sourceHandlers,
};

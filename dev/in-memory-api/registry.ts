import { accountHandlers } from "./features/account";
import { alertHandlers, createAlertsState } from "./features/alerts";
import { complianceHandlers, createComplianceState } from "./features/compliance";
import { createCvesState, cveHandlers } from "./features/cves";
import { createDigestState, digestHandlers } from "./features/digest";
import { createFrameworksState, frameworkHandlers } from "./features/frameworks";
import { createItemsState, itemHandlers } from "./features/items";
import { createOrgsState, orgHandlers } from "./features/orgs";
import { createRulesState, ruleHandlers } from "./features/rules";
import { createSearchState, searchHandlers } from "./features/search";
import { createSessionState, sessionHandlers } from "./features/session";
import { createSourcesState, sourcesHandlers } from "./features/sources";
import type { Handlers } from "./handler";

export function createApiState() {
  return {
    ...createItemsState(),
    ...createCvesState(),
    ...createSessionState(),
    ...createOrgsState(),
    ...createFrameworksState(),
    ...createComplianceState(),
    ...createRulesState(),
    ...createSearchState(),
    ...createAlertsState(),
    ...createDigestState(),
    ...createSourcesState(),
  };
}

export type ApiState = ReturnType<typeof createApiState>;

export const apiHandlers: Handlers<ApiState> = {
  ...itemHandlers,
  ...cveHandlers,
  ...sessionHandlers,
  ...orgHandlers,
  ...frameworkHandlers,
  ...complianceHandlers,
  ...ruleHandlers,
  ...searchHandlers,
  ...alertHandlers,
  ...accountHandlers,
  ...digestHandlers,
  ...sourcesHandlers,
};

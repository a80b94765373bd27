import { accountRoutes } from "./features/account/routes.ts";
import { alertRoutes } from "./features/alerts/routes.ts";
import { authRoutes } from "./features/auth/routes.ts";
import { billingRoutes } from "./features/billing/routes.ts";
import { bookmarkRoutes } from "./features/bookmarks/routes.ts";
import { complianceRoutes } from "./features/compliance/routes.ts";
import { cveRoutes } from "./features/cves/routes.ts";
import { digestRoutes } from "./features/digests/routes.ts";
import { epssRoutes } from "./features/epss/routes.ts";
import { followRoutes } from "./features/follows/routes.ts";
import { frameworkRoutes } from "./features/frameworks/routes.ts";
import { itemRoutes } from "./features/items/routes.ts";
import { legalRoutes } from "./features/legal/routes.ts";
import { orgRoutes } from "./features/orgs/routes.ts";
import { ruleRoutes } from "./features/rules/routes.ts";
import { searchRoutes } from "./features/search/routes.ts";
import { shareRoutes } from "./features/share/routes.ts";
import { sourceRoutes } from "./features/sources/routes.ts";
import { storyRoutes } from "./features/stories/routes.ts";
import { taskRoutes } from "./features/tasks/routes.ts";
import { healthRoute } from "./http/health-route.ts";
import type { Route } from "./http/route.ts";

/** Express matches in order, so `/items/search` must precede `/items/{id}`. */
export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...accountRoutes,
  ...sourceRoutes,
  ...cveRoutes,
  ...followRoutes,
  ...epssRoutes,
  ...frameworkRoutes,
  ...searchRoutes,
  ...itemRoutes,
  ...storyRoutes,
  ...bookmarkRoutes,
  ...ruleRoutes,
  ...alertRoutes,
  ...digestRoutes,
  ...orgRoutes,
  ...taskRoutes,
  ...complianceRoutes,
  ...billingRoutes,
  ...legalRoutes,
  ...shareRoutes,
];

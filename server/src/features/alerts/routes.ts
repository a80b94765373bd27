import type { Route } from "../../http/route.ts";
import { deviceRoutes } from "./device-routes.ts";
import { inboxRoutes } from "./inbox-routes.ts";
import { quietHoursRoutes } from "./quiet-hours-routes.ts";

export const alertRoutes: Route[] = [...inboxRoutes, ...deviceRoutes, ...quietHoursRoutes];

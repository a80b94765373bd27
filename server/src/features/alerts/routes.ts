import type { Route } from "../../http/route.ts";
import { deviceRoutes } from "./device-routes.ts";
import { inboxRoutes } from "./inbox-routes.ts";

export const alertRoutes: Route[] = [...inboxRoutes, ...deviceRoutes];

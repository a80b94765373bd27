import type { Route } from "../../http/route.ts";
import { sessionRoutes } from "./session-routes.ts";

export const authRoutes: Route[] = [...sessionRoutes];

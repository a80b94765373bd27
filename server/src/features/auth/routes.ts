import type { Route } from "../../http/route.ts";
import { passwordRoutes } from "./password-routes.ts";
import { sessionRoutes } from "./session-routes.ts";
import { twoFactorRoutes } from "./two-factor-routes.ts";

export const authRoutes: Route[] = [...sessionRoutes, ...twoFactorRoutes, ...passwordRoutes];

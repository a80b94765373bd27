import type { Route } from "../../http/route.ts";
import { inviteRoutes } from "./invite-routes.ts";
import { organisationRoutes } from "./organisation-routes.ts";
import { teamRoutes } from "./team-routes.ts";

export const orgRoutes: Route[] = [...organisationRoutes, ...inviteRoutes, ...teamRoutes];

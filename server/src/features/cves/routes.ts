import type { Route } from "../../http/route.ts";

export const cveRoutes: Route[] = [];

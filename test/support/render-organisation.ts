import type { Organisation } from "@/lib/api/types";

import { buildOrganisation } from "../../dev/in-memory-api/features/orgs";
import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { seedOrganisation } from "./account-samples";
import { renderApp } from "./render-app";
import { advanceTime } from "./user-steps";

interface Options {
  route?: string;
  seed?: (api: InMemoryApi) => void;
}

/** Starts the app as a user of an organisation with `overrides`. */
export async function renderOrganisation(
  overrides: Partial<Organisation> = {},
  { route = "/organisation", seed }: Options = {},
) {
  const app = await renderApp({
    route,
    seed: (api) => {
      seedOrganisation(api.state, buildOrganisation(overrides));
      seed?.(api);
    },
  });
  await advanceTime();
  return app;
}

import { screen, within } from "@testing-library/react-native";

import type { Organisation } from "@/lib/api/types";

import { buildOrganisation, setOrganisation } from "../../dev/in-memory-api/features/orgs";
import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { renderApp } from "./render-app";

type App = Awaited<ReturnType<typeof renderApp>>;

interface Options {
  route?: string;
  seed?: (api: InMemoryApi) => void;
}

/** Starts the app as a user of an organisation with `overrides`. */
export function renderOrganisation(
  overrides: Partial<Organisation> = {},
  { route = "/organisation", seed }: Options = {},
) {
  return renderApp({
    route,
    seed: (api) => {
      setOrganisation(api.state, buildOrganisation(overrides));
      seed?.(api);
    },
  });
}

export async function pressButton({ user }: App, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

export async function pressDialogButton({ user }: App, name: string) {
  await user.press(within(await screen.findByTestId("dialog")).getByText(name));
}

export async function fillField({ user }: App, label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

import { screen } from "@testing-library/react-native";

import { buildSource } from "../dev/in-memory-api/features/sources";
import { renderApp } from "./support/render-app";

test("a delayed source is listed as delayed, with its cause", async () => {
  const lastError = "The publisher's site timed out.";
  await renderApp({
    route: "/sources",
    seed: (api) => {
      api.state.sources = [buildSource({ id: "ncsc", name: "NCSC", status: "delayed", lastError })];
    },
  });

  expect(await screen.findByText("Delayed")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^NCSC, The publisher's site timed out/ }),
  ).toBeOnTheScreen();
});

test("a source without recent items shows its last check, not an update", async () => {
  const lastError = "Nothing new for 200 days.";
  await renderApp({
    route: "/sources",
    seed: (api) => {
      api.state.sources = [
        buildSource({
          id: "ncsc",
          name: "NCSC",
          status: "delayed",
          delayKind: "silent",
          lastError,
        }),
      ];
    },
  });

  expect(await screen.findByText(/^Nothing new for 200 days\.\sChecked /)).toBeOnTheScreen();
});

test("the filter hides the sources that do not match", async () => {
  const { user } = await renderApp({ route: "/sources" });
  await screen.findByText("CERT-EU");

  await user.paste(screen.getByPlaceholderText("Filter sources"), " cisco ");

  expect(screen.getByText("Cisco")).toBeOnTheScreen();
  expect(screen.queryByText("CERT-EU")).toBeNull();
});

test("a source opens its homepage", async () => {
  const { user, services } = await renderApp({ route: "/sources" });

  await user.press(await screen.findByRole("button", { name: /^CERT-EU/ }));

  expect(services.openLink).toHaveBeenCalledWith("https://cert-eu.example.com/");
});

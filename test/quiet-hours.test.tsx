import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { renderApp } from "./support/render-app";
import { setSwitch } from "./support/user-steps";

async function renderQuietHours(
  fields: Partial<Schemas["QuietHours"]> = {},
  route = "/quiet-hours",
) {
  const app = await renderApp({
    route,
    seed: (api) => Object.assign(api.state.quietHours, fields),
  });
  await screen.findAllByRole("switch");
  return app;
}

test("Settings shows the hours and opens their screen", async () => {
  const { user } = await renderQuietHours({ enabled: true }, "/settings");

  await user.press(await screen.findByText("22:00 to 07:00, except exploited flaws"));

  expect(await screen.findByRole("switch", { name: "Quiet hours" })).toBeChecked();
});

test("switching quiet hours on saves them and shows the schedule", async () => {
  const { api } = await renderQuietHours();

  await setSwitch("Quiet hours", true);

  expect(await screen.findByRole("button", { name: "From, 22:00" })).toBeOnTheScreen();
  await waitFor(() => expect(api.state.quietHours.enabled).toBe(true));
});

test("the start and the end are saved", async () => {
  const { api, user } = await renderQuietHours({ enabled: true });

  await user.press(await screen.findByRole("button", { name: "From, 22:00" }));
  await user.press(screen.getByRole("radio", { name: "23:30" }));
  await user.press(screen.getByRole("button", { name: "Until, 07:00" }));
  await user.press(screen.getByRole("radio", { name: "06:00" }));

  await waitFor(() =>
    expect(api.state.quietHours).toMatchObject({ startTime: "23:30", endTime: "06:00" }),
  );
});

test("a time between two half hours is shown", async () => {
  await renderQuietHours({ enabled: true, endTime: "06:45" });

  expect(await screen.findByRole("button", { name: "Until, 06:45" })).toBeOnTheScreen();
});

test("exploited flaws can be deferred too", async () => {
  const { api } = await renderQuietHours({ enabled: true });

  await setSwitch("Allow exploited flaws", false);

  expect(await screen.findByText(/used in attacks waits until 07:00/)).toBeOnTheScreen();
  await waitFor(() => expect(api.state.quietHours.allowsExploited).toBe(false));
});

test("a change that cannot be saved rolls back", async () => {
  const { api } = await renderQuietHours();
  api.setOffline(true);

  await setSwitch("Quiet hours", true);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByText("Pushes arrive at any hour")).toBeOnTheScreen();
});

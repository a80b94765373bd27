import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { renderApp } from "./support/render-app";

function renderDigest(fields: Partial<Schemas["Digest"]> = {}) {
  return renderApp({
    route: "/digest",
    tier: "pro",
    seed: (api) => Object.assign(api.state.digest, fields),
  });
}

test("a Free user is offered the paywall for digests", async () => {
  const { user, getSearchParams } = await renderApp({ route: "/digest" });

  await user.press(await screen.findByRole("button", { name: "Unlock with Pro" }));

  expect(getSearchParams()).toEqual({ featureId: "digests" });
});

test("frequency, weekday and hour are saved", async () => {
  const { api, user } = await renderDigest();

  await user.press(await screen.findByRole("radio", { name: "Weekly" }));
  await user.press(await screen.findByRole("button", { name: "Day, Monday" }));
  await user.press(screen.getByRole("radio", { name: "Sunday" }));
  await user.press(screen.getByRole("button", { name: "Time, 08:00" }));
  await user.press(screen.getByRole("radio", { name: "00:00" }));

  await waitFor(() =>
    expect(api.state.digest).toMatchObject({ frequency: "weekly", weekday: 7, hour: 0 }),
  );
});

test("the next send is shown in the account's time zone", async () => {
  await renderDigest({
    frequency: "daily",
    timezone: "Pacific/Auckland",
    nextSendAt: "2027-01-10T19:00:00.000Z",
    nextSendDate: "2027-01-11",
  });

  expect(await screen.findByText("Mon 11 Jan, 08:00")).toBeOnTheScreen();
});

test("a change that cannot be saved rolls back", async () => {
  const { api, user } = await renderDigest();
  const dailyOption = await screen.findByRole("radio", { name: "Daily" });
  api.setOffline(true);

  await user.press(dailyOption);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: "Off", checked: true })).toBeOnTheScreen();
});

test("a digest limited to the rules with the email channel says so", async () => {
  await renderDigest({
    coversAllRules: false,
    coveredRules: [{ id: "rule-1", name: "OpenSSL", teamName: null }],
  });

  expect(await screen.findByRole("button", { name: "OpenSSL" })).toBeOnTheScreen();
  expect(screen.getByText(/^Only the rules that have Email digest/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { renderApp } from "./support/render-app";
import { getDialog } from "./support/screen-queries";
import { advanceTime, pressButton, pressDialogButton } from "./support/user-steps";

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

test("a digest limited to the rules with the email channel shows a notice", async () => {
  await renderDigest({
    coversAllRules: false,
    coveredRules: [{ id: "rule-1", name: "OpenSSL", teamName: null }],
  });

  expect(await screen.findByRole("button", { name: "OpenSSL" })).toBeOnTheScreen();
  expect(screen.getByText(/^Only the rules that have Email digest/)).toBeOnTheScreen();
});

test("a team's rule shows its team and does not open the editor", async () => {
  await renderDigest({ coveredRules: [{ id: "rule-1", name: "OpenSSL", teamName: "SOC" }] });

  expect(await screen.findByText("Team: SOC")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /OpenSSL/ })).toBeNull();
});

describe("a stale screen", () => {
  async function chooseHourAfterChange(changes: Partial<Schemas["Digest"]>) {
    const { api } = await renderDigest({ frequency: "daily" });
    await pressButton("Time, 08:00");
    Object.assign(api.state.digest, changes);
    if ("hour" in changes) {
      const detail = "Not saved.";
      api.failNext("PUT /digest", {
        status: 409,
        code: "edit_conflict",
        detail,
        currentValues: changes,
      });
    }
    fireEvent.press(screen.getByRole("radio", { name: "18:00" }));
    await advanceTime();
    return api;
  }

  test("sends only the chosen field, with the value that it showed", async () => {
    const api = await chooseHourAfterChange({ frequency: "off" });

    expect(api.getRequests("PUT /digest")[0]?.body).toEqual({ hour: 18, expected: { hour: 8 } });
  });

  test("shows the conflicting value before replacing it", async () => {
    await chooseHourAfterChange({ hour: 6 });

    expect(getDialog().getByText(/Time: 06:00/)).toBeOnTheScreen();
  });

  test("applies the conflicting value when the user declines", async () => {
    await chooseHourAfterChange({ hour: 6 });

    await pressDialogButton("Keep editing");

    expect(screen.getByRole("button", { name: "Time, 06:00" })).toBeOnTheScreen();
  });
});

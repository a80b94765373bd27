import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/render-app";
import { enterText, pressButton } from "./support/user-steps";

const CODE = "7KQ2M-X9TPD";
const CHANGE = { email: "new@example.com", password: "correct horse" };

function renderWithUnconfirmedEmail(route: string) {
  return renderApp({
    route,
    tier: "pro",
    seed({ state }) {
      state.me.isEmailConfirmed = false;
      Object.assign(state.digest, { frequency: "daily", nextSendDate: "2027-01-11" });
    },
  });
}

async function submitCode() {
  await enterText("Code", CODE);
  await pressButton("Confirm address");
}

async function renderChangeForm(email = CHANGE.email) {
  const app = await renderApp({ route: "/settings" });
  await pressButton("Change email address");
  await enterText("New email", email);
  await enterText("Your password", CHANGE.password);
  return app;
}

describe("confirmation", () => {
  test("the digest shows no date until the address is confirmed", async () => {
    await renderWithUnconfirmedEmail("/digest");

    expect(screen.getByText("Confirm your address first")).toBeOnTheScreen();
    expect(screen.queryByText("Mon 11 Jan, 08:00")).toBeNull();
  });

  test("submitting the code returns to the digest, which shows its date", async () => {
    await renderWithUnconfirmedEmail("/digest");
    await pressButton("Confirm email address");
    await pressButton("Send code");

    await submitCode();

    expect(screen.getByText("Mon 11 Jan, 08:00")).toBeOnTheScreen();
  });

  test("Settings offers no confirmation for a confirmed address", async () => {
    await renderApp({ route: "/settings" });

    expect(screen.getByText("Change email address")).toBeOnTheScreen();
    expect(screen.queryByText("Confirm email address")).toBeNull();
  });

  test("an existing code is accepted without sending another", async () => {
    const { api } = await renderWithUnconfirmedEmail("/confirm-email");
    await pressButton("I already have a code");

    await submitCode();

    expect(api.getRequests("POST /me/email/code")).toEqual([]);
    expect(api.state.me.isEmailConfirmed).toBe(true);
  });

  test("a code that could not be sent shows the cause", async () => {
    const { api } = await renderWithUnconfirmedEmail("/confirm-email");
    api.setOffline(true);

    await pressButton("Send code");

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test("the code form links to the change form for a mistyped address", async () => {
    const { getPathname } = await renderWithUnconfirmedEmail("/confirm-email");

    await pressButton("Use another address");

    expect(getPathname()).toBe("/change-email");
  });
});

describe("change", () => {
  test("Settings shows the new address after its code", async () => {
    const { api } = await renderChangeForm();
    api.setHandler("POST /me/email/confirm", ({ state }) =>
      Object.assign(state.me, { email: CHANGE.email }),
    );
    await pressButton("Send code");

    await submitCode();

    expect(screen.getByText(CHANGE.email)).toBeOnTheScreen();
  });

  test("an address without a top-level domain is rejected", async () => {
    await renderChangeForm("someone@gmail");

    await pressButton("Send code");

    expect(screen.getByText(/^Enter the whole address/)).toBeOnTheScreen();
  });

  test("a new code needs no second password", async () => {
    const { api } = await renderChangeForm();
    await pressButton("Send code");

    await pressButton("Send a new code");

    expect(api.getRequests("POST /me/email/change")).toMatchObject([
      { body: CHANGE },
      { body: CHANGE },
    ]);
  });
});

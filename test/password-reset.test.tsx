import { screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns";

import { renderApp } from "./support/render-app";
import { enterText, pressButton } from "./support/user-steps";

const CREDENTIALS = { email: "analyst@example.com", password: "correct horse" };
const CODE = "7KQ2M-X9TPD";
const CHALLENGE = { challengeToken: "challenge-token" };
const WRONG_CODE = {
  status: 400,
  code: "invalid_request",
  detail: "This code is not right.",
  fieldErrors: { code: "This code is not right." },
};

function createLockedProblem() {
  const retryAt = addMinutes(new Date(), 15).toISOString();
  return { status: 423, code: "account_locked", detail: "Locked.", retryAt };
}

async function renderNewPasswordForm(buttonName = "Send code") {
  const app = await renderApp({
    route: `/reset-password?email=${CREDENTIALS.email}`,
    isSignedIn: false,
  });
  await pressButton(buttonName);
  await enterText("Code", CODE);
  await enterText("New password", CREDENTIALS.password);
  return app;
}

async function signInWhileLocked({ api }: Awaited<ReturnType<typeof renderApp>>, email: string) {
  api.failNext("POST /auth/signin", createLockedProblem());
  await pressButton("Back to sign in");
  await enterText("Email", email);
  await enterText("Password", CREDENTIALS.password);
  await pressButton("Sign in");
}

test("a reset sends the address, the code and the new password", async () => {
  const { api } = await renderNewPasswordForm();

  await pressButton("Set new password");

  expect(api.getRequests("POST /auth/reset/confirm")[0]?.body).toEqual({
    ...CREDENTIALS,
    code: CODE,
  });
});

test("a reset that signs in shows that the password changed", async () => {
  await renderNewPasswordForm();

  await pressButton("Set new password");

  expect(screen.getByText("Password changed")).toBeOnTheScreen();
});

test("with two-factor on, the challenge shows that the password changed", async () => {
  const { api, getPathname } = await renderNewPasswordForm();
  api.setHandler("POST /auth/reset/confirm", () => CHALLENGE);

  await pressButton("Set new password");

  expect(getPathname()).toBe("/challenge");
  expect(screen.getByText("Your password was changed")).toBeOnTheScreen();
});

describe("during a lock", () => {
  async function resetWhileLocked() {
    const app = await renderNewPasswordForm();
    app.api.failNext("POST /auth/reset/confirm", createLockedProblem());
    await pressButton("Set new password");
    return app;
  }

  test("the lock screen shows that the password changed", async () => {
    await resetWhileLocked();

    expect(screen.getByText("Your password was changed")).toBeOnTheScreen();
  });

  test("another reset is not advised, even after another sign-in", async () => {
    await signInWhileLocked(await resetWhileLocked(), " Analyst@example.com");

    expect(screen.getByText("Sign-in is locked")).toBeOnTheScreen();
    expect(screen.queryByText(/Reset it from the sign-in screen/)).toBeNull();
  });

  test("another account is advised to reset", async () => {
    await signInWhileLocked(await resetWhileLocked(), "colleague@example.com");

    expect(screen.getByText(/Reset it from the sign-in screen/)).toBeOnTheScreen();
  });
});

describe("I already have a code", () => {
  test("sends no new code", async () => {
    const { api } = await renderNewPasswordForm("I already have a code");

    expect(api.getRequests("POST /auth/reset/request")).toEqual([]);
  });

  test("needs the address", async () => {
    await renderApp({ route: "/reset-password", isSignedIn: false });

    await pressButton("I already have a code");

    expect(screen.getByText("Enter your email address.")).toBeOnTheScreen();
  });
});

describe("a rejected code", () => {
  async function retryAfterUnknownOutcome() {
    const app = await renderNewPasswordForm();
    app.api.setOffline(true);
    await pressButton("Set new password");
    app.api.setOffline(false);
    app.api.failNext("POST /auth/reset/confirm", WRONG_CODE);
    return app;
  }

  test("is shown beside its field", async () => {
    const { api } = await renderNewPasswordForm();
    api.failNext("POST /auth/reset/confirm", WRONG_CODE);

    await pressButton("Set new password");

    expect(screen.getByText(WRONG_CODE.detail)).toBeOnTheScreen();
  });

  test("that an attempt without a response consumed continues with the new password", async () => {
    const { getPathname } = await retryAfterUnknownOutcome();

    await pressButton("Set new password");

    expect(getPathname()).toBe("/feed");
  });

  test("is shown if the attempt without a response set no password", async () => {
    const { api } = await retryAfterUnknownOutcome();
    api.failNext("POST /auth/signin", { status: 401, code: "invalid_credentials", detail: "No." });

    await pressButton("Set new password");

    expect(screen.getByText(WRONG_CODE.detail)).toBeOnTheScreen();
  });
});

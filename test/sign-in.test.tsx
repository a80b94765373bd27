import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addMinutes } from "date-fns";

import { renderApp } from "./support/render-app";
import { advanceTime } from "./support/user-steps";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Asia/Kolkata" }] }));

type App = Awaited<ReturnType<typeof renderApp>>;

const CREDENTIALS = { email: "analyst@example.com", password: "correct horse" };
const CHALLENGE = { challengeToken: "challenge-token" };

function createLockedProblem() {
  const retryAt = addMinutes(new Date(), 15).toISOString();
  return { status: 423, code: "account_locked", detail: "Locked.", retryAt };
}

function renderSignedOut(route: string) {
  return renderApp({ route, isSignedIn: false });
}

async function submitCredentials({ user }: App, buttonName: string, credentials = CREDENTIALS) {
  await user.paste(screen.getByLabelText("Email"), credentials.email);
  await user.paste(screen.getByLabelText("Password"), credentials.password);
  await user.press(screen.getByRole("button", { name: buttonName }));
}

async function renderChallenge() {
  const app = await renderSignedOut("/sign-in");
  app.api.setHandler("POST /auth/signin", () => CHALLENGE);
  await submitCredentials(app, "Sign in");
  await screen.findByLabelText("6-digit code");
  return app;
}

function enterCode(code: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText("6-digit code"), code));
}

describe("welcome", () => {
  test("a build without test logins shows none", async () => {
    await renderSignedOut("/welcome");

    expect(screen.queryByText("Test logins")).toBeNull();
  });

  test("a test login signs in with one tap", async () => {
    const testLogins = [{ label: "Pro", ...CREDENTIALS }];
    const { user, getPathname } = await renderApp({ isSignedIn: false, services: { testLogins } });

    await user.press(screen.getByRole("button", { name: "Pro" }));

    await waitFor(() => expect(getPathname()).toBe("/feed"));
  });
});

describe("sign-up", () => {
  test("the device's time zone is sent with the credentials", async () => {
    const app = await renderSignedOut("/sign-up");

    await submitCredentials(app, "Create account");

    await waitFor(() => expect(app.getPathname()).toBe("/feed"));
    expect(app.api.getRequests("POST /auth/signup")[0]?.body).toEqual({
      ...CREDENTIALS,
      timezone: "Asia/Kolkata",
    });
  });

  test("invalid fields show their errors and send nothing", async () => {
    const app = await renderSignedOut("/sign-up");

    await submitCredentials(app, "Create account", { email: "analyst", password: "short" });

    expect(await screen.findByText("Enter a valid email address.")).toBeOnTheScreen();
    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(app.api.getRequests("POST /auth/signup")).toEqual([]);
  });

  test("the server's field error appears on its field", async () => {
    const app = await renderSignedOut("/sign-up");
    const fieldErrors = { email: "Already taken." };
    app.api.failNext("POST /auth/signup", {
      status: 409,
      code: "email_taken",
      detail: "",
      fieldErrors,
    });

    await submitCredentials(app, "Create account");

    expect(await screen.findByHintText("Already taken.")).toHaveDisplayValue(CREDENTIALS.email);
  });
});

describe("sign-in", () => {
  test("a rate limit shows the retry delay", async () => {
    const app = await renderSignedOut("/sign-in");
    const retryAt = addMinutes(new Date(), 12).toISOString();
    app.api.failNext("POST /auth/signin", {
      status: 429,
      code: "rate_limited",
      detail: "",
      retryAt,
    });

    await submitCredentials(app, "Sign in");

    expect(
      await screen.findByText("Too many attempts. Try again in 12 minutes."),
    ).toBeOnTheScreen();
  });

  test("an attempt while offline shows the cause and keeps the input", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.setOffline(true);

    await submitCredentials(app, "Sign in");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(CREDENTIALS.password);
  });

  test("a locked account opens the lock screen", async () => {
    const app = await renderSignedOut("/sign-in");
    app.api.failNext("POST /auth/signin", createLockedProblem());

    await submitCredentials(app, "Sign in");

    expect(await screen.findByText("Sign-in is locked")).toBeOnTheScreen();
  });
});

describe("challenge", () => {
  test("the challenge token is not in the URL", async () => {
    const { getPathname, getSearchParams } = await renderChallenge();

    expect([getPathname(), getSearchParams()]).toEqual(["/challenge", {}]);
  });

  test("a pasted code with a space is submitted as six digits", async () => {
    const { api, getPathname } = await renderChallenge();

    await enterCode("123 456");

    await waitFor(() => expect(getPathname()).toBe("/feed"));
    expect(api.getRequests("POST /auth/totp").map(({ body }) => body)).toEqual([
      { ...CHALLENGE, code: "123456" },
    ]);
  });

  test("a wrong code shows the remaining attempts and clears the field", async () => {
    const { api } = await renderChallenge();
    api.failNext("POST /auth/totp", { status: 401, code: "invalid_code", detail: "4 tries left." });

    await enterCode("000000");

    expect(await screen.findByText("4 tries left.")).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("a backup code signs in", async () => {
    const { api, user, getPathname } = await renderChallenge();

    await user.press(screen.getByRole("button", { name: "Use a backup code" }));
    await user.paste(screen.getByLabelText("Backup code"), "7KQ2M-X9TPD");
    await user.press(screen.getByRole("button", { name: "Continue" }));

    await waitFor(() => expect(getPathname()).toBe("/feed"));
    expect(api.getRequests("POST /auth/backup")[0]?.body).toEqual({
      ...CHALLENGE,
      code: "7KQ2M-X9TPD",
    });
  });

  test("an expired challenge navigates back to sign-in", async () => {
    const { api, user, getPathname } = await renderChallenge();
    api.failNext("POST /auth/totp", { status: 401, code: "challenge_expired", detail: "" });

    await enterCode("123456");
    await user.press(await screen.findByRole("button", { name: "Back to sign in" }));

    expect(getPathname()).toBe("/sign-in");
  });

  test("the lock screen counts down until the lock ends", async () => {
    const { api } = await renderChallenge();
    api.failNext("POST /auth/totp", createLockedProblem());
    await enterCode("000000");
    await screen.findByText("Sign-in is locked");

    await advanceTime(90_000);
    expect(screen.getByRole("timer")).toHaveTextContent(/^13:(29|30)$/);

    await advanceTime(14 * 60_000);
    expect(screen.getByText("You can try again")).toBeOnTheScreen();
  });
});

test("an address without a top-level domain is rejected at sign-up", async () => {
  const app = await renderSignedOut("/sign-up");

  await submitCredentials(app, "Create account", { ...CREDENTIALS, email: "someone@gmail" });

  expect(await screen.findByText(/^Enter the whole address/)).toBeOnTheScreen();
});

test("an address without a top-level domain can sign in", async () => {
  const app = await renderSignedOut("/sign-in");

  await submitCredentials(app, "Sign in", { ...CREDENTIALS, email: "someone@gmail" });

  await waitFor(() => expect(app.getPathname()).toBe("/feed"));
});

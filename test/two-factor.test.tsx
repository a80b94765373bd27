import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { SAMPLE_BACKUP_CODES, SAMPLE_TOTP_SETUP } from "../dev/in-memory-api/features/account";
import { renderApp } from "./support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const CODES_TEXT = expect.stringContaining(SAMPLE_BACKUP_CODES.join("\n"));

async function renderSetup() {
  const app = await renderApp({ route: "/settings/two-factor" });
  await app.user.press(await screen.findByRole("button", { name: "Set up two-factor" }));
  await screen.findByLabelText("6-digit code");
  return app;
}

async function renderBackupCodes() {
  const app = await renderSetup();
  await act(async () => fireEvent.changeText(screen.getByLabelText("6-digit code"), "123456"));
  await screen.findByText("Save your backup codes");
  return app;
}

function renderStatus(backupCodesLeft: number) {
  return renderApp({
    route: "/settings/two-factor",
    seed: (api) => Object.assign(api.state.me, { totpEnabled: true, backupCodesLeft }),
  });
}

test("the key is copied without its display spaces", async () => {
  const { user } = await renderSetup();

  await user.press(screen.getByRole("button", { name: "Copy key" }));

  expect(setStringAsync).toHaveBeenLastCalledWith(SAMPLE_TOTP_SETUP.secret);
});

test("a phone without an authenticator app shows an error", async () => {
  const { user, services } = await renderSetup();
  jest.mocked(services.openLink).mockRejectedValue(new Error("No activity handles the URL."));

  await user.press(screen.getByRole("button", { name: "Open in authenticator app" }));

  expect(services.openLink).toHaveBeenCalledWith(SAMPLE_TOTP_SETUP.uri);
  expect(await screen.findByText(/No authenticator app was found/)).toBeOnTheScreen();
});

test("sharing includes every backup code", async () => {
  const { user, services } = await renderBackupCodes();

  await user.press(screen.getByRole("button", { name: "Share" }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(CODES_TEXT);
});

test("unsaved backup codes stay on screen when the user declines to leave", async () => {
  const { user, getPathname } = await renderBackupCodes();

  await user.press(screen.getByRole("button", { name: "Done" }));
  await user.press(await screen.findByRole("button", { name: "Not yet" }));

  expect(getPathname()).toBe("/two-factor-setup");
});

test("copied backup codes close without a confirmation", async () => {
  const { user } = await renderBackupCodes();

  await user.press(screen.getByRole("button", { name: "Copy" }));
  await user.press(screen.getByRole("button", { name: "Done" }));

  expect(setStringAsync).toHaveBeenLastCalledWith(CODES_TEXT);
  expect(await screen.findByText("10 of 10")).toBeOnTheScreen();
});

test("few remaining backup codes show a warning", async () => {
  await renderStatus(2);

  expect(await screen.findByText(/running out of backup codes/)).toBeOnTheScreen();
});

test("the password replaces the backup codes", async () => {
  const { user } = await renderStatus(4);

  await user.press(await screen.findByRole("button", { name: "Get new backup codes" }));
  await user.paste(screen.getByLabelText("Your password"), "correct horse");
  await user.press(screen.getByRole("button", { name: "Replace my codes" }));

  expect(await screen.findAllByTestId("backup-code")).toHaveLength(10);
});

test("the password turns two-factor sign-in off", async () => {
  const { user } = await renderStatus(4);

  await user.press(await screen.findByRole("button", { name: "Turn off two-factor" }));
  await user.paste(screen.getByLabelText("Your password"), "correct horse");
  await user.press(screen.getByRole("button", { name: "Turn off" }));

  expect(await screen.findByRole("button", { name: "Set up two-factor" })).toBeOnTheScreen();
});

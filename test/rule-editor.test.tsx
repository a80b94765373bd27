import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildRule } from "../dev/in-memory-api/features/rules";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { renderAlertsTab, renderEditor } from "./support/render-rules";
import {
  advanceTime,
  enterText,
  pressButton,
  pressDialogButton,
  setOnline,
} from "./support/user-steps";

describe("saving", () => {
  it("closes the editor and lists the new rule", async () => {
    const { getPathname } = await renderEditor();
    await enterText("Rule name", "  Web servers ");
    await pressButton("Save");

    expect(getPathname()).toBe("/alerts");
    expect(screen.getByRole("switch", { name: "Web servers" })).toBeChecked();
  });

  it.each([
    ["   ", "Give the rule a name."],
    ["x".repeat(61), "A name can have up to 60 characters."],
  ])("rejects the name %j", async (name, expectedMessage) => {
    const { api } = await renderEditor();
    await enterText("Rule name", name);
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(api.state.rules).toHaveLength(0);
  });

  it("shows the server's error beside its field", async () => {
    const { api } = await renderEditor({ rule: buildRule() });
    const detail = "“old-feed” is not a source that Sevline follows.";
    const fieldErrors = { sourceIds: detail };
    api.failNext("PATCH /rules/{id}", {
      status: 400,
      code: "invalid_request",
      detail,
      fieldErrors,
    });
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(detail);
  });

  it("can be repeated after a failure", async () => {
    const { api } = await renderEditor({ seed: (api) => api.failNext("POST /rules") });
    await enterText("Rule name", "Web servers");
    await pressButton("Save");
    await pressButton("Save");

    expect(api.state.rules).toMatchObject([{ name: "Web servers" }]);
  });

  it("is blocked while offline and keeps the draft", async () => {
    const { api } = await renderEditor();
    await enterText("Rule name", "Web servers");
    await setOnline(false);
    await pressButton("Save");

    expect(screen.getByText("You're offline. Reconnect to change your rules.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Rule name")).toHaveDisplayValue("Web servers");
    expect(api.getRequests("POST /rules")).toHaveLength(0);
  });

  it("requests notification permission after the first rule, not before", async () => {
    const notifications = createMemoryNotifications("undetermined");
    await renderEditor({ services: { notifications } });
    await enterText("Rule name", "Web servers");
    expect(notifications.permissionStatus).toBe("undetermined");
    await pressButton("Save");

    expect(notifications.permissionStatus).toBe("granted");
  });
});

describe("leaving", () => {
  it("needs no confirmation without changes", async () => {
    const { getPathname } = await renderEditor({ rule: buildRule() });
    await pressButton("Close");

    expect(getPathname()).toBe("/alerts");
  });

  it("keeps the draft when the user keeps editing", async () => {
    await renderEditor();
    await enterText("Add a keyword", "ngin");
    await pressButton("Close");
    await pressDialogButton("Keep editing");

    expect(screen.getByLabelText("Add a keyword")).toHaveDisplayValue("ngin");
  });

  it("discards the changes after a confirmed back action", async () => {
    const { api, getPathname } = await renderEditor({ rule: buildRule() });
    await enterText("Rule name", "Renamed");
    act(() => router.back());
    await advanceTime();
    await pressDialogButton("Discard");

    expect(getPathname()).toBe("/alerts");
    expect(api.state.rules[0]?.name).toBe("OpenSSL");
  });
});

it("deletes an edited rule without a discard confirmation", async () => {
  const { api, getPathname } = await renderEditor({ rule: buildRule() });
  await enterText("Rule name", "Renamed");
  await pressButton("Delete rule");
  await pressDialogButton("Delete");

  expect(getPathname()).toBe("/alerts");
  expect(api.state.rules).toHaveLength(0);
});

it("shows a not-found state when a link has the id of a deleted rule", async () => {
  await renderAlertsTab([], { route: "/rule?id=deleted-rule" });

  expect(screen.getByText("This could not be found.")).toBeOnTheScreen();
});

it.each([
  [{ status: "sent", reason: null } as const, "Test notification sent"],
  [{ status: "failed", reason: "No device is registered." } as const, "No device is registered."],
])("reports the test notification result %j", async (result, expectedMessage) => {
  await renderEditor({ seed: (api) => api.setHandler("POST /devices/test", () => result) });
  await pressButton("Send a test notification");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

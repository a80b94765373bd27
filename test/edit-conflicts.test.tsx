import { screen } from "@testing-library/react-native";

import { buildRule } from "../dev/in-memory-api/features/rules";
import { renderEditor } from "./support/render-rules";
import { getDialog } from "./support/screen-queries";
import { enterText, pressButton, pressDialogButton } from "./support/user-steps";

/** Renames the rule "OpenSSL" to "Mine" after another device has renamed it to "Theirs". */
async function saveConflictingName() {
  const app = await renderEditor({ rule: buildRule() });
  app.api.failNext("PATCH /rules/{id}", {
    status: 409,
    code: "edit_conflict",
    detail: "This was changed somewhere else first, so your change was not saved.",
    currentValues: { name: "Theirs" },
  });
  await enterText("Rule name", "Mine");
  await pressButton("Save");
  return app;
}

it("sends only the edited field, with the value that was displayed", async () => {
  const { api } = await saveConflictingName();

  expect(api.getRequests("PATCH /rules/{id}").map(({ body }) => body)).toEqual([
    { name: "Mine", expected: { name: "OpenSSL" } },
  ]);
});

it("shows the other writer's value", async () => {
  await saveConflictingName();

  expect(getDialog().getByText(/Name: Theirs/)).toBeOnTheScreen();
});

it("keeps the typed text when the user keeps editing", async () => {
  await saveConflictingName();
  await pressDialogButton("Keep editing");

  expect(screen.getByLabelText("Rule name")).toHaveDisplayValue("Mine");
});

it("replaces only the value that it has shown", async () => {
  const { api } = await saveConflictingName();
  await pressDialogButton("Replace with mine");

  expect(api.getRequests("PATCH /rules/{id}").at(-1)?.body).toEqual({
    name: "Mine",
    expected: { name: "Theirs" },
  });
});

import { ActionSheetIOS, Alert, Platform, type AlertButton } from "react-native";

import { deviceDialogs } from "@/services/device/device-dialogs";
import { subscribeToDialogRequests } from "@/services/in-app-dialogs";

const CONFIRM_OPTIONS = { title: "Delete the rule?", confirmLabel: "Delete", isDestructive: true };
const PROMPT_OPTIONS = { title: "Rename", fieldLabel: "Name", confirmLabel: "Save" };

const showAlert = jest.spyOn(Alert, "alert").mockImplementation();

function getButton(buttons: unknown, text: string) {
  return (buttons as AlertButton[]).find((button) => button.text === text) as {
    style?: string;
    onPress(text?: string): void;
  };
}

describe("a confirmation", () => {
  test.each([
    ["Delete", true],
    ["Cancel", false],
  ])("%s resolves to %s", async (label, expectedResult) => {
    const result = deviceDialogs.confirm(CONFIRM_OPTIONS);

    getButton(showAlert.mock.lastCall![2], label).onPress();

    expect(await result).toBe(expectedResult);
  });

  test("a dismissal resolves to false", async () => {
    const result = deviceDialogs.confirm(CONFIRM_OPTIONS);

    showAlert.mock.lastCall![3]!.onDismiss!();

    expect(await result).toBe(false);
  });

  test("a destructive action is marked", () => {
    void deviceDialogs.confirm(CONFIRM_OPTIONS);

    expect(getButton(showAlert.mock.lastCall![2], "Delete").style).toBe("destructive");
  });
});

if (Platform.OS === "ios") {
  describe("the action sheet", () => {
    const showSheet = jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions").mockImplementation();

    function showMenu() {
      const items = [
        { label: "Newest", isChecked: true, onPress: jest.fn() },
        { label: "Delete", isDestructive: true, onPress: jest.fn() },
      ];
      deviceDialogs.showActionMenu({ items });
      const [options, selectIndex] = showSheet.mock.lastCall!;
      return { items, options, selectIndex };
    }

    test("marks the checked and the destructive item, and ends with Cancel", () => {
      expect(showMenu().options).toMatchObject({
        options: ["Newest ✓", "Delete", "Cancel"],
        destructiveButtonIndex: [1],
        cancelButtonIndex: 2,
      });
    });

    test.each([
      [1, [0, 1]],
      [2, [0, 0]],
    ])("index %i gives the press counts %j", (index, expectedCounts) => {
      const { items, selectIndex } = showMenu();

      selectIndex(index);

      expect(items.map(({ onPress }) => onPress.mock.calls.length)).toEqual(expectedCounts);
    });
  });

  describe("the prompt", () => {
    const showPrompt = jest.spyOn(Alert, "prompt").mockImplementation();

    test.each([
      ["Save", "Web servers"],
      ["Cancel", null],
    ])("%s resolves to %j", async (label, expectedResult) => {
      const result = deviceDialogs.promptText(PROMPT_OPTIONS);

      getButton(showPrompt.mock.lastCall![2], label).onPress("Web servers");

      expect(await result).toBe(expectedResult);
    });

    test("hides a password", () => {
      void deviceDialogs.promptText({ ...PROMPT_OPTIONS, isPassword: true });

      expect(showPrompt.mock.lastCall![3]).toBe("secure-text");
    });
  });
} else {
  test("the app draws menus and prompts, which Android lacks", () => {
    const kinds: string[] = [];
    const unsubscribe = subscribeToDialogRequests(({ kind }) => kinds.push(kind));

    deviceDialogs.showActionMenu({ items: [] });
    void deviceDialogs.promptText(PROMPT_OPTIONS);
    unsubscribe();

    expect(kinds).toEqual(["menu", "prompt"]);
  });
}

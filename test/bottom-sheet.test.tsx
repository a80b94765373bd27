import { act, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Modal } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast";

import { renderScreen } from "./support/render-app";

function SheetScreen() {
  const { showToast } = useToast();
  return (
    <BottomSheet isOpen title="Options" onClose={() => {}}>
      <Button label="Copy" onPress={() => showToast("Copied")} />
    </BottomSheet>
  );
}

test("a toast is drawn in the window of an open sheet", async () => {
  const { user } = await renderScreen(SheetScreen);

  await user.press(screen.getByRole("button", { name: "Copy" }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Copied")).toBeOnTheScreen();
});

test("a sheet returns after the paywall that covered it closes", async () => {
  await renderScreen(SheetScreen);
  act(() => router.push("/paywall"));
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen.queryByText("Options", { includeHiddenElements: true })).toBeNull();

  act(() => router.back());

  expect(await screen.findByText("Options")).toBeOnTheScreen();
});

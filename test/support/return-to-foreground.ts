import { focusManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

/** Simulates a switch to another app and back, and settles the refetches that follow. */
export async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(50);
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

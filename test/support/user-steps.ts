import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { getDialog } from "./screen-queries";

/** Runs the timers that are due within `durationMs`; the default outlasts every debounce. */
export function advanceTime(durationMs = 500): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("checkbox", { name }));
  await advanceTime();
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTime();
}

export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(getDialog().getByRole("button", { name }));
  await advanceTime();
}

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
  // A debounced request starts only once the first scope has rendered.
  await advanceTime();
}

/** Triggers pull to refresh on the topmost screen. */
export async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, "refresh");
  await advanceTime();
}

export function setOnline(isOnline: boolean): Promise<void> {
  return act(async () => onlineManager.setOnline(isOnline));
}

/** Simulates a switch to another app and back, and settles the refetches that follow. */
export async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(50);
  });
  await advanceTime(50);
}

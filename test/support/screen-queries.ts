import { screen, within } from "@testing-library/react-native";

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

export function getChip(name: string) {
  return screen.getByRole("checkbox", { name });
}

export function findChip(name: string | RegExp) {
  return screen.findByRole("checkbox", { name });
}

export function getDialog() {
  return within(screen.getByTestId("dialog"));
}

export async function findDialog() {
  return within(await screen.findByTestId("dialog"));
}

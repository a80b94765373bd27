import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, within } from "@testing-library/react-native";

import type { AlertRule } from "@/lib/api/types";

import { buildRule } from "../../dev/in-memory-api/features/rules";
import { renderApp } from "./render-app";

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Returns "Rule 1" to "Rule <ruleCount>", of which the first `enabledCount` are on. */
export function buildRules(ruleCount: number, enabledCount = ruleCount): AlertRule[] {
  return Array.from({ length: ruleCount }, (_, index) =>
    buildRule({
      id: `rule-${index + 1}`,
      name: `Rule ${index + 1}`,
      enabled: index < enabledCount,
    }),
  );
}

/** Runs the timers that are due within `durationMs`; the default outlasts every debounce. */
export function advanceTime(durationMs = 500): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderAlertsTab(rules: AlertRule[], options: RenderOptions = {}) {
  const app = await renderApp({
    route: "/alerts",
    ...options,
    seed(api) {
      api.state.rules = rules;
      options.seed?.(api);
    },
  });
  await advanceTime();
  return app;
}

/** Opens the editor over the Alerts tab, on `rule` or on a new rule. */
export async function renderEditor({
  rule,
  ...options
}: RenderOptions & { rule?: AlertRule } = {}) {
  const app = await renderAlertsTab(rule ? [rule] : [], options);
  await pressButton(rule ? new RegExp(`^${rule.name}`) : "New rule");
  return app;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("checkbox", { name }));
  await advanceTime();
}

export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId("dialog")).getByRole("button", { name }));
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

export function setOnline(isOnline: boolean): Promise<void> {
  return act(async () => onlineManager.setOnline(isOnline));
}

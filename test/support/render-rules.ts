import type { AlertRule } from "@/lib/api/types";

import { buildRule } from "../../dev/in-memory-api/features/rules";
import { renderApp, type RenderAppOptions } from "./render-app";
import { advanceTime, pressButton } from "./user-steps";

/** Returns "Rule 1" to "Rule <ruleCount>", of which the plan has paused all but `enabledCount`. */
export function buildRules(ruleCount: number, enabledCount = ruleCount): AlertRule[] {
  return Array.from({ length: ruleCount }, (_, index) =>
    buildRule({
      id: `rule-${index + 1}`,
      name: `Rule ${index + 1}`,
      enabled: index < enabledCount,
      isPausedByPlan: index >= enabledCount,
    }),
  );
}

export async function renderAlertsTab(rules: AlertRule[], options: RenderAppOptions = {}) {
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
}: RenderAppOptions & { rule?: AlertRule } = {}) {
  const app = await renderAlertsTab(rule ? [rule] : [], options);
  await pressButton(rule ? new RegExp(`^${rule.name}`) : "New rule");
  return app;
}

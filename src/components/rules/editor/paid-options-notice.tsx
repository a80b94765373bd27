import { isEqual } from "es-toolkit";
import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import type { AlertRule } from "@/lib/api/types";
import { buildWideningWarning, removeLockedOptions } from "@/lib/rules/locked-options";
import { toFormValues, toRuleFields, type RuleFormValues } from "@/lib/rules/rule-form";
import { useServices } from "@/services/services";

/** Explains the options that the plan locks. Those of a stored rule can be removed only here. */
export function PaidOptionsNotice({ rule }: { rule?: AlertRule }): ReactElement | null {
  const { values, setValues } = useFormikContext<RuleFormValues>();
  const { dialogs } = useServices();
  const featureIds = useMe().data?.limits.featureIds;
  if (!featureIds) return null;

  const fields = toRuleFields(values);
  const unlockedFields = removeLockedOptions(fields, featureIds);
  if (isEqual(fields, unlockedFields)) return null;

  if (!isEqual(fields, removeLockedOptions(fields, featureIds, rule))) {
    return (
      <Banner
        tone="medium"
        icon="lock"
        title="Some options aren't in your plan"
        message="The locked ones that you chose are left out when you save."
        action={{
          label: "Upgrade",
          onPress: () => openPaywall(fields.orgTeamId ? "team_routing" : undefined),
        }}
      />
    );
  }
  if (fields.orgTeamId !== null) {
    return (
      <Banner
        tone="medium"
        icon="pause"
        title="The Enterprise plan has ended"
        message="This team's rule is kept as it is, and alerts again once the plan is renewed."
      />
    );
  }

  async function removeOptions(): Promise<void> {
    const warning = buildWideningWarning(fields, unlockedFields, "Remove anyway");
    if (warning && !(await dialogs.confirm(warning))) return;
    await setValues({
      ...toFormValues(unlockedFields),
      name: values.name,
      keywords: values.keywords,
    });
  }

  const delivery = fields.channels.includes("push")
    ? "On Free it alerts on Critical items by push only."
    : "On Free its Critical items only reach your inbox. Switch on Push to be notified.";
  return (
    <Banner
      title="This rule has Pro options"
      message={`They are kept when you save. ${delivery}`}
      action={{ label: "Remove", onPress: () => void removeOptions() }}
    />
  );
}

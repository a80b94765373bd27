import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useMe } from "@/hooks/session/use-me";
import { hasPaidOptions, removePaidOptions, type RuleFormValues } from "@/lib/rules/rule-form";

/** Explains a downgraded rule, whose locked options can be removed only here. */
export function PaidOptionsNotice(): ReactElement | null {
  const { values, setValues } = useFormikContext<RuleFormValues>();
  const tier = useMe().data?.tier;
  if (tier !== "free" || !hasPaidOptions(values)) return null;
  return (
    <Banner
      title="This rule has Pro options"
      message="They are kept when you save. On Free it alerts on Critical items by push only."
      action={{ label: "Remove", onPress: () => void setValues(removePaidOptions(values)) }}
    />
  );
}

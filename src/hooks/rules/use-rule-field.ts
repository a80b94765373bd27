import { useField } from "formik";

import type { RuleFormValues } from "@/lib/rules/rule-form";

interface RuleField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** From the form's schema or from the server. */
  error: string | undefined;
}

/** One field of the enclosing rule form. */
export function useRuleField<Name extends keyof RuleFormValues>(
  name: Name,
): RuleField<RuleFormValues[Name]> {
  const [{ value }, { error }, { setValue }] = useField<RuleFormValues[Name]>(name);
  return { value, error, setValue: (nextValue) => void setValue(nextValue) };
}

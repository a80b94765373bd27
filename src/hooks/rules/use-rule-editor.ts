import { router } from "expo-router";
import { useFormik, type FormikHelpers, type FormikProps } from "formik";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useToast } from "@/components/ui/toast";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useCheckOnline, useConfirmDeleteRule } from "@/hooks/rules/use-rule-actions";
import { useSaveRule } from "@/hooks/rules/use-rule-mutations";
import { useMe } from "@/hooks/session/use-me";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { ApiError, hasErrorCode } from "@/lib/api/errors";
import type { AlertRule } from "@/lib/api/types";
import { buildWideningWarning, removeLockedOptions } from "@/lib/rules/locked-options";
import {
  ruleFormSchema,
  toFormValues,
  toRuleFields,
  type RuleFormValues,
  type RuleTemplateFields,
} from "@/lib/rules/rule-form";
import { useServices } from "@/services/services";

interface RuleEditor {
  form: FormikProps<RuleFormValues>;
  saveRule: () => Promise<void>;
  deleteRule: () => Promise<void>;
}

/** Edits `rule`, or a new rule that starts from `templateFields`. Closes the screen when done. */
export function useRuleEditor(
  rule?: AlertRule,
  templateFields?: Partial<RuleTemplateFields>,
): RuleEditor {
  const { showToast, showWarningToast, showErrorToast } = useToast();
  const { status: permissionStatus, requestPermission } = useNotificationPermission();
  const { mutateAsync: sendRule } = useSaveRule(rule);
  const { dialogs } = useServices();
  const featureIds = useMe().data?.limits.featureIds;
  const checkOnline = useCheckOnline();
  const confirmDeleteRule = useConfirmDeleteRule();
  const [isFinished, setIsFinished] = useState(false);

  async function submitValues(
    values: RuleFormValues,
    { setErrors }: FormikHelpers<RuleFormValues>,
  ): Promise<void> {
    const typedFields = toRuleFields(values);
    // The plan can end while the editor is open, which locks options that are already chosen.
    const fields = featureIds ? removeLockedOptions(typedFields, featureIds, rule) : typedFields;
    const warning = buildWideningWarning(typedFields, fields, "Save anyway");
    if (warning && !(await dialogs.confirm(warning))) return;
    try {
      await sendRule(fields);
    } catch (error) {
      if (error instanceof ApiError) setErrors(error.fieldErrors);
      // The query client opens the paywall on `tier_limit`.
      if (!hasErrorCode(error, "tier_limit")) showErrorToast(error);
      return;
    }
    setIsFinished(true);
    showToast("Rule saved");
    const usesPush = fields.channels.includes("push");
    if (usesPush && permissionStatus === "undetermined") void requestPermission();
  }

  const form = useFormik({
    initialValues: toFormValues(rule ?? templateFields),
    validationSchema: ruleFormSchema,
    onSubmit: submitValues,
  });

  useDiscardGuard(form.dirty && !isFinished, "This rule has changes that aren't saved.");
  // An effect, because the guard must be disabled before the screen is removed.
  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  return {
    form,
    async saveRule() {
      Keyboard.dismiss();
      if (!checkOnline()) return;
      const errors = await form.validateForm();
      if (Object.keys(errors).length > 0) showWarningToast("Check the fields marked in red.");
      await form.submitForm();
    },
    async deleteRule() {
      if (rule && (await confirmDeleteRule(rule))) setIsFinished(true);
    },
  };
}

import { FormikProvider, useFormik, type FormikErrors, type FormikHelpers } from "formik";
import { use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ObjectSchema } from "yup";

import { SheetDraftContext } from "@/components/forms/sheet-draft";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ApiError } from "@/lib/api/errors";
import { getSubmitErrorMessage } from "@/lib/auth/submit-error-message";

interface FormProps<Values extends object> {
  initialValues: Values;
  schema: ObjectSchema<Values>;
  /** A rejection appears beside the field that it identifies, or else above the submit button. */
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A Formik form with its submit button and the server's errors. */
export function Form<Values extends object>({
  initialValues,
  schema,
  onSubmit,
  submitLabel,
  isDestructive = false,
  children,
}: FormProps<Values>): ReactElement {
  async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    helpers.setStatus(undefined);
    await onSubmit(values).catch((error: unknown) => {
      const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
      if (Object.keys(fieldErrors).some((name) => name in values)) {
        helpers.setErrors(fieldErrors as FormikErrors<Values>);
      } else {
        helpers.setStatus(getSubmitErrorMessage(error));
      }
    });
  }

  const form = useFormik({
    initialValues,
    validationSchema: schema,
    // Validation on blur would erase the server's field errors before the user has read them.
    validateOnBlur: false,
    onSubmit: submitValues,
  });

  const { draft, setDraft } = use(SheetDraftContext) ?? {};
  const restoreDraft = useEffectEvent(() => {
    if (draft) void form.setValues(draft as Values, false);
  });
  useEffect(() => restoreDraft(), []);
  useEffect(() => setDraft?.(form.dirty ? form.values : null), [form.dirty, form.values, setDraft]);

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        {children}
        {form.status && <Banner tone="critical" message={form.status} />}
        <Button
          label={submitLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });

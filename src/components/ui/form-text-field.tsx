import { useField } from "formik";
import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "@/components/ui/text-field";

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error"
> {
  /** The key of a string value in the enclosing Formik form. */
  name: string;
}

/**
 * A `TextField` bound to Formik. Its error appears once the field loses focus or the form is
 * submitted.
 */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
    />
  );
}

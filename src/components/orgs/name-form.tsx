import { useFormikContext } from "formik";
import { useState, type ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { FormTextField } from "@/components/ui/form-text-field";
import { MAX_NAME_LENGTH, nameFormSchema } from "@/lib/orgs/form-schemas";
import type { NameChange } from "@/lib/orgs/name-change";

interface NameFieldProps {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
}

function NameField(fieldProps: NameFieldProps): ReactElement {
  const { isSubmitting, handleSubmit } = useFormikContext();
  return (
    <FormTextField
      name="name"
      characterLimit={MAX_NAME_LENGTH}
      returnKeyType="done"
      onSubmitEditing={isSubmitting ? undefined : () => handleSubmit()}
      {...fieldProps}
    />
  );
}

interface NameFormProps extends NameFieldProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (change: NameChange) => Promise<unknown>;
}

/** The form for an organisation's or a team's name. */
export function NameForm({
  initialName = "",
  submitLabel,
  onSubmit,
  ...fieldProps
}: NameFormProps): ReactElement {
  // A refetch must not change the name that the edit is based on.
  const [originalName] = useState(initialName);
  return (
    <Form
      initialValues={{ name: originalName }}
      schema={nameFormSchema}
      submitLabel={submitLabel}
      onSubmit={({ name }) => onSubmit({ name, originalName })}
    >
      <NameField {...fieldProps} />
    </Form>
  );
}

import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { FormTextField } from "@/components/ui/form-text-field";
import { MAX_NAME_LENGTH, nameFormSchema } from "@/lib/orgs/form-schemas";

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
  onSubmit: (values: { name: string }) => Promise<unknown>;
}

/** Names an organisation or a team. */
export function NameForm({
  initialName = "",
  submitLabel,
  onSubmit,
  ...fieldProps
}: NameFormProps): ReactElement {
  return (
    <Form
      initialValues={{ name: initialName }}
      schema={nameFormSchema}
      submitLabel={submitLabel}
      onSubmit={onSubmit}
    >
      <NameField {...fieldProps} />
    </Form>
  );
}

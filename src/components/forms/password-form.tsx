import type { ReactElement } from "react";

import { PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { passwordConfirmationSchema } from "@/lib/auth/form-schemas";

interface PasswordFormProps {
  onSubmit: (values: { password: string }) => Promise<unknown>;
  submitLabel: string;
  isDestructive?: boolean;
}

/** Confirms a sensitive action with the account's password. */
export function PasswordForm(formProps: PasswordFormProps): ReactElement {
  return (
    <Form initialValues={{ password: "" }} schema={passwordConfirmationSchema} {...formProps}>
      <PasswordField label="Your password" />
    </Form>
  );
}

import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { CodeActions } from "@/components/auth/code-actions";
import { OneTimeCodeField, PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { useConfirmPasswordReset, useRequestPasswordReset } from "@/hooks/auth/use-password-reset";
import { resetConfirmationSchema } from "@/lib/auth/form-schemas";

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

/** The second step of a password reset: the emailed code and the new password. */
export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  const passwordRef = useRef<TextInput>(null);

  return (
    <>
      <ScreenIntro
        icon="mailOpen"
        title="Check your email"
        message={`If ${email} has an account, we sent it a code. A code works for 30 minutes.`}
      />
      <Form
        initialValues={{ code: "", password: "" }}
        schema={resetConfirmationSchema}
        onSubmit={(values) => confirmReset.mutateAsync({ email, ...values })}
        submitLabel="Set new password"
      >
        <OneTimeCodeField label="Code" autoFocus nextFieldRef={passwordRef} />
        <PasswordField ref={passwordRef} label="New password" isNew />
      </Form>
      <CodeActions
        resendCode={() => requestReset.mutateAsync(email)}
        onChangeEmail={onChangeEmail}
      />
    </>
  );
}

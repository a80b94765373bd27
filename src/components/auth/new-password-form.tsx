import { useRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";

import { OneTimeCodeField, PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast";
import { useConfirmPasswordReset, useRequestPasswordReset } from "@/hooks/auth/use-sign-in";
import { resetConfirmationSchema } from "@/lib/auth/form-schemas";

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

/** The second step of a password reset: the emailed code and the new password. */
export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const { showToast, showErrorToast } = useToast();
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  const passwordRef = useRef<TextInput>(null);

  function resendCode(): void {
    requestReset.mutate(email, {
      onSuccess: () => showToast("A new code is on its way"),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ScreenIntro
        icon="mailOpen"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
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
      <View>
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          isLoading={requestReset.isPending}
          onPress={resendCode}
        />
        <Button label="Use another address" variant="plain" size="small" onPress={onChangeEmail} />
      </View>
    </>
  );
}

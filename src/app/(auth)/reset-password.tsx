import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewPasswordForm } from "@/components/auth/new-password-form";
import { EmailField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useRequestPasswordReset } from "@/hooks/auth/use-sign-in";
import { resetRequestSchema } from "@/lib/auth/form-schemas";

export default function ResetPasswordScreen(): ReactElement {
  const { email: initialEmail = "" } = useLocalSearchParams<{ email?: string }>();
  const requestReset = useRequestPasswordReset();

  if (requestReset.isSuccess) {
    return (
      <ScrollScreen>
        <NewPasswordForm email={requestReset.variables} onChangeEmail={requestReset.reset} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ScreenIntro
        icon="key"
        title="Reset your password"
        message="We'll email you a code to choose a new one."
      />
      <Form
        initialValues={{ email: initialEmail }}
        schema={resetRequestSchema}
        onSubmit={({ email }) => requestReset.mutateAsync(email.trim())}
        submitLabel="Send code"
      >
        <EmailField autoFocus />
      </Form>
    </ScrollScreen>
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewPasswordForm } from "@/components/auth/new-password-form";
import { EmailField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useRequestPasswordReset } from "@/hooks/auth/use-sign-in";
import { resetRequestSchema } from "@/lib/auth/form-schemas";

export default function ResetPasswordScreen(): ReactElement {
  const { email: initialEmail = "" } = useLocalSearchParams<{ email?: string }>();
  const requestReset = useRequestPasswordReset();

  if (requestReset.isSuccess) {
    return (
      <ScrollPage>
        <NewPasswordForm email={requestReset.variables} onChangeEmail={requestReset.reset} />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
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
    </ScrollPage>
  );
}

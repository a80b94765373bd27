import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { ExistingCodeLink } from "@/components/auth/existing-code-link";
import { NewPasswordForm } from "@/components/auth/new-password-form";
import { EmailField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useRequestPasswordReset } from "@/hooks/auth/use-password-reset";
import { resetRequestSchema } from "@/lib/auth/form-schemas";

export default function ResetPasswordScreen(): ReactElement {
  const { email: initialEmail = "" } = useLocalSearchParams<{ email?: string }>();
  const requestReset = useRequestPasswordReset();
  const [codeEmail, setCodeEmail] = useState<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await requestReset.mutateAsync(email);
    setCodeEmail(email);
  }

  if (codeEmail !== null) {
    return (
      <ScrollPage>
        <NewPasswordForm email={codeEmail} onChangeEmail={() => setCodeEmail(null)} />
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
        onSubmit={({ email }) => sendCode(email.trim())}
        submitLabel="Send code"
      >
        <EmailField autoFocus />
        <ExistingCodeLink onPress={setCodeEmail} />
      </Form>
    </ScrollPage>
  );
}

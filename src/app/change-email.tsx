import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { CodeActions } from "@/components/auth/code-actions";
import { ExistingCodeLink } from "@/components/auth/existing-code-link";
import { EmailField, PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { EmailCodeForm } from "@/components/settings/email-code-form";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useRequestEmailChange, type EmailChange } from "@/hooks/account/use-email-address";
import { emailChangeSchema } from "@/lib/auth/form-schemas";

export default function ChangeEmailScreen(): ReactElement {
  const requestChange = useRequestEmailChange();
  const passwordRef = useRef<TextInput>(null);
  // The password is undefined when the user entered an existing code.
  const [change, setChange] = useState<{ email: string; password?: string } | null>(null);

  async function sendCode(values: EmailChange): Promise<void> {
    await requestChange.mutateAsync(values);
    setChange({ ...values, email: values.email.trim() });
  }

  if (change) {
    const { email, password } = change;
    return (
      <ScrollPage>
        <EmailCodeForm email={email} />
        <CodeActions
          resendCode={password === undefined ? undefined : () => sendCode({ email, password })}
          onChangeEmail={() => setChange(null)}
        />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      <ScreenIntro
        icon="mail"
        tone="low"
        title="Change email address"
        message="We'll send a code to the new address. Your current one works until you enter it."
      />
      <Form
        initialValues={{ email: "", password: "" }}
        schema={emailChangeSchema}
        onSubmit={sendCode}
        submitLabel="Send code"
      >
        <EmailField label="New email" nextFieldRef={passwordRef} />
        <PasswordField ref={passwordRef} label="Your password" />
        <ExistingCodeLink onPress={(email) => setChange({ email })} />
      </Form>
    </ScrollPage>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { OneTimeCodeField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { useToast } from "@/components/ui/toast";
import { useConfirmEmail } from "@/hooks/account/use-email-address";
import { oneTimeCodeSchema } from "@/lib/auth/form-schemas";

/**
 * Submits the code that was mailed to `email`, and closes its screen once that address is
 * confirmed.
 */
export function EmailCodeForm({ email }: { email: string }): ReactElement {
  const confirmEmail = useConfirmEmail();
  const { showToast } = useToast();

  async function submitCode(code: string): Promise<void> {
    const me = await confirmEmail.mutateAsync(code);
    showToast(`${me.email} is confirmed`);
    router.back();
  }

  return (
    <>
      <ScreenIntro
        icon="mailOpen"
        tone="low"
        title="Check your email"
        message={`Enter the code we sent to ${email}. A code works for 30 minutes.`}
      />
      <Form
        initialValues={{ code: "" }}
        schema={oneTimeCodeSchema}
        onSubmit={({ code }) => submitCode(code)}
        submitLabel="Confirm address"
      >
        <OneTimeCodeField label="Code" autoFocus />
      </Form>
    </>
  );
}

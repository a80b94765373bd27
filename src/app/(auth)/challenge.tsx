import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { PasswordResetNotice } from "@/components/auth/password-reset-notice";
import { OneTimeCodeField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { TotpField } from "@/components/two-factor/totp-field";
import { Button } from "@/components/ui/button";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useSubmitChallengeCode } from "@/hooks/auth/use-sign-in";
import { hasErrorCode } from "@/lib/api/errors";
import { oneTimeCodeSchema } from "@/lib/auth/form-schemas";
import { useAppSelector } from "@/store/store";

export default function ChallengeScreen(): ReactElement {
  const challengeToken = useAppSelector((state) => state.challenge.challengeToken);
  const { mutateAsync: submitChallengeCode, error } = useSubmitChallengeCode();
  const [isUsingBackupCode, setIsUsingBackupCode] = useState(false);

  if (challengeToken === null || hasErrorCode(error, "challenge_expired")) {
    return (
      <ScrollPage>
        <ScreenIntro
          icon="clock"
          tone="high"
          title="That took too long"
          message="For your safety, this sign-in has expired. Enter your password again."
        />
        <Button label="Back to sign in" onPress={() => router.dismissTo("/sign-in")} />
      </ScrollPage>
    );
  }

  return (
    <ScrollPage>
      <PasswordResetNotice message="Two-factor sign-in is still on, so one step is left." />
      {isUsingBackupCode ? (
        <>
          <ScreenIntro
            icon="key"
            title="Enter a backup code"
            message="Use one of the codes you saved when you turned on two-factor sign-in. Each works once."
          />
          <Form
            initialValues={{ code: "" }}
            schema={oneTimeCodeSchema}
            onSubmit={({ code }) =>
              submitChallengeCode({ path: "/auth/backup", challengeToken, code })
            }
            submitLabel="Continue"
          >
            <OneTimeCodeField label="Backup code" autoFocus />
          </Form>
        </>
      ) : (
        <>
          <ScreenIntro
            icon="phone"
            title="Enter your code"
            message="Open your authenticator app and enter the 6 digits it shows for Sevline."
          />
          <TotpField
            autoFocus
            onSubmit={(code) => submitChallengeCode({ path: "/auth/totp", challengeToken, code })}
          />
        </>
      )}
      <Button
        label={isUsingBackupCode ? "Use your authenticator app" : "Use a backup code"}
        variant="plain"
        size="small"
        onPress={() => setIsUsingBackupCode(!isUsingBackupCode)}
      />
    </ScrollPage>
  );
}

import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CodeActions } from "@/components/auth/code-actions";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { EmailCodeForm } from "@/components/settings/email-code-form";
import { SettingsPlaceholder } from "@/components/settings/settings-placeholder";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useRequestEmailCode } from "@/hooks/account/use-email-address";
import { useMe } from "@/hooks/session/use-me";
import { getSubmitErrorMessage } from "@/lib/auth/submit-error-message";

function openEmailChange(): void {
  router.replace("/change-email");
}

export default function ConfirmEmailScreen(): ReactElement {
  const meQuery = useMe();
  const requestCode = useRequestEmailCode();
  const [hasCode, setHasCode] = useState(false);
  const email = meQuery.data?.email;

  if (email === undefined) {
    return (
      <ScrollPage>
        <SettingsPlaceholder query={meQuery} />
      </ScrollPage>
    );
  }
  if (hasCode) {
    return (
      <ScrollPage>
        <EmailCodeForm email={email} />
        <CodeActions resendCode={() => requestCode.mutateAsync()} onChangeEmail={openEmailChange} />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      <ScreenIntro
        icon="mail"
        tone="low"
        title="Confirm your address"
        message={`We'll send a code to ${email}, so that your digests reach you and no one else.`}
      />
      {requestCode.error && (
        <Banner tone="critical" message={getSubmitErrorMessage(requestCode.error)} />
      )}
      <Button
        label="Send code"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(undefined, { onSuccess: () => setHasCode(true) })}
      />
      <View>
        <Button
          label="I already have a code"
          variant="plain"
          size="small"
          onPress={() => setHasCode(true)}
        />
        <CodeActions onChangeEmail={openEmailChange} />
      </View>
    </ScrollPage>
  );
}

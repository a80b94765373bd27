import { router } from "expo-router";
import type { ReactElement } from "react";

import { PasswordForm } from "@/components/forms/password-form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useToast } from "@/components/ui/toast";
import { useDisableTotp } from "@/hooks/account/use-two-factor";

export default function TwoFactorOffScreen(): ReactElement {
  const disableTotp = useDisableTotp();
  const { showToast } = useToast();

  function handleSuccess(): void {
    showToast("Two-factor sign-in is off");
    router.back();
  }

  return (
    <ScrollPage>
      <ScreenIntro
        icon="exclude"
        tone="critical"
        title="Turn off two-factor?"
        message="Your password alone will sign you in, and your backup codes stop working."
      />
      <PasswordForm
        onSubmit={(values) => disableTotp.mutateAsync(values, { onSuccess: handleSuccess })}
        submitLabel="Turn off"
        isDestructive
      />
    </ScrollPage>
  );
}

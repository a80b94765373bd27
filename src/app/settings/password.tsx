import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useToast } from "@/components/ui/toast";
import { useChangePassword } from "@/hooks/account/use-account";
import { passwordChangeSchema } from "@/lib/auth/form-schemas";

export default function ChangePasswordScreen(): ReactElement {
  const changePassword = useChangePassword();
  const { showToast } = useToast();
  const newPasswordRef = useRef<TextInput>(null);

  function handleSuccess(): void {
    showToast("Password changed");
    router.back();
  }

  return (
    <ScrollPage>
      <ScreenIntro
        icon="key"
        tone="medium"
        title="Change password"
        message="You stay signed in here. Your other devices are signed out."
      />
      <Form
        initialValues={{ password: "", newPassword: "" }}
        schema={passwordChangeSchema}
        onSubmit={(values) => changePassword.mutateAsync(values, { onSuccess: handleSuccess })}
        submitLabel="Save new password"
      >
        <PasswordField label="Current password" nextFieldRef={newPasswordRef} />
        <PasswordField ref={newPasswordRef} name="newPassword" label="New password" isNew />
      </Form>
    </ScrollPage>
  );
}

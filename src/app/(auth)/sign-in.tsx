import { router } from "expo-router";
import { useFormikContext } from "formik";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { EmailField, PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { FormLink } from "@/components/forms/form-link";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useSignIn } from "@/hooks/auth/use-sign-in";
import { signInSchema } from "@/lib/auth/form-schemas";

function ForgotPasswordButton(): ReactElement {
  const { email } = useFormikContext<{ email: string }>().values;
  return (
    <FormLink
      label="Forgot password?"
      onPress={() => router.push({ pathname: "/reset-password", params: { email } })}
    />
  );
}

export default function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  return (
    <ScrollPage>
      <ScreenIntro title="Welcome back" message="Sign in to your feed, rules and alerts." />
      <Form
        initialValues={{ email: "", password: "" }}
        schema={signInSchema}
        onSubmit={signIn.mutateAsync}
        submitLabel="Sign in"
      >
        <EmailField autoFocus nextFieldRef={passwordRef} />
        <PasswordField ref={passwordRef} />
        <ForgotPasswordButton />
      </Form>
      <Button
        label="New here? Create an account"
        variant="plain"
        size="small"
        onPress={() => router.replace("/sign-up")}
      />
    </ScrollPage>
  );
}

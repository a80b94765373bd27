import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LegalLinks } from "@/components/auth/legal-links";
import { EmailField, PasswordField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Text } from "@/components/ui/text";
import { useSignUp } from "@/hooks/auth/use-sign-in";
import { signUpSchema } from "@/lib/auth/form-schemas";

export default function SignUpScreen(): ReactElement {
  const signUp = useSignUp();
  const passwordRef = useRef<TextInput>(null);
  return (
    <ScrollPage>
      <ScreenIntro
        title="Create your account"
        message="Every feed and two critical alert rules, free. No tracking, and your data is never sold."
      />
      <Form
        initialValues={{ email: "", password: "" }}
        schema={signUpSchema}
        onSubmit={signUp.mutateAsync}
        submitLabel="Create account"
      >
        <EmailField autoFocus nextFieldRef={passwordRef} />
        <PasswordField ref={passwordRef} isNew />
      </Form>
      <Button
        label="Have an account? Sign in"
        variant="plain"
        size="small"
        onPress={() => router.replace("/sign-in")}
      />
      <View style={styles.legal}>
        <Text variant="caption" color="secondaryText" align="center">
          By creating an account, you accept the terms of use.
        </Text>
        <LegalLinks />
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ legal: { flexGrow: 1, justifyContent: "flex-end" } });

import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { useToast } from "@/components/ui/toast";
import { useSignIn } from "@/hooks/auth/use-sign-in";
import { useServices } from "@/services/services";

/** One-tap sign-in for each login of the `testLogins` service, which is empty in production. */
export function TestLogins(): ReactElement | null {
  const { testLogins } = useServices();
  const { showErrorToast } = useToast();
  const signIn = useSignIn();
  if (testLogins.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Test logins" isFlush />
      <ChipGroup isScrollable>
        {testLogins.map(({ label, email, password }) => (
          <Chip
            key={email}
            label={label}
            isDisabled={signIn.isPending}
            onPress={() => signIn.mutate({ email, password }, { onError: showErrorToast })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AuthenticatorCard } from "@/components/two-factor/authenticator-card";
import { BackupCodes } from "@/components/two-factor/backup-codes";
import { TotpField } from "@/components/two-factor/totp-field";
import { ErrorState } from "@/components/ui/error-state";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useBeginTotpSetup, useConfirmTotpSetup } from "@/hooks/account/use-two-factor";

export default function TwoFactorSetupScreen(): ReactElement {
  const { mutate: beginSetup, data: setup, error } = useBeginTotpSetup();
  const confirmSetup = useConfirmTotpSetup();
  useEffect(() => beginSetup(), [beginSetup]);

  if (confirmSetup.isSuccess) return <BackupCodes codes={confirmSetup.data.backupCodes} />;
  return (
    <>
      <Stack.Screen options={{ title: "Set up two-factor" }} />
      <ScrollPage>
        {error && <ErrorState error={error} onRetry={() => beginSetup()} />}
        {!setup && !error && (
          <SkeletonGroup>
            <Skeleton height={370} radius={24} />
            <Skeleton height={60} radius={14} />
          </SkeletonGroup>
        )}
        {setup && (
          <>
            <View style={styles.step}>
              <SectionHeading title="1 · Scan this, or copy the key" />
              <AuthenticatorCard {...setup} />
            </View>
            <View style={styles.step}>
              <SectionHeading title="2 · Enter the code your app shows" />
              <TotpField onSubmit={confirmSetup.mutateAsync} />
            </View>
          </>
        )}
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({ step: { gap: 6 } });

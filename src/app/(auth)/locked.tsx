import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { PasswordResetNotice } from "@/components/auth/password-reset-notice";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Text } from "@/components/ui/text";
import { useCountdown } from "@/hooks/auth/use-countdown";
import { useHasResetPassword } from "@/hooks/auth/use-password-reset";
import { formatCountdown } from "@/lib/format/dates";

const LOCK_DURATION_SECONDS = 15 * 60;

function openSignIn(): void {
  router.dismissTo("/sign-in");
}

export default function LockedScreen(): ReactElement {
  const { retryAt = "" } = useLocalSearchParams<{ retryAt?: string }>();
  const secondsLeft = useCountdown(retryAt);
  const hasResetPassword = useHasResetPassword();

  if (secondsLeft === 0) {
    return (
      <ScrollPage>
        <ScreenIntro
          icon="checkCircle"
          title="You can try again"
          message="The lock has ended. Have your authenticator app or a backup code ready."
        />
        <Button label="Back to sign in" onPress={openSignIn} />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      <PasswordResetNotice message="Sign in with the new one when the lock ends." />
      <ScreenIntro
        icon="lock"
        tone="critical"
        title="Sign-in is locked"
        message="Five wrong codes were entered, so this account is locked for 15 minutes."
      />
      <Card style={styles.countdown}>
        <Text variant="label" color="secondaryText" align="center">
          Try again in
        </Text>
        <Text role="timer" variant="display" typeface="mono" align="center">
          {formatCountdown(secondsLeft)}
        </Text>
        <ProgressBar
          fraction={secondsLeft / LOCK_DURATION_SECONDS}
          label="Time left"
          color="critical"
        />
      </Card>
      {!hasResetPassword && (
        <Text variant="caption" color="secondaryText" align="center">
          If those codes weren't yours, someone knows your password. Reset it from the sign-in
          screen.
        </Text>
      )}
      <Button label="Back to sign in" variant="secondary" onPress={openSignIn} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ countdown: { gap: 10, padding: 24 } });

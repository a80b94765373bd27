import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LegalLinks } from "@/components/auth/legal-links";
import { TestLogins } from "@/components/auth/test-logins";
import { WelcomeIllustration } from "@/components/auth/welcome-illustration";
import { Banner } from "@/components/ui/banner";
import { BrandMark } from "@/components/ui/brand-mark";
import { Button } from "@/components/ui/button";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/store/store";

export default function WelcomeScreen(): ReactElement {
  const endReason = useAppSelector((state) => state.session.endReason);
  return (
    <ScrollPage isFullScreen>
      <View style={styles.brand}>
        <BrandMark size={36} />
        <Text aria-hidden variant="title">
          Sevline
        </Text>
      </View>
      {endReason && (
        <Banner tone="high" icon="signOut" title="You were signed out" message={endReason} />
      )}
      <View style={styles.hero}>
        {!endReason && <WelcomeIllustration />}
        <View style={styles.texts}>
          <Text role="heading" variant="display" typeface="serif">
            Hear about what affects you
          </Text>
          <Text color="secondaryText">
            Within minutes, once, with the reason. Sevline reads more than 60 security sources so
            that you don't have to.
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Create account" onPress={() => router.push("/sign-up")} />
        <Button label="Sign in" variant="secondary" onPress={() => router.push("/sign-in")} />
        <LegalLinks />
        <TestLogins />
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: 10, paddingTop: 20 },
  hero: { flexGrow: 1, justifyContent: "center", gap: 24 },
  texts: { gap: 8 },
  actions: { gap: 8 },
});

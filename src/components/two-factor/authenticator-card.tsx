import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { themes } from "@/constants/theme";
import type { TotpSetup } from "@/hooks/account/use-two-factor";
import { useOpenLink } from "@/hooks/use-open-link";

/** Scanners need dark modules on a light background, so the code ignores the theme. */
const QR_COLORS = themes.light.colors;

/** The three ways to transfer the secret to an authenticator app: QR code, key and link. */
export function AuthenticatorCard({ secret, uri }: TotpSetup): ReactElement {
  const openLink = useOpenLink();
  const { showToast, showErrorToast } = useToast();

  function copySecret(): void {
    setStringAsync(secret).then(() => showToast("Key copied"), showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label="QR code for your authenticator app"
        style={styles.tile}
      >
        <QRCode value={uri} size={168} color={QR_COLORS.text} backgroundColor={QR_COLORS.card} />
      </View>
      <View style={styles.secret}>
        <Text
          testID="totp-secret"
          selectable
          variant="callout"
          typeface="mono"
          style={styles.secretText}
        >
          {secret.replace(/(.{4})(?=.)/g, "$1 ")}
        </Text>
        <IconButton icon="copy" label="Copy key" color="accent" onPress={copySecret} />
      </View>
      <Button
        label="Open in authenticator app"
        variant="secondary"
        size="small"
        icon="openLink"
        onPress={() =>
          openLink(uri, "No authenticator app was found. Install one, or copy the key.")
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 12 },
  tile: {
    alignSelf: "center",
    padding: 16,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: QR_COLORS.card,
  },
  secret: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.colors.mutedFill,
  },
  secretText: { flex: 1, paddingVertical: 10 },
}));

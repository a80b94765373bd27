import { format, parseISO } from "date-fns";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { Me, Schemas } from "@/lib/api/types";
import { formatHour } from "@/lib/format/digest";

interface NextDigestCardProps {
  digest: Schemas["Digest"];
  me: Me | undefined;
  /** The next send date comes from the server, so it is stale until a save has finished. */
  isSaving: boolean;
}

function describeNextSend({ digest, isSaving }: NextDigestCardProps): string {
  if (digest.frequency === "off") return "Not scheduled";
  if (isSaving || digest.nextSendDate === null) return "Scheduling…";
  return `${format(parseISO(digest.nextSendDate), "EEE d MMM")}, ${formatHour(digest.hour)}`;
}

export function NextDigestCard(props: NextDigestCardProps): ReactElement {
  const { digest, me } = props;
  const isOn = digest.frequency !== "off";
  const needsConfirmation = isOn && me?.isEmailConfirmed === false;
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.summary}>
        <TintedIcon icon="mail" tone={isOn ? "low" : "neutral"} size={52} />
        <View style={styles.texts}>
          <Text variant="label" color="secondaryText">
            Next digest
          </Text>
          <Text variant="title" isTabular>
            {needsConfirmation ? "Confirm your address first" : describeNextSend(props)}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {isOn ? me?.email : "Choose daily or weekly to get your alerts by email."}
          </Text>
        </View>
      </View>
      {needsConfirmation && (
        <Button label="Confirm email address" onPress={() => router.push("/confirm-email")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", gap: 14, minHeight: 112 },
  summary: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
});

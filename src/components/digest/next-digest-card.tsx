import { format, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { Schemas } from "@/lib/api/types";
import { formatHour } from "@/lib/format/digest";

interface NextDigestCardProps {
  digest: Schemas["Digest"];
  email: string | undefined;
  /** The next send date comes from the server, so it is out of date until a save has finished. */
  isSaving: boolean;
}

function describeNextSend({ digest, isSaving }: NextDigestCardProps): string {
  if (digest.frequency === "off") return "Not scheduled";
  if (isSaving || digest.nextSendDate === null) return "Scheduling…";
  return `${format(parseISO(digest.nextSendDate), "EEE d MMM")}, ${formatHour(digest.hour)}`;
}

export function NextDigestCard(props: NextDigestCardProps): ReactElement {
  const isOn = props.digest.frequency !== "off";
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <TintedIcon icon="mail" tone={isOn ? "low" : "neutral"} size={52} />
      <View style={styles.texts}>
        <Text variant="label" color="secondaryText">
          Next digest
        </Text>
        <Text variant="title" isTabular>
          {describeNextSend(props)}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {isOn ? props.email : "Choose daily or weekly to get your alerts by email."}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, minHeight: 112 },
  texts: { flex: 1 },
});

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MatchReason } from "@/components/frameworks/match-reason";
import { SeverityBadge } from "@/components/items/severity-badge";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

const SAMPLE_MATCH: Schemas["FrameworkMatch"] = {
  id: "pci-dss",
  matchType: "scope",
  evidence: "Card skimming (“card skimmer”)",
  control: { id: "6.4.3", title: "Control payment-page scripts" },
};

/** A sample item, labelled as an example, that shows how a match is explained. */
export function SampleMatchCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="label" color="secondaryText">
        Example
      </Text>
      <Text variant="subtitle">A card skimmer hides in a popular checkout plugin</Text>
      <View style={styles.badges}>
        <SeverityBadge severity="high" />
        <Badge label="PCI DSS" tone="accent" />
      </View>
      <View style={styles.reason}>
        <MatchReason match={SAMPLE_MATCH} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 7 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  reason: {
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
  },
}));

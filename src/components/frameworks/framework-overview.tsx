import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { getFrameworkIcon } from "@/constants/framework-icons";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Framework } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface FrameworkOverviewProps {
  framework: Framework;
}

/** A framework's description, regulatory bodies and mapped controls. */
export function FrameworkOverview({ framework }: FrameworkOverviewProps): ReactElement {
  const { id, name, shortName, subject, region, description, bodies, controls } = framework;
  const { isLocked, guardAction } = useFeatureGate("frameworks");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <TintedIcon icon={getFrameworkIcon(id)} size={52} />
        <View style={styles.fill}>
          <Text role="heading" variant="headline" typeface="serif">
            {name}
          </Text>
          <Text variant="callout" color="secondaryText">
            {subject} · {region}
          </Text>
        </View>
      </View>
      <Card style={styles.card}>
        <Text variant="callout">{description}</Text>
        <Text variant="caption" color="secondaryText" style={styles.bodies}>
          Overseen by {bodies.join(", ")}
        </Text>
        {isExpanded &&
          controls.map((control) => (
            <View key={`${control.id} ${control.topic}`} style={styles.control}>
              <Text variant="callout" weight="medium">
                {control.title}
              </Text>
              <Text variant="caption" typeface="mono" color="accent">
                {control.id}
              </Text>
            </View>
          ))}
        <DisclosureButton
          label={`Show ${formatCount(controls.length, "mapped control")}`}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      </Card>
      <Button
        label="Alert me"
        accessibilityLabel={`Alert me about ${shortName}`}
        variant="secondary"
        icon={isLocked ? "lock" : "alerts"}
        onPress={guardAction(() => router.push({ pathname: "/rule", params: { framework: id } }))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { gap: theme.spacing.cardGap },
  heading: { flexDirection: "row", alignItems: "center", gap: 12, marginTop: 8, marginBottom: 6 },
  fill: { flex: 1 },
  card: { paddingBottom: 4 },
  bodies: { marginTop: 8, marginBottom: 4 },
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 10,
    paddingVertical: 9,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.separator,
  },
}));

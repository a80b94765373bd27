import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import { openProductPicker } from "@/hooks/products/open-product";

const EXAMPLE_TILES = [
  { name: "Cisco ASA", size: 32 },
  { name: "Exchange Server", size: 42 },
  { name: "FortiOS", size: 56 },
  { name: "OpenSSL", size: 42 },
  { name: "NetScaler", size: 32 },
];

const BENEFITS: ListRowProps[] = [
  {
    icon: "alerts",
    title: "Alerts for your products only",
    subtitle: "Under every name they go by",
  },
  {
    icon: "checkCircle",
    iconTone: "low",
    title: "Whether your version is affected",
    subtitle: "And the version that fixes it",
  },
  {
    icon: "feed",
    iconTone: "medium",
    title: "A feed of your own",
    subtitle: "Their CVEs, advisories and news",
  },
];

export function ProductsEmptyState({ isShared }: { isShared: boolean }): ReactElement {
  return (
    <View style={styles.state}>
      <Card style={styles.card}>
        <View style={styles.tiles}>
          {EXAMPLE_TILES.map((tile) => (
            <Monogram key={tile.name} {...tile} />
          ))}
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="title" align="center">
            Tell Sevline what you run
          </Text>
          <Text variant="callout" color="secondaryText" align="center">
            Pick from a list or paste your own. It takes about a minute
            {isShared ? ", and your whole organisation shares it." : "."}
          </Text>
        </View>
        <Button size="small" label="Choose products" onPress={openProductPicker} />
      </Card>
      <ListSection title="What you get">
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  state: { gap: theme.spacing.sectionGap },
  card: { alignItems: "center", gap: 16, paddingVertical: 24 },
  tiles: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { gap: 4, maxWidth: 300 },
}));

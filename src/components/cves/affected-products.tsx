import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { formatProductName } from "@/lib/cves/cve-labels";
import { formatCount } from "@/lib/format/counts";

interface AffectedProductsProps {
  products: Schemas["AffectedProduct"][];
}

const COLLAPSED_PRODUCT_COUNT = 3;
const COLLAPSED_VERSION_COUNT = 3;

function formatVersions(versions: string[], isExpanded: boolean): string {
  const hiddenCount = isExpanded ? 0 : versions.length - COLLAPSED_VERSION_COUNT;
  if (hiddenCount <= 0) return versions.join("\n");
  return [...versions.slice(0, COLLAPSED_VERSION_COUNT), `+${hiddenCount} more`].join("\n");
}

export function AffectedProducts({ products }: AffectedProductsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasManyProducts = products.length > COLLAPSED_PRODUCT_COUNT;
  const hasManyVersions = products.some(
    ({ versions }) => versions.length > COLLAPSED_VERSION_COUNT,
  );
  const visibleProducts = isExpanded ? products : products.slice(0, COLLAPSED_PRODUCT_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeading title="Affected products" isFlush />
      {visibleProducts.map((product, index) => (
        <View key={index} accessible style={styles.product}>
          <Text style={styles.text}>{formatProductName(product)}</Text>
          {product.versions.length > 0 && (
            <Text variant="footnote" typeface="mono" color="secondaryText" style={styles.versions}>
              {formatVersions(product.versions, isExpanded)}
            </Text>
          )}
        </View>
      ))}
      {(hasManyProducts || hasManyVersions) && (
        <View style={styles.disclosure}>
          <DisclosureButton
            label={`Show all ${hasManyProducts ? formatCount(products.length, "product") : "versions"}`}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  product: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  text: { flexShrink: 1 },
  // Without this, the font draws ">=" as a ligature with a gap on each side.
  versions: { flexShrink: 1, fontVariant: ["no-contextual"] },
  disclosure: { marginVertical: -8 },
});

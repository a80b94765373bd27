import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Monogram } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import type { Product } from "@/lib/api/types";
import { describeProduct } from "@/lib/products/product-labels";

export function ProductHeading({ product }: { product: Product }): ReactElement {
  return (
    <View style={styles.heading}>
      <Monogram name={product.name} size={54} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" typeface="serif" numberOfLines={4}>
          {product.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {describeProduct(product)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 4 },
  texts: { flex: 1 },
});

import { unionBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProductChip } from "@/components/products/product-chip";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { useFollowedProducts } from "@/hooks/products/use-followed-products";
import type { ItemDetail } from "@/lib/api/types";

const COLLAPSED_PRODUCT_COUNT = 4;

/** The item's products, followed ones first. The server truncates a long list. */
export function ItemProducts({ item }: { item: ItemDetail }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const followedProducts = useFollowedProducts(item.productIds);
  const products = unionBy(followedProducts, item.products, ({ id }) => id);
  const hiddenCount = products.length - COLLAPSED_PRODUCT_COUNT;
  const isCollapsible = hiddenCount > 1;
  const visibleProducts =
    isCollapsible && !isExpanded ? products.slice(0, COLLAPSED_PRODUCT_COUNT) : products;
  const totalCount = item.productIds.length;

  return (
    <View style={styles.section}>
      <SectionHeading
        title={products.length === 1 ? "Product" : "Products"}
        accessory={
          totalCount > products.length &&
          `${visibleProducts.length} of ${totalCount.toLocaleString("en")}`
        }
      />
      <ChipGroup>
        {visibleProducts.map((product, index) => (
          <ProductChip
            key={product.id}
            product={product}
            isFollowed={index < followedProducts.length}
          />
        ))}
        {isCollapsible && (
          <Chip
            icon={isExpanded ? "chevronUp" : "chevronDown"}
            label={isExpanded ? "Show fewer" : `${hiddenCount} more`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 2 } });

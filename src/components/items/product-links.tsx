import { unionBy, uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openProduct } from "@/hooks/products/open-product";
import type { ProductRef } from "@/lib/api/types";

interface ProductLinksProps {
  products: ProductRef[];
  followedProducts: ProductRef[];
}

const MAX_LINK_COUNT = 2;

/** The first products of a card, followed ones first. Place it in a row. */
export function ProductLinks({ products, followedProducts }: ProductLinksProps): ReactElement {
  // The item's name for a product includes the vendor where that is needed.
  const leadingProducts = followedProducts.map(
    (followed) => products.find(({ id }) => id === followed.id) ?? followed,
  );
  // Records can list one product under two vendors, which gives two ids for one name.
  const distinctProducts = uniqBy(
    unionBy(leadingProducts, products, ({ id }) => id),
    ({ name }) => name.toLowerCase(),
  );
  const links = distinctProducts.slice(0, MAX_LINK_COUNT);
  return (
    <>
      {links.map(({ id, name }, index) => {
        const color = index < followedProducts.length ? "accent" : "secondaryText";
        return (
          <Touchable
            key={id}
            role="link"
            aria-label={name}
            onPress={() => openProduct(id)}
            style={[styles.link, index === 0 && links.length > 1 && styles.leadingLink]}
          >
            <Text
              variant="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
            <Icon name="chevronRight" size={13} color={color} />
          </Touchable>
        );
      })}
      {distinctProducts.length > MAX_LINK_COUNT && (
        <Text variant="caption" color="secondaryText" style={styles.more}>
          and more
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 1,
    minWidth: theme.minTouchSize,
    minHeight: theme.minTouchSize,
  },
  // The first name has priority, so the second is truncated first.
  leadingLink: { flexShrink: 0, maxWidth: "50%" },
  name: { flexShrink: 1 },
  more: { flexShrink: 0 },
}));

import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { openProduct } from "@/hooks/products/open-product";
import type { ProductRef } from "@/lib/api/types";

interface ProductChipProps {
  product: ProductRef;
  isFollowed?: boolean;
}

/** Opens a product's screen. Place it in a `ChipGroup`. */
export function ProductChip({ product, isFollowed = false }: ProductChipProps): ReactElement {
  return (
    <Chip
      label={product.name}
      icon={isFollowed ? "checkCircle" : "product"}
      onPress={() => openProduct(product.id)}
    />
  );
}

import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { openProduct } from "@/hooks/products/open-product";
import { useNamedProducts } from "@/hooks/products/use-named-products";
import { useCacheProductName } from "@/hooks/products/use-product-names";
import { useSearch } from "@/hooks/search/use-search";
import { describeOption } from "@/lib/products/product-labels";

/** Offers the product whose name is the query: its screen, or its filter in place of the query. */
export function NamedProduct(): ReactElement | null {
  const { criteria, requestedFilters, replaceSearch } = useSearch();
  const cacheProductName = useCacheProductName();
  const product = useNamedProducts([criteria.query])[0]?.product;
  if (!product) return null;

  const applyFilter = (): void => {
    cacheProductName(product);
    replaceSearch({ filters: { ...requestedFilters, productId: [product.id] } });
  };

  return (
    <ListSection>
      <ListRow
        title={product.name}
        subtitle={describeOption(product, null)}
        subtitleLineCount={1}
        leading={<Monogram name={product.name} />}
        onPress={() => openProduct(product.id)}
      />
      <ListRow
        icon="filter"
        title="Show only what affects it"
        subtitle="Under any of its names"
        hasChevron={false}
        onPress={applyFilter}
      />
    </ListSection>
  );
}

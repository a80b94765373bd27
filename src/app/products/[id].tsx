import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OverviewSkeleton } from "@/components/items/overview-skeleton";
import { ProductDetails } from "@/components/products/detail/product-details";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useProduct } from "@/hooks/products/use-product";
import { isUnknownIdError } from "@/lib/api/errors";

export default function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const productQuery = useProduct(id);
  const { data: followList } = useFollowList();
  const detail = productQuery.data;
  // For an id that was merged into a curated product, the server returns that product.
  const productId = detail?.id ?? id;
  const follow = followList?.items.find((other) => other.id === productId);
  const product = detail ?? follow;

  if (product) {
    return (
      <ProductDetails
        product={product}
        productQuery={productQuery}
        follow={(followList ? follow : detail?.follow) ?? null}
        isShared={followList?.isShared ?? false}
      />
    );
  }
  return (
    <ScrollPage hasServerData={false} onRefresh={productQuery.refetch}>
      {isUnknownIdError(productQuery.error) ? (
        <EmptyState
          icon="product"
          tone="neutral"
          title="No such product"
          message="Sevline doesn't know the product in this link."
          action={{ label: "Go to Products", onPress: () => router.dismissTo("/products") }}
        />
      ) : (
        <QueryPlaceholder query={productQuery}>
          <OverviewSkeleton />
        </QueryPlaceholder>
      )}
    </ScrollPage>
  );
}

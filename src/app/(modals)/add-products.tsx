import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OverviewSkeleton } from "@/components/items/overview-skeleton";
import { HeaderActions } from "@/components/navigation/header-actions";
import { ProductPicker } from "@/components/products/picker/product-picker";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useFollowList } from "@/hooks/products/use-follow-list";

export default function AddProductsScreen(): ReactElement {
  const { isInvitation } = useLocalSearchParams<{ isInvitation?: string }>();
  const listQuery = useFollowList();
  return (
    <>
      {isInvitation && (
        <HeaderActions left={[]} right={[{ kind: "text", label: "Skip", onPress: router.back }]} />
      )}
      {listQuery.data ? (
        <ProductPicker
          followList={listQuery.data}
          onFinish={isInvitation ? () => router.dismissTo("/products") : router.back}
        />
      ) : (
        <ScrollPage>
          <QueryPlaceholder query={listQuery}>
            <OverviewSkeleton />
          </QueryPlaceholder>
        </ScrollPage>
      )}
    </>
  );
}

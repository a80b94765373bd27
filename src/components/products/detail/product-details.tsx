import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { MonthlyChart } from "@/components/products/detail/monthly-chart";
import { ProductActions } from "@/components/products/detail/product-actions";
import { ProductCveRow } from "@/components/products/detail/product-cve-row";
import { ProductHeading } from "@/components/products/detail/product-heading";
import { VersionCard } from "@/components/products/detail/version-card";
import { VersionSheet } from "@/components/products/detail/version-sheet";
import { ListSkeleton } from "@/components/settings/list-skeleton";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useProductRows, useVersionCheck, type ProductView } from "@/hooks/products/use-product";
import { flattenPages } from "@/lib/api/pagination";
import type { FollowedProduct, Product, ProductDetail } from "@/lib/api/types";
import { describeNotListedCves } from "@/lib/products/product-labels";

interface ProductDetailsProps {
  /** From the follow list until `productQuery` has data. */
  product: Product;
  productQuery: UseQueryResult<ProductDetail>;
  follow: FollowedProduct | null;
  isShared: boolean;
}

const VIEW_OPTIONS: { value: ProductView; label: string }[] = [
  { value: "relevant", label: "Relevant" },
  { value: "cves", label: "All CVEs" },
  { value: "news", label: "News" },
];

const EMPTY_STATES: Record<ProductView, { icon: IconName; title: string; message: string }> = {
  relevant: {
    icon: "checkCircle",
    title: "No CVE lists your version",
    message: "A new one that does will appear here.",
  },
  cves: {
    icon: "vulnerability",
    title: "No CVEs on record",
    message: "New ones appear here within minutes of publication.",
  },
  news: {
    icon: "feed",
    title: "No recent news",
    message: "Advisories and articles about this product will appear here.",
  },
};

export function ProductDetails({
  product,
  productQuery,
  follow,
  isShared,
}: ProductDetailsProps): ReactElement {
  const version = follow?.version ?? null;
  const [chosenView, setChosenView] = useState<ProductView>("relevant");
  const [isEditingVersion, setIsEditingVersion] = useState(false);
  const view = chosenView === "relevant" && version === null ? "cves" : chosenView;
  const rowsQuery = useProductRows(product.id, view, version);
  const checkQuery = useVersionCheck(product.id, version);
  const check = checkQuery.data;
  const editVersion = (): void => setIsEditingVersion(true);

  return (
    <>
      <ProductActions
        product={product}
        follow={follow}
        isShared={isShared}
        onEditVersion={editVersion}
      />
      <QueryList
        isGrouped={view !== "news"}
        hasServerData
        query={rowsQuery}
        items={flattenPages(rowsQuery.data)}
        renderItem={(row) =>
          "sources" in row ? (
            <ItemCard item={row} />
          ) : (
            <ProductCveRow cve={row} productName={product.name} />
          )
        }
        getItemKey={(row) => row.id}
        header={
          <>
            <ProductHeading product={product} />
            <VersionCard
              product={product}
              follow={follow}
              checkQuery={checkQuery}
              onEditVersion={editVersion}
            />
            {productQuery.data && <MonthlyChart monthlyCounts={productQuery.data.monthlyCounts} />}
            {productQuery.isPending && <Skeleton height={142} radius={24} />}
            <SegmentedControl
              label="Show"
              options={VIEW_OPTIONS.filter(({ value }) => version !== null || value !== "relevant")}
              value={view}
              onChange={setChosenView}
            />
          </>
        }
        footer={
          view === "relevant" &&
          version &&
          check !== undefined &&
          check.notListedCount > 0 &&
          !rowsQuery.hasNextPage && (
            <View style={styles.footer}>
              <Text variant="caption" color="secondaryText">
                {describeNotListedCves(check, version)}
              </Text>
              <Button
                variant="plain"
                size="small"
                label="Show them"
                onPress={() => setChosenView("cves")}
              />
            </View>
          )
        }
        skeleton={view === "news" ? <ItemCardSkeleton /> : <ListSkeleton rowCount={4} />}
        emptyState={<EmptyState {...EMPTY_STATES[view]} />}
      />
      {follow && isEditingVersion && (
        <VersionSheet follow={follow} onClose={() => setIsEditingVersion(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 2,
    paddingHorizontal: theme.spacing.gutter,
  },
}));

import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { MonthlyChart } from "@/components/products/detail/monthly-chart";
import { ProductActions } from "@/components/products/detail/product-actions";
import { ProductCveRow } from "@/components/products/detail/product-cve-row";
import { ProductHeading } from "@/components/products/detail/product-heading";
import { ProductTaskFooter } from "@/components/products/detail/product-task-footer";
import { ProductTaskRow } from "@/components/products/detail/product-task-row";
import { VersionCard } from "@/components/products/detail/version-card";
import { VersionSheet } from "@/components/products/detail/version-sheet";
import { ListSkeleton } from "@/components/settings/list-skeleton";
import { TaskSheet } from "@/components/tasks/task-sheet";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import type { IconName } from "@/constants/icons";
import {
  useProductRows,
  useVersionCheck,
  type ProductRow,
  type ProductView,
} from "@/hooks/products/use-product";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useTaskRows } from "@/hooks/tasks/use-task-rows";
import { useTaskSummary } from "@/hooks/tasks/use-tasks";
import { flattenPages } from "@/lib/api/pagination";
import type { FollowedProduct, Product, ProductDetail } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";
import type { TaskRow } from "@/lib/tasks/task-rows";

interface ProductDetailsProps {
  /** From the follow list until `productQuery` has data. */
  product: Product;
  productQuery: UseQueryResult<ProductDetail>;
  follow: FollowedProduct | null;
  isShared: boolean;
}

const EMPTY_STATES: Record<ProductView, { icon: IconName; title: string; message: string }> = {
  open: {
    icon: "checkCircle",
    title: "Nothing to do",
    message: "A new Critical, High or exploited flaw will appear here.",
  },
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
  const hasTaskList = follow !== null && !follow.isBeyondLimit;
  const [chosenView, setChosenView] = useState<ProductView>("open");
  const [isEditingVersion, setIsEditingVersion] = useState(false);
  const isViewAvailable = { open: hasTaskList, relevant: version !== null, cves: true, news: true };
  const view = isViewAvailable[chosenView] ? chosenView : "cves";
  const rowsQuery = useProductRows(product.id, view, version);
  const tasks = useTaskRows({ status: "open", productId: product.id }, view === "open");
  const taskActions = useTaskActions();
  const taskCounts = useTaskSummary().data?.products.find(
    ({ productId }) => productId === product.id,
  );
  const checkQuery = useVersionCheck(product.id, version);
  const editVersion = (): void => setIsEditingVersion(true);
  const openLabel = taskCounts?.openCount
    ? `Open ${taskCounts.openCount.toLocaleString("en")}`
    : "Open";
  const viewOptions: { value: ProductView; label: string }[] = [
    { value: "open", label: openLabel },
    { value: "cves", label: "All CVEs" },
    { value: "news", label: "News" },
  ];
  const segment = view === "relevant" ? "cves" : view;

  function renderRow(row: ProductRow | TaskRow): ReactElement {
    if ("leadingTask" in row) return <ProductTaskRow row={row} actions={taskActions} />;
    if ("sources" in row) return <ItemCard item={row} />;
    return (
      <ProductCveRow
        cve={row}
        productName={product.name}
        detailText={formatShortDate(row.publishedAt)}
      />
    );
  }

  return (
    <>
      <ProductActions
        product={product}
        follow={follow}
        isShared={isShared}
        onEditVersion={editVersion}
      />
      <QueryList<ProductRow | TaskRow>
        isGrouped={view !== "news"}
        hasServerData
        query={view === "open" ? tasks.listQuery : rowsQuery}
        items={view === "open" ? tasks.rows : flattenPages(rowsQuery.data)}
        renderItem={renderRow}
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
              options={viewOptions.filter(({ value }) => isViewAvailable[value])}
              value={segment}
              onChange={setChosenView}
            />
            {segment === "cves" && version !== null && (
              <ChipGroup>
                <Chip
                  label={`May affect ${version}`}
                  icon="filter"
                  isSelected={view === "relevant"}
                  onPress={() => setChosenView(view === "relevant" ? "cves" : "relevant")}
                />
              </ChipGroup>
            )}
          </>
        }
        footer={
          view === "open" &&
          follow &&
          tasks.rows &&
          !tasks.query.hasNextPage && (
            <ProductTaskFooter follow={follow} notListedCount={taskCounts?.notListedCount ?? 0} />
          )
        }
        skeleton={view === "news" ? <ItemCardSkeleton /> : <ListSkeleton rowCount={4} />}
        emptyState={<EmptyState {...EMPTY_STATES[view]} />}
      />
      {taskActions.sheetProps && <TaskSheet {...taskActions.sheetProps} />}
      {follow && isEditingVersion && (
        <VersionSheet
          isUpdate={version !== null}
          follow={follow}
          fixedVersion={checkQuery.data?.fixedVersion}
          onClose={() => setIsEditingVersion(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from "react";

import { ListSkeleton } from "@/components/settings/list-skeleton";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { SkeletonGroup } from "@/components/ui/skeleton";
import type { ProductSuggestion } from "@/lib/api/types";
import { describeOption } from "@/lib/products/product-labels";

export interface ProductSelectionProps {
  isChosen: (productId: string) => boolean;
  /** Such a product is shown as checked and cannot be toggled. */
  isFollowed?: (productId: string) => boolean;
  onToggle: (product: ProductSuggestion) => void;
}

interface ProductOptionsProps extends ProductSelectionProps {
  query: { data?: ProductSuggestion[]; error: unknown; refetch: () => Promise<unknown> };
}

/** The products of `query` as checkboxes, with its loading and error states. */
export function ProductOptions({
  query,
  isChosen,
  isFollowed,
  onToggle,
}: ProductOptionsProps): ReactElement {
  if (!query.data) {
    return (
      <QueryPlaceholder query={query}>
        <SkeletonGroup>
          <ListSkeleton rowCount={4} />
        </SkeletonGroup>
      </QueryPlaceholder>
    );
  }
  return (
    <ListSection>
      {query.data.map((product) => {
        const isDisabled = isFollowed?.(product.id) === true && !isChosen(product.id);
        const isChecked = isDisabled || isChosen(product.id);
        return (
          <ListRow
            key={product.id}
            title={product.name}
            titleLineCount={2}
            subtitle={isDisabled ? "Following" : describeOption(product, product.matchedAlias)}
            subtitleLineCount={1}
            leading={<Monogram name={product.name} />}
            trailing={!isChecked && <Icon name="add" color="secondaryText" />}
            isChecked={isChecked}
            isDisabled={isDisabled}
            onPress={() => onToggle(product)}
          />
        );
      })}
    </ListSection>
  );
}

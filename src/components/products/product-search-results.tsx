import type { ReactElement, ReactNode } from "react";

import { ProductOptions, type ProductSelectionProps } from "@/components/products/product-options";
import { EmptyState } from "@/components/ui/empty-state";
import { useProductSuggestions } from "@/hooks/products/use-product-catalogue";

interface ProductSearchResultsProps extends ProductSelectionProps {
  /** Not blank. */
  text: string;
  /** Offered when no product matches `text`. */
  emptyAction?: { label: string; onPress: () => void };
  /** Shown below the products, when there are any. */
  footer?: ReactNode;
}

/** The products that match `text`, as checkboxes. Place it below a `SearchField`. */
export function ProductSearchResults({
  text,
  emptyAction,
  footer,
  ...selectionProps
}: ProductSearchResultsProps): ReactElement {
  const query = useProductSuggestions(text);
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="Sevline doesn't know this one"
        message={`No product matches “${text.trim()}”. A keyword rule can still watch for the name.`}
        action={emptyAction}
      />
    );
  }
  return (
    <>
      <ProductOptions query={query} {...selectionProps} />
      {query.data && footer}
    </>
  );
}

import { union, unionBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { OptionChips } from "@/components/search/filters/option-chips";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useProductSuggestions } from "@/hooks/products/use-product-catalogue";
import { useCacheProductName, useProductNames } from "@/hooks/products/use-product-names";
import { getErrorMessage } from "@/lib/api/errors";
import type { ProductRef } from "@/lib/api/types";
import { toggleValue } from "@/lib/toggle-value";

const MAX_SUGGESTION_COUNT = 6;

interface FoundProductsProps {
  text: string;
  onSelect: (product: ProductRef) => void;
}

function FoundProducts({ text, onSelect }: FoundProductsProps): ReactElement {
  const { data: products, error } = useProductSuggestions(text);
  if (error || products?.length === 0) {
    return (
      <Text variant="caption" color="secondaryText" style={styles.notice}>
        {error
          ? getErrorMessage(error)
          : "No product has that name. Search for it as a word instead."}
      </Text>
    );
  }
  return (
    <ChipGroup>
      {products?.slice(0, MAX_SUGGESTION_COUNT).map((product) => (
        <Chip key={product.id} icon="add" label={product.name} onPress={() => onSelect(product)} />
      ))}
    </ChipGroup>
  );
}

/** Chips for the followed and the selected products, and a search for any other. */
export function ProductFilter({ filters, onChange }: FilterProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const followQuery = useFollowList();
  const getProductName = useProductNames(filters.productId);
  const cacheProductName = useCacheProductName();
  const selectedProducts = filters.productId.map((id) => ({ id, name: getProductName(id) }));
  const options = unionBy<ProductRef, string>(
    followQuery.data?.items ?? [],
    selectedProducts,
    ({ id }) => id,
  );

  function toggleProduct(productId: string): void {
    onChange({ ...filters, productId: toggleValue(filters.productId, productId) });
  }

  function selectProduct(product: ProductRef): void {
    cacheProductName(product);
    onChange({ ...filters, productId: union(filters.productId, [product.id]) });
    setSearchText("");
  }

  return (
    <FilterSection title="Products">
      <OptionChips
        request={followQuery}
        options={options}
        pluralName="products"
        selectedIds={filters.productId}
        onToggle={toggleProduct}
      />
      <SearchField placeholder="Find a product" value={searchText} onChangeText={setSearchText} />
      {searchText.trim() !== "" && <FoundProducts text={searchText} onSelect={selectProduct} />}
    </FilterSection>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 6 } });

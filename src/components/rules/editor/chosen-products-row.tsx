import { useField } from "formik";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProductOptions, type ProductSelectionProps } from "@/components/products/product-options";
import { ProductSearchResults } from "@/components/products/product-search-results";
import { PickerRow } from "@/components/rules/editor/picker-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeading } from "@/components/ui/section-heading";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useProductSuggestions } from "@/hooks/products/use-product-catalogue";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import type { ProductRef } from "@/lib/api/types";

/** The sheet is not virtualised; the remaining products are found by search. */
const MAX_FOLLOWED_OPTION_COUNT = 30;

function ChosenProductChips(): ReactElement {
  const { value: products, setValue: setProducts } = useRuleField("products");
  return (
    <ChipGroup>
      {products.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isRemovable
          onPress={() => setProducts(products.filter((other) => other.id !== id))}
        />
      ))}
    </ChipGroup>
  );
}

/** The options before a search: the followed products or, without any, common ones. */
function InitialOptions(selectionProps: ProductSelectionProps): ReactElement {
  const commonQuery = useProductSuggestions("");
  const follows = useFollowList().data?.items ?? [];
  const followedOptions = follows
    .slice(0, MAX_FOLLOWED_OPTION_COUNT)
    .map((follow) => ({ ...follow, matchedAlias: null }));
  const hasFollows = follows.length > 0;
  return (
    <View style={styles.options}>
      <SectionHeading title={hasFollows ? "Following" : "Common products"} />
      <ProductOptions
        query={hasFollows ? { ...commonQuery, data: followedOptions } : commonQuery}
        {...selectionProps}
      />
    </View>
  );
}

function ProductPicker(): ReactElement {
  const { value: products, setValue: setProducts } = useRuleField("products");
  const [searchText, setSearchText] = useState("");

  function isChosen(productId: string): boolean {
    return products.some(({ id }) => id === productId);
  }

  function toggleProduct({ id, name }: ProductRef): void {
    setProducts(
      isChosen(id) ? products.filter((other) => other.id !== id) : [...products, { id, name }],
    );
  }

  return (
    <>
      <SearchField
        placeholder="Product or vendor"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText.trim() === "" ? (
        <InitialOptions isChosen={isChosen} onToggle={toggleProduct} />
      ) : (
        <View style={styles.options}>
          <ProductSearchResults text={searchText} isChosen={isChosen} onToggle={toggleProduct} />
        </View>
      )}
    </>
  );
}

export function ChosenProductsRow(): ReactElement {
  const { value: products, setValue: setProducts } = useRuleField("products");
  // The server reports errors under the request's field name.
  const [, { error }] = useField("productIds");
  const hasProducts = products.length > 0;
  return (
    <>
      <PickerRow
        title="Choose products"
        icon="list"
        iconTone="low"
        value={hasProducts ? `${products.length} chosen` : undefined}
        description={
          hasProducts
            ? `${products.length} chosen. A flaw in any of them matches.`
            : "Choose any products, followed or not. A flaw in any of them matches."
        }
        error={error}
        onClear={hasProducts ? () => setProducts([]) : undefined}
      >
        <ProductPicker />
      </PickerRow>
      {hasProducts && (
        <View style={styles.chips}>
          <ChosenProductChips />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The rows span the sheet's full width, so that their text aligns with its title.
  options: { gap: 6, marginHorizontal: -theme.spacing.gutter },
  chips: { paddingHorizontal: theme.spacing.gutter, paddingBottom: 8 },
}));

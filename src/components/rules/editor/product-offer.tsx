import { unionBy } from "es-toolkit";
import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import { useNamedProducts } from "@/hooks/products/use-named-products";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import type { ProductRef, ProductSuggestion } from "@/lib/api/types";
import { describeOption } from "@/lib/products/product-labels";
import { getKeywordText } from "@/lib/rules/keywords";
import type { RuleFormValues } from "@/lib/rules/rule-form";

const PRODUCT_BENEFIT = "Products match all their names and skip mere mentions.";

/** Returns a function that adds `products` to the rule and sets its keywords to `keywords`. */
function useReplaceKeywords(): (
  products: ProductRef[],
  keywords: RuleFormValues["keywords"],
) => void {
  const { setValues } = useFormikContext<RuleFormValues>();
  return (products, keywords) =>
    void setValues((values) => ({
      ...values,
      products: unionBy(values.products, products, ({ id }) => id),
      keywords,
    }));
}

/** The products that match the pending text. Selecting one replaces the text. */
export function TypedProductOffer({ products }: { products: ProductSuggestion[] }): ReactElement {
  const { value: draft } = useRuleField("keywords");
  const replaceKeywords = useReplaceKeywords();
  return (
    <ListSection>
      {products.map((product) => (
        <ListRow
          key={product.id}
          title={product.name}
          titleLineCount={2}
          subtitle={describeOption(product, product.matchedAlias)}
          subtitleLineCount={1}
          leading={<Monogram name={product.name} />}
          trailing={<Icon name="add" color="accent" />}
          hasChevron={false}
          accessibilityLabel={`Use the product ${product.name}`}
          onPress={() => replaceKeywords([product], { ...draft, pendingText: "" })}
        />
      ))}
      <View style={styles.benefit}>
        <Text variant="caption" color="secondaryText">
          {PRODUCT_BENEFIT}
        </Text>
      </View>
    </ListSection>
  );
}

/** Shown while any keyword chip is a product's name. It replaces all such chips immediately. */
export function KeywordProductOffer(): ReactElement | null {
  const { value: draft } = useRuleField("keywords");
  const replaceKeywords = useReplaceKeywords();
  const namedProducts = useNamedProducts(draft.chips.map(getKeywordText));
  const texts = namedProducts.flatMap((named) => named.texts);
  const products = namedProducts.map(({ product }) => product);
  if (texts.length === 0) return null;

  const otherChips = draft.chips.filter((chip) => !texts.includes(getKeywordText(chip)));
  return (
    <Banner
      icon="product"
      title={
        texts.length === 1
          ? `Use the product ${products[0]?.name}?`
          : `${texts.length} keywords are products`
      }
      message={PRODUCT_BENEFIT}
      action={{
        label: texts.length === 1 ? "Use it" : "Use them",
        onPress: () => replaceKeywords(products, { ...draft, chips: otherChips }),
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  benefit: { paddingHorizontal: theme.spacing.gutter, paddingVertical: 10 },
}));

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProductOptions } from "@/components/products/product-options";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useCategoryProducts, useProductCategories } from "@/hooks/products/use-product-catalogue";
import type { ProductChoices } from "@/hooks/products/use-product-choices";
import type { Product, ProductCategory } from "@/lib/api/types";
import { listCategoryChips } from "@/lib/products/product-choices";

const SKELETON_CHIP_WIDTHS = [104, 88, 112, 96, 148];

interface CategorySheetProps {
  category: ProductCategory;
  picker: ProductChoices;
  onClose: () => void;
}

function CategorySheet({ category, picker, onClose }: CategorySheetProps): ReactElement {
  const query = useCategoryProducts(category.id);
  return (
    <BottomSheet
      isOpen
      title={category.name}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View style={styles.sheetList}>
        <ProductOptions
          query={query}
          isChosen={picker.isChosen}
          isFollowed={picker.isFollowed}
          onToggle={(product) => picker.toggleProduct(product)}
        />
      </View>
    </BottomSheet>
  );
}

function CategoriesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonSection}>
          <Skeleton width={140} height={10} />
          <View style={styles.skeletonChips}>
            {SKELETON_CHIP_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={34} radius={17} />
            ))}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Each category's most common products as chips, and the others in a sheet. */
export function CategorySections({ picker }: { picker: ProductChoices }): ReactElement {
  const query = useProductCategories();
  const [openCategory, setOpenCategory] = useState<ProductCategory | null>(null);

  function renderChip(product: Product): ReactElement {
    const isChosen = picker.isChosen(product.id);
    const isDisabled = !isChosen && picker.isFollowed(product.id);
    return (
      <Chip
        key={product.id}
        label={product.name}
        // Both states have an icon, so that a press causes no layout shift.
        icon={isChosen || isDisabled ? "check" : "add"}
        isSelected={isChosen || isDisabled}
        isDisabled={isDisabled}
        onPress={() => picker.toggleProduct(product)}
      />
    );
  }

  if (!query.data) {
    return (
      <QueryPlaceholder query={query}>
        <CategoriesSkeleton />
      </QueryPlaceholder>
    );
  }
  return (
    <View style={styles.sections}>
      {query.data.map((category) => (
        <View key={category.id}>
          <View style={styles.heading}>
            <SectionHeading
              title={category.name}
              isFlush
              accessory={
                <Button
                  variant="plain"
                  size="small"
                  label="More"
                  accessibilityLabel={`More in ${category.name}`}
                  onPress={() => setOpenCategory(category)}
                />
              }
            />
          </View>
          <ChipGroup>{listCategoryChips(category, picker.choices).map(renderChip)}</ChipGroup>
        </View>
      ))}
      {openCategory && (
        <CategorySheet
          category={openCategory}
          picker={picker}
          onClose={() => setOpenCategory(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sections: { gap: 4 },
  heading: { paddingLeft: 4 },
  sheetList: { marginHorizontal: -theme.spacing.gutter },
  skeletonSection: { gap: 14, paddingTop: 16 },
  skeletonChips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));

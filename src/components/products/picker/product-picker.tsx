import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CategorySections } from "@/components/products/picker/category-sections";
import { PasteSheet } from "@/components/products/picker/paste-sheet";
import { PickerFooter } from "@/components/products/picker/picker-footer";
import { TypedChoices } from "@/components/products/picker/typed-choices";
import { UnrecognisedEntries } from "@/components/products/picker/unrecognised-entries";
import { ProductSearchResults } from "@/components/products/product-search-results";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useProductChoices } from "@/hooks/products/use-product-choices";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";
import type { FollowList } from "@/lib/api/types";

interface ProductPickerProps {
  followList: FollowList;
  /** Called once the products and the rule are saved. */
  onFinish: () => void;
}

const LIST_SEPARATOR_PATTERN = /[,;]\s*\S/;

export function ProductPicker({ followList, onFinish }: ProductPickerProps): ReactElement {
  const picker = useProductChoices(followList);
  const openNewRule = useOpenNewRule();
  const [searchText, setSearchText] = useState("");
  const [isPasting, setIsPasting] = useState(false);
  const typedText = searchText.trim();
  const openPasteSheet = (): void => setIsPasting(true);
  const openKeywordRule = (): void => openNewRule({ keyword: typedText });

  function renderContent(): ReactElement {
    if (typedText === "") {
      return (
        <>
          <UnrecognisedEntries picker={picker} />
          <TypedChoices picker={picker} />
          <CategorySections picker={picker} />
        </>
      );
    }
    if (LIST_SEPARATOR_PATTERN.test(typedText)) {
      return (
        <ListSection>
          <ListRow icon="paste" title="Read this as a list" onPress={openPasteSheet} />
        </ListSection>
      );
    }
    return (
      <ProductSearchResults
        text={typedText}
        isChosen={picker.isChosen}
        isFollowed={picker.isFollowed}
        onToggle={(product) => {
          picker.toggleProduct(product, product.matchedAlias ?? product.name);
          setSearchText("");
        }}
        emptyAction={{ label: "Make a keyword rule", onPress: openKeywordRule }}
        footer={
          <ListSection>
            <ListRow
              icon="keyword"
              iconTone="neutral"
              title="Not here? Make a keyword rule"
              onPress={openKeywordRule}
            />
          </ListSection>
        }
      />
    );
  }

  return (
    <View style={styles.screen}>
      <ScrollPage hasServerData contentStyle={styles.content}>
        <View style={styles.intro}>
          <Text role="heading" variant="headline" typeface="serif">
            What do you run?
          </Text>
          <Text color="secondaryText">
            {followList.isShared
              ? "What you add here is followed for your whole organisation."
              : "Sevline will show what affects these first, and what fixes it."}
          </Text>
        </View>
        <SearchField
          value={searchText}
          placeholder="Product or vendor"
          onChangeText={setSearchText}
          accessory={
            <View style={styles.pasteButton}>
              <Button variant="plain" size="small" label="Paste a list" onPress={openPasteSheet} />
            </View>
          }
        />
        {renderContent()}
      </ScrollPage>
      <PickerFooter choices={picker.choices} followList={followList} onFinish={onFinish} />
      {isPasting && (
        <PasteSheet
          initialText={typedText}
          onResolve={(list) => {
            picker.addResolvedList(list);
            setSearchText("");
          }}
          onClose={() => setIsPasting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 12, paddingTop: 0 },
  intro: { gap: 4 },
  pasteButton: { paddingRight: 12 },
});

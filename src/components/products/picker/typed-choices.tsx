import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import type { ProductChoices } from "@/hooks/products/use-product-choices";
import { describeChoice } from "@/lib/products/product-labels";

const COLLAPSED_ROW_COUNT = 20;

/** The products found by search or in a pasted list, each with the text that it was parsed from. */
export function TypedChoices({ picker }: { picker: ProductChoices }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const choices = picker.choices.filter(({ typedText }) => typedText !== null);
  if (choices.length === 0) return null;
  return (
    <View style={styles.section}>
      <ListSection title="Your list" accessory={choices.length.toLocaleString("en")}>
        {choices.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((choice) => (
          <ListRow
            key={choice.id}
            title={choice.name}
            titleLineCount={2}
            subtitle={describeChoice(choice, picker.isFollowed(choice.id))}
            subtitleLineCount={2}
            leading={<Monogram name={choice.name} />}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon="close"
                  iconSize={18}
                  color="secondaryText"
                  label={`Remove ${choice.name}`}
                  onPress={() => picker.toggleProduct(choice)}
                />
              </View>
            }
          />
        ))}
      </ListSection>
      {choices.length > COLLAPSED_ROW_COUNT && (
        <DisclosureButton label="Show all" isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 4 },
  removeButton: { marginVertical: -9, marginRight: -12 },
});

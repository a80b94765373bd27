import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { DisclosureButton } from "@/components/ui/disclosure-button";
import { IconButton } from "@/components/ui/icon-button";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { ProductChoices } from "@/hooks/products/use-product-choices";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";
import { getEntryName } from "@/lib/products/product-choices";

const COLLAPSED_ROW_COUNT = 5;

/** The pasted entries that match no product, each with its suggestions and a keyword rule. */
export function UnrecognisedEntries({ picker }: { picker: ProductChoices }): ReactElement | null {
  const openNewRule = useOpenNewRule();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = picker.unrecognisedEntries;
  if (entries.length === 0) return null;
  return (
    <View style={styles.section}>
      <ListSection
        title="Not recognised"
        accessory={entries.length.toLocaleString("en")}
        footer="These won't be followed. A keyword rule can still watch for a name."
      >
        {entries.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((entry) => (
          <View key={entry.text} style={styles.entry}>
            <View style={styles.heading}>
              <TintedIcon icon="help" tone="high" />
              <Text numberOfLines={2} style={styles.text}>
                {entry.text}
              </Text>
              <IconButton
                icon="close"
                iconSize={18}
                color="secondaryText"
                label={`Dismiss ${entry.text}`}
                onPress={() => picker.settleEntry(entry)}
              />
            </View>
            <ChipGroup>
              {entry.suggestions.map((product) => (
                <Chip
                  key={product.id}
                  icon="add"
                  label={product.name}
                  onPress={() => picker.settleEntry(entry, product)}
                />
              ))}
              <Chip
                icon="keyword"
                label="Keyword rule"
                onPress={() => openNewRule({ keyword: getEntryName(entry) })}
              />
            </ChipGroup>
          </View>
        ))}
      </ListSection>
      {entries.length > COLLAPSED_ROW_COUNT && (
        <DisclosureButton label="Show all" isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: 4 },
  entry: { paddingLeft: theme.spacing.gutter, paddingRight: 4, paddingVertical: 6 },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SearchField } from "@/components/ui/search-field";
import type { SearchBarProps } from "@/services/navigation-chrome";

/** A search field below the header. Android's own collapses to an icon, which hides `value`. */
export function ViewSearchBar(searchBarProps: SearchBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField {...searchBarProps} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { marginHorizontal: theme.spacing.gutter, marginVertical: 6 },
}));

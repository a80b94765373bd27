import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useInputAppearance } from "@/components/ui/use-input-appearance";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/typography";
import type { SearchBarProps } from "@/services/navigation-chrome";

/** A search field below the header. Android's own collapses to an icon, which hides `value`. */
export function ViewSearchBar({ onSubmit, ...inputProps }: SearchBarProps): ReactElement {
  const inputAppearance = useInputAppearance();
  return (
    <View style={styles.bar}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputAppearance}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          iconSize={18}
          color="secondaryText"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: theme.spacing.gutter,
    marginVertical: 6,
    paddingLeft: 14,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.minTouchSize,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: theme.colors.text,
  },
}));

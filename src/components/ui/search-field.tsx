import type { ReactElement, ReactNode } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useControlFill } from "@/components/ui/surface";
import { useInputAppearance } from "@/components/ui/use-input-appearance";
import type { ColorName } from "@/constants/theme";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/typography";
import type { SearchBarProps } from "@/services/navigation-chrome";

interface SearchFieldProps extends SearchBarProps {
  /** A control at the trailing edge of the empty field. */
  accessory?: ReactNode;
}

export function SearchField({
  onSubmit,
  accessory,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const fill = useControlFill();
  const inputAppearance = useInputAppearance();
  return (
    <View style={styles.bar(fill)}>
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
      {inputProps.value === "" ? (
        accessory
      ) : (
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
  bar: (fill: ColorName) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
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

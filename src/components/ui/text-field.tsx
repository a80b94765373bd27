import { use, useState, type ReactElement, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { SurfaceContext, useControlFill } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useInputAppearance } from "@/components/ui/use-input-appearance";
import type { ColorName } from "@/constants/theme";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/typography";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "secureTextEntry"> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** Shows a "12/60" counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  isMono?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  isPassword = false,
  isMono = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputAppearance = useInputAppearance();
  const fill = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  // On the page, captions align with the text inside cards; a card has its own padding.
  const captionStyle = use(SurfaceContext) === "page" && styles.inset;
  const validBorderColor = isFocused ? "accent" : fill;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="secondaryText" style={captionStyle}>
          {label}
        </Text>
      )}
      <View style={styles.box(fill, error ? "critical" : validBorderColor)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputAppearance}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input(isMono), inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? "critical" : "secondaryText"}
            isTabular
            style={styles.counter}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? "hide" : "show"}
            label={isRevealed ? "Hide password" : "Show password"}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="critical" style={captionStyle}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText" style={captionStyle}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: theme.spacing.gutter },
  box: (fill: ColorName, borderColor: ColorName) => ({
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors[fill],
  }),
  input: (isMono: boolean) => ({
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    // The box's border is the focus indicator.
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: isMono ? FONT_FAMILIES.mono : FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: theme.colors.text,
  }),
  multilineInput: { minHeight: 96, textAlignVertical: "top" },
  counter: { paddingRight: 14 },
}));

import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import { getSubmitErrorMessage } from "@/lib/auth/submit-error-message";

interface TotpFieldProps {
  /** Called once the last digit is entered. A rejection clears the field and appears below it. */
  onSubmit: (code: string) => Promise<unknown>;
  autoFocus?: boolean;
}

const CODE_LENGTH = 6;

/** One input drawn as six cells, so that paste, autofill and screen readers see a single field. */
export function TotpField({ onSubmit, autoFocus }: TotpFieldProps): ReactElement {
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const isSubmitting = code.length === CODE_LENGTH;

  function handleChange(text: string): void {
    if (isSubmitting) return;
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length < CODE_LENGTH) return;
    onSubmit(digits).catch((error: unknown) => {
      setCode("");
      setErrorMessage(getSubmitErrorMessage(error));
    });
  }

  function getBorderColor(index: number): ColorName {
    if (errorMessage) return "critical";
    return isFocused && index === code.length ? "accent" : "card";
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={styles.cell(getBorderColor(index))}>
              <Text
                variant="headline"
                typeface="mono"
                color={index < code.length ? "text" : "secondaryText"}
                maxFontSizeMultiplier={1.4}
              >
                {code[index] ?? "·"}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="6-digit code"
          value={code}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          style={styles.input}
        />
      </View>
      <View style={styles.status}>
        {isSubmitting && <Spinner />}
        {errorMessage && (
          <Text role="alert" variant="callout" color="critical" align="center">
            {errorMessage}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 12 },
  cells: { flexDirection: "row", gap: 8 },
  cell: (borderColor: ColorName) => ({
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.card,
  }),
  // iOS delivers no touch, and so no paste menu, to a view whose opacity is 0.01 or less.
  input: {
    position: "absolute",
    inset: 0,
    opacity: 0.02,
    color: "transparent",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  status: { minHeight: 22, justifyContent: "center" },
}));

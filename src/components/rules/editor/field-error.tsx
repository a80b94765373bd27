import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

interface FieldErrorProps {
  message: string | undefined;
  /** Aligns the text with the parent's edge; by default it aligns with the text inside a card. */
  isFlush?: boolean;
}

export function FieldError({ message, isFlush = false }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="critical" style={!isFlush && styles.inset}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  inset: { paddingHorizontal: theme.spacing.gutter, paddingBottom: 8 },
}));

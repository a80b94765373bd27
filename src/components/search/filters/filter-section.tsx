import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { SearchFilters } from "@/lib/search/filters";

/** The props of each control in the filter sheet. */
export interface FilterProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

interface FilterSectionProps {
  title: string;
  children: ReactNode;
  /** Shows the Pro badge. */
  isLocked?: boolean;
  hint?: string;
}

export function FilterSection({
  title,
  children,
  isLocked = false,
  hint,
}: FilterSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} badge={isLocked ? "Pro" : undefined} isFlush />
      {children}
      {hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 2 } });

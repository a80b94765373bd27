import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";

interface SectionHeadingProps {
  title: string;
  /** A small badge beside the title, such as "Pro". */
  badge?: string;
  /** Content at the trailing edge. A string, such as "4/10 used", is rendered as a caption. */
  accessory?: ReactNode;
  /** Aligns the title with the parent's edge; by default it aligns with the text inside a card. */
  isFlush?: boolean;
}

export function SectionHeading({
  title,
  badge,
  accessory,
  isFlush = false,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, !isFlush && styles.inset]}>
      <View style={styles.titleGroup}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {badge && <Badge label={badge} tone="accent" size="small" />}
      </View>
      {typeof accessory === "string" ? (
        <Text variant="caption" color="secondaryText" isTabular>
          {accessory}
        </Text>
      ) : (
        accessory
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 20 },
  inset: { paddingHorizontal: theme.spacing.gutter },
  titleGroup: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
}));

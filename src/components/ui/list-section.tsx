import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SectionHeading } from "@/components/ui/section-heading";
import { SurfaceContext } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";

interface ListSectionProps {
  /** Rows. A separator is drawn between direct children. */
  children: ReactNode;
  title?: string;
  badge?: string;
  accessory?: ReactNode;
  footer?: string;
}

export function ListSection({
  children,
  title,
  badge,
  accessory,
  footer,
}: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && <SectionHeading title={title} badge={badge} accessory={accessory} />}
      <SurfaceContext value="card">
        <View style={styles.rows}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
        </View>
      </SurfaceContext>
      {footer && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `ListSection`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <SurfaceContext value="card">
      <View style={[styles.rows, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
        {!isFirst && <View style={styles.separator} />}
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 6 },
  rows: {
    overflow: "hidden",
    borderRadius: theme.radius.list,
    borderCurve: "continuous",
    backgroundColor: theme.colors.card,
  },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: theme.spacing.gutter,
    backgroundColor: theme.colors.separator,
  },
  footer: { paddingHorizontal: theme.spacing.gutter },
}));

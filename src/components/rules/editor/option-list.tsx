import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListSection } from "@/components/ui/list-section";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

const SKELETON_ROW_COUNT = 6;

interface OptionListProps {
  children: ReactNode;
  title?: string;
  accessory?: ReactNode;
}

/** Rows that span a sheet's full width, so that their text aligns with its title. */
export function OptionList(sectionProps: OptionListProps): ReactElement {
  return (
    <View style={styles.list}>
      <ListSection {...sectionProps} />
    </View>
  );
}

interface OptionListPlaceholderProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
}

/** The loading or error state of a sheet's options. */
export function OptionListPlaceholder({ query }: OptionListPlaceholderProps): ReactElement {
  return (
    <QueryPlaceholder query={query}>
      <SkeletonGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={44} radius={12} />
        ))}
      </SkeletonGroup>
    </QueryPlaceholder>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { marginHorizontal: -theme.spacing.gutter },
}));

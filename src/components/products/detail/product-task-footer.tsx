import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { openTaskList } from "@/hooks/tasks/open-task";
import type { FollowedProduct } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface ProductTaskFooterProps {
  follow: FollowedProduct;
  notListedCount: number;
}

/**
 * Links from a product's open tasks to those whose CVE does not list its version, and to the
 * resolved ones.
 */
export function ProductTaskFooter({
  follow,
  notListedCount,
}: ProductTaskFooterProps): ReactElement {
  const productId = follow.id;
  return (
    <View style={styles.footer}>
      {notListedCount > 0 && (
        <View style={styles.notListed}>
          <Text variant="caption" color="secondaryText">
            {formatCount(notListedCount, "other flaw doesn't", "other flaws don't")} list{" "}
            {follow.version} as affected.
          </Text>
          <Button
            variant="plain"
            size="small"
            label="Show them"
            onPress={() => openTaskList({ status: "not_listed", productId })}
          />
        </View>
      )}
      <Button
        variant="plain"
        size="small"
        icon="history"
        label="Resolved tasks"
        onPress={() => openTaskList({ status: "resolved", productId })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { alignItems: "center", paddingHorizontal: theme.spacing.gutter },
  notListed: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 2,
  },
}));

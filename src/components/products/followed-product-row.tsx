import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Monogram } from "@/components/ui/monogram";
import { SwipeRow } from "@/components/ui/swipe-row";
import { openProduct } from "@/hooks/products/open-product";
import { useVersionCheck } from "@/hooks/products/use-product";
import type { FollowedProduct } from "@/lib/api/types";
import { describeFollow } from "@/lib/products/product-labels";

/** Each row's check is a request of its own, so it is not repeated on every visit to the tab. */
const CHECK_STALE_TIME_MS = 5 * 60_000;

/** Below this width, in points at the default text size, the badge has a flame for its word. */
const MIN_WIDE_WIDTH = 360;

interface FollowedProductRowProps {
  follow: FollowedProduct;
  onUnfollow: (follow: FollowedProduct) => void;
}

export function FollowedProductRow({ follow, onUnfollow }: FollowedProductRowProps): ReactElement {
  const { id, name, version, isBeyondLimit, recentExploitedCount } = follow;
  const { data: check } = useVersionCheck(id, isBeyondLimit ? null : version, CHECK_STALE_TIME_MS);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_WIDTH;
  const subtitle = describeFollow(follow, check);
  const exploitedLabel =
    recentExploitedCount > 0 && !isBeyondLimit ? `${recentExploitedCount} exploited` : null;
  return (
    <SwipeRow
      actions={[
        {
          label: "Unfollow",
          icon: "remove",
          isDestructive: true,
          onPress: () => onUnfollow(follow),
        },
      ]}
    >
      {(swipeProps) => (
        <View style={styles.row}>
          <ListRow
            {...swipeProps}
            title={name}
            titleLineCount={2}
            subtitle={subtitle}
            subtitleLineCount={2}
            accessibilityLabel={[name, subtitle, exploitedLabel].filter(Boolean).join(", ")}
            leading={<Monogram name={name} size={34} />}
            trailing={
              <View style={styles.trailing}>
                {isBeyondLimit && <Icon name="lock" size={18} color="secondaryText" />}
                {exploitedLabel && (
                  <Badge
                    tone="critical"
                    icon={isNarrow ? "exploited" : undefined}
                    label={isNarrow ? String(recentExploitedCount) : exploitedLabel}
                  />
                )}
              </View>
            }
            onPress={() => openProduct(id)}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Opaque, because the swipe action lies beneath it.
  row: { backgroundColor: theme.colors.card },
  trailing: { maxWidth: "40%", marginRight: -6 },
}));

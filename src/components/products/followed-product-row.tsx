import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Monogram } from "@/components/ui/monogram";
import { SwipeRow } from "@/components/ui/swipe-row";
import { openProduct } from "@/hooks/products/open-product";
import type { FollowedProduct } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import type { FollowRow } from "@/lib/products/follow-rows";
import { describeFollow } from "@/lib/products/product-labels";

interface FollowedProductRowProps extends FollowRow {
  onUnfollow: (follow: FollowedProduct) => void;
}

function describeCounts({ follow, counts }: FollowRow): string | null {
  if (follow.isBeyondLimit || !counts) return null;
  return counts.openCount > 0 ? formatCount(counts.openCount, "open", "open") : "nothing open";
}

export function FollowedProductRow({
  follow,
  counts,
  onUnfollow,
}: FollowedProductRowProps): ReactElement {
  const { id, name, isBeyondLimit } = follow;
  const subtitle = describeFollow(follow, counts?.actNowCount ?? 0);
  const countText = describeCounts({ follow, counts });

  function renderStatus(): ReactElement | null {
    if (isBeyondLimit) return <Icon name="lock" size={18} color="secondaryText" />;
    if (!counts || !countText) return null;
    if (counts.openCount === 0) return <Icon name="checkCircle" color="accent" />;
    return <Badge tone={counts.actNowCount > 0 ? "critical" : "high"} label={countText} />;
  }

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
            accessibilityLabel={[name, subtitle, countText].filter(Boolean).join(", ")}
            leading={<Monogram name={name} size={34} />}
            trailing={<View style={styles.trailing}>{renderStatus()}</View>}
            onPress={() => openProduct(id)}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Opaque, because the swipe action is rendered beneath it.
  row: { backgroundColor: theme.colors.card },
  trailing: { maxWidth: "40%", marginRight: -6 },
}));

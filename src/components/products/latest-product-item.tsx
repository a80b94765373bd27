import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeading } from "@/components/ui/section-heading";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { SEVERITY_LABELS } from "@/constants/severities";
import { useFeed } from "@/hooks/items/use-feed";
import { useSeriousSeverities } from "@/hooks/products/use-serious-severities";
import { getErrorMessage } from "@/lib/api/errors";

/** The newest serious item of the My products feed, and the way to the rest. */
export function LatestProductItem(): ReactElement {
  const severities = useSeriousSeverities();
  const severityLabels = severities.map((severity) => SEVERITY_LABELS[severity]);
  const { query, items } = useFeed("my_products", severities);

  function renderItem(): ReactElement {
    if (items?.[0]) return <ItemCard item={items[0]} />;
    if (query.isPending) {
      return (
        <SkeletonGroup>
          <ItemCardSkeleton />
        </SkeletonGroup>
      );
    }
    return (
      <ListSection>
        {items ? (
          <ListRow icon="checkCircle" title={`Nothing ${severityLabels.join(" or ")} right now`} />
        ) : (
          <ListRow
            icon="refresh"
            iconTone="high"
            title="This didn't load. Try again"
            subtitle={getErrorMessage(query.error)}
            hasChevron={false}
            onPress={() => void query.refetch()}
          />
        )}
      </ListSection>
    );
  }

  return (
    <View>
      <SectionHeading
        title={`Latest ${severityLabels.join(" and ")}`}
        accessory={
          <Button
            variant="plain"
            size="small"
            label="See all"
            accessibilityLabel="See all in the My products feed"
            onPress={() => router.navigate("/feed?view=my_products")}
          />
        }
      />
      {renderItem()}
    </View>
  );
}

import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { VersionComparison } from "@/components/products/detail/version-comparison";
import { FollowLimitBanner } from "@/components/products/follow-list-notices";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFollowProducts } from "@/hooks/products/use-follow-mutations";
import type { FollowedProduct, Product, VersionCheck } from "@/lib/api/types";

interface VersionCardProps {
  product: Product;
  follow: FollowedProduct | null;
  checkQuery: UseQueryResult<VersionCheck>;
  onEditVersion: () => void;
}

/** The user's next step with a product: follow it, enter its version, or update to the fix. */
export function VersionCard({
  product,
  follow,
  checkQuery,
  onEditVersion,
}: VersionCardProps): ReactElement {
  const { mutate: followProducts, isPending } = useFollowProducts();

  if (!follow) {
    return (
      <Card style={styles.card}>
        <Text variant="callout" color="secondaryText">
          Do you run this? Follow it to see it in My products and to check your version.
        </Text>
        <Button
          label="Follow"
          icon="add"
          isLoading={isPending}
          onPress={() => followProducts([{ id: product.id, version: null }])}
        />
      </Card>
    );
  }
  return (
    <>
      {follow.isBeyondLimit && (
        <FollowLimitBanner
          title="Paused by your plan"
          message="It stays on your list, but not in My products or its alerts."
        />
      )}
      <Card style={styles.card}>
        {follow.version ? (
          <VersionComparison version={follow.version} checkQuery={checkQuery} />
        ) : (
          <Text variant="callout" color="secondaryText">
            You follow this. Add your version to see which CVEs affect it, and what fixes them.
          </Text>
        )}
        <Button
          variant="secondary"
          label={follow.version ? "I've updated" : "Add your version"}
          onPress={onEditVersion}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AcknowledgementDetails } from "@/components/compliance/acknowledgement-details";
import { AcknowledgementSheet } from "@/components/compliance/acknowledgement-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAcknowledgement } from "@/hooks/compliance/use-compliance";
import { useReviewActions } from "@/hooks/compliance/use-review-actions";
import { getErrorMessage } from "@/lib/api/errors";
import type { ItemSummary } from "@/lib/api/types";

interface ItemAcknowledgementProps {
  item: ItemSummary;
}

/** The organisation's acknowledgement of an item. Render it only where `useHasDashboard` is true. */
export function ItemAcknowledgement({ item }: ItemAcknowledgementProps): ReactElement {
  const { data: acknowledgement, error, refetch } = useAcknowledgement(item.id);
  const { openItemSheet, reopenItem, sheetProps } = useReviewActions();

  function renderContent(): ReactElement {
    if (acknowledgement) {
      return (
        <>
          <AcknowledgementDetails acknowledgement={acknowledgement} />
          <View style={styles.actions}>
            <Button
              label="Edit"
              icon="edit"
              variant="secondary"
              size="small"
              onPress={() => openItemSheet({ item, acknowledgement })}
            />
            {acknowledgement.canReopen && (
              <Button
                label="Reopen"
                icon="undo"
                variant="secondary"
                size="small"
                onPress={() => reopenItem(item, acknowledgement)}
              />
            )}
          </View>
        </>
      );
    }
    if (acknowledgement === null) {
      return (
        <>
          <View>
            <Text variant="subtitle">Open</Text>
            <Text variant="caption" color="secondaryText">
              No one in your organisation has acknowledged this yet.
            </Text>
          </View>
          <Button
            label="Acknowledge"
            icon="check"
            size="small"
            onPress={() => openItemSheet({ item, acknowledgement })}
          />
        </>
      );
    }
    if (error) {
      return (
        <Banner
          tone="high"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton width="30%" height={18} />
        <Skeleton width="80%" />
        <Skeleton height={44} radius={22} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading title="Acknowledgement" />
      <Card style={styles.card}>{renderContent()}</Card>
      {sheetProps && <AcknowledgementSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 6 },
  card: { gap: 12, borderRadius: theme.radius.list },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));

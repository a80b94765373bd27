import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AcknowledgementDetails } from "@/components/compliance/acknowledgement-details";
import { MatchReason } from "@/components/frameworks/match-reason";
import { ItemCard } from "@/components/items/item-card";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ItemSelection } from "@/hooks/compliance/use-item-selection";
import type { ReviewActions } from "@/hooks/compliance/use-review-actions";
import type { Acknowledgement, ComplianceItem } from "@/lib/api/types";

interface ReviewCardProps {
  entry: ComplianceItem;
  actions: ReviewActions;
  selection: ItemSelection;
}

function CardFooter({
  entry,
  children,
}: PropsWithChildren<Pick<ReviewCardProps, "entry">>): ReactElement {
  const [firstMatch] = entry.matches;
  return (
    <View style={styles.footer}>
      {firstMatch && <MatchReason match={firstMatch} />}
      {children}
    </View>
  );
}

function AcknowledgedCard({
  entry,
  actions,
  acknowledgement,
}: Omit<ReviewCardProps, "selection"> & { acknowledgement: Acknowledgement }): ReactElement {
  const { item } = entry;
  const openSheet = (): void => actions.openItemSheet(entry);
  const reopenItem = (): void => actions.reopenItem(item, acknowledgement);
  return (
    <SwipeRow
      key={item.id}
      actions={[
        { label: "Edit", icon: "edit", onPress: openSheet },
        ...(acknowledgement.canReopen
          ? [{ label: "Reopen", icon: "undo", onPress: reopenItem, isDestructive: true } as const]
          : []),
      ]}
    >
      {(childProps) => (
        <ItemCard
          {...childProps}
          item={item}
          footer={
            <CardFooter entry={entry}>
              <AcknowledgementDetails acknowledgement={acknowledgement} noteLineCount={3} />
              <View style={styles.buttons}>
                <Button label="Edit" icon="edit" variant="plain" size="small" onPress={openSheet} />
                {acknowledgement.canReopen && (
                  <Button
                    label="Reopen"
                    icon="undo"
                    variant="plain"
                    size="small"
                    onPress={reopenItem}
                  />
                )}
              </View>
            </CardFooter>
          }
        />
      )}
    </SwipeRow>
  );
}

function SelectableCard({ entry, selection }: Omit<ReviewCardProps, "actions">): ReactElement {
  const { item } = entry;
  const isSelected = selection.selectedItems.some(({ id }) => id === item.id);
  const toggleItem = (): void => selection.toggleItem(item.id);
  return (
    <View>
      <ItemCard
        item={item}
        onPress={toggleItem}
        footer={
          <CardFooter entry={entry}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`Select ${item.title}`}
              onPress={toggleItem}
              style={styles.buttons}
            >
              <View style={styles.checkbox}>
                <Icon
                  name={isSelected ? "checkCircle" : "circle"}
                  color={isSelected ? "accent" : "secondaryText"}
                />
                <Text
                  variant="callout"
                  weight="semibold"
                  color={isSelected ? "accent" : "secondaryText"}
                >
                  {isSelected ? "Selected" : "Select"}
                </Text>
              </View>
            </Touchable>
          </CardFooter>
        }
      />
      {isSelected && <View style={styles.selectedOutline} />}
    </View>
  );
}

function OpenCard({ entry, actions }: Omit<ReviewCardProps, "selection">): ReactElement {
  const { item } = entry;
  const openSheet = (): void => actions.openItemSheet(entry);
  const markReviewed = (): void => actions.markReviewed(item);
  return (
    <SwipeRow
      key={item.id}
      actions={[
        { label: "Mark reviewed", icon: "check", onPress: markReviewed },
        { label: "Acknowledge", icon: "edit", onPress: openSheet },
      ]}
    >
      {(childProps) => (
        <ItemCard
          {...childProps}
          item={item}
          footer={
            <CardFooter entry={entry}>
              <View style={styles.buttons}>
                <Button
                  label="Acknowledge"
                  icon="check"
                  variant="plain"
                  size="small"
                  onPress={openSheet}
                />
              </View>
            </CardFooter>
          }
        />
      )}
    </SwipeRow>
  );
}

/** An item of the drill-down, with the reason for its first match and its acknowledgement. */
export function ReviewCard({ entry, actions, selection }: ReviewCardProps): ReactElement {
  const { acknowledgement } = entry;
  if (acknowledgement) {
    return <AcknowledgedCard entry={entry} actions={actions} acknowledgement={acknowledgement} />;
  }
  if (selection.isActive) return <SelectableCard entry={entry} selection={selection} />;
  return <OpenCard entry={entry} actions={actions} />;
}

const styles = StyleSheet.create((theme) => ({
  footer: { gap: 10 },
  // The buttons' 44-point targets already include the space above and below their labels.
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 16,
    marginTop: -8,
    marginBottom: -10,
  },
  checkbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: theme.minTouchSize,
    paddingHorizontal: 3,
  },
  selectedOutline: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderWidth: 2,
    borderRadius: theme.radius.card,
    borderCurve: "continuous",
    borderColor: theme.colors.accent,
  },
}));

import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { FollowLimitBanner } from "@/components/products/follow-list-notices";
import { RuleOfferRow } from "@/components/products/picker/rule-offer-row";
import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast";
import { useFollowProducts } from "@/hooks/products/use-follow-mutations";
import { useRuleOffer } from "@/hooks/products/use-rule-offer";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { getErrorMessage } from "@/lib/api/errors";
import type { FollowList } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { fitChoices, type ProductChoice } from "@/lib/products/product-choices";
import { describeExcess, formatFollowAction } from "@/lib/products/product-labels";

interface PickerFooterProps {
  choices: ProductChoice[];
  followList: FollowList;
  onFinish: () => void;
}

/** Saves the choices that fit the plan's limit, and the offered rule. */
export function PickerFooter({ choices, followList, onFinish }: PickerFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { showToast, showWarningToast } = useToast();
  const { mutate: followProducts, isPending } = useFollowProducts();
  const offer = useRuleOffer();
  const [isFinished, setIsFinished] = useState(false);
  const fittingChoices = fitChoices(choices, followList);
  const excessChoices = choices.filter((choice) => !fittingChoices.includes(choice));

  useDiscardGuard(
    choices.length > 0 && !isFinished,
    "You don't follow the products you chose yet.",
  );
  // An effect, because the guard must be disabled before the screen is removed.
  const finishPicker = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) finishPicker();
  }, [isFinished]);

  async function saveRuleAndFinish(savedList: FollowList): Promise<void> {
    try {
      await offer.saveIfAccepted();
    } catch (error) {
      return showWarningToast(
        `Your products are saved, but not the rule. ${getErrorMessage(error)}`,
      );
    }
    showToast(`Following ${formatCount(savedList.items.length, "product")}`);
    setIsFinished(true);
  }

  return (
    <View style={styles.footer(insets.bottom)}>
      {choices.length > 0 && (
        <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
          <View style={styles.notices}>
            {excessChoices.length > 0 && (
              <FollowLimitBanner
                title={`Your plan follows ${followList.limit.toLocaleString("en")}`}
                message={describeExcess(excessChoices)}
              />
            )}
            {fittingChoices.length > 0 && (
              <RuleOfferRow offer={offer} productIds={fittingChoices.map(({ id }) => id)} />
            )}
          </View>
        </ScrollView>
      )}
      <Button
        label={formatFollowAction(fittingChoices.length, choices.length)}
        isDisabled={fittingChoices.length === 0}
        isLoading={isPending || offer.isSaving}
        onPress={() => followProducts(fittingChoices, { onSuccess: saveRuleAndFinish })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  // Large text must leave space for the products above.
  scroller: { flexGrow: 0, maxHeight: runtime.screen.height * 0.35 },
  notices: { gap: theme.spacing.cardGap },
  footer: (bottomInset: number) => ({
    gap: theme.spacing.cardGap,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: 10,
    paddingBottom: Math.max(bottomInset, theme.spacing.gutter),
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
  }),
}));

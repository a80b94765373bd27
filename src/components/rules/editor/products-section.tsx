import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ChosenProductsRow } from "@/components/rules/editor/chosen-products-row";
import { Banner } from "@/components/ui/banner";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { openProductPicker } from "@/hooks/products/open-product";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { formatCount } from "@/lib/format/counts";
import { listActiveFollows } from "@/lib/products/active-follows";
import type { RuleFormValues } from "@/lib/rules/rule-form";

function describeFollowCount(followCount: number): string {
  return followCount === 0
    ? "Nothing followed yet"
    : `${formatCount(followCount, "product")}, and any added later`;
}

export function ProductsSection(): ReactElement {
  const { products, orgTeamId } = useFormikContext<RuleFormValues>().values;
  const { value: includesFollows, setValue: setIncludesFollows } = useRuleField(
    "includesFollowedProducts",
  );
  const { data: followList } = useFollowList();
  const followCount = followList && listActiveFollows(followList).length;
  const isShared = orgTeamId !== null || followList?.isShared;

  return (
    <View style={styles.section}>
      <ListSection title="Products">
        <SwitchRow
          title={isShared ? "All your organisation follows" : "All you follow"}
          subtitle={followCount === undefined ? undefined : describeFollowCount(followCount)}
          icon="product"
          isOn={includesFollows}
          onChange={setIncludesFollows}
        />
        <ChosenProductsRow />
      </ListSection>
      {includesFollows && followCount === 0 && products.length === 0 && (
        <Banner
          tone="high"
          icon="warning"
          message="This rule won't alert until you follow a product."
          action={{ label: "Add products", onPress: openProductPicker }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 } });

import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useScopeSwitch } from "@/hooks/frameworks/use-product-scope";
import { openProductPicker } from "@/hooks/products/open-product";
import { formatCount } from "@/lib/format/counts";

/** The switch between followed and all products, or a prompt to follow some. Put it in a `ListSection`. */
export function ScopeRow(): ReactElement {
  const { followedCount, isScoped, setIsScoped } = useScopeSwitch();
  if (followedCount === 0) {
    return (
      <ListRow
        icon="product"
        title="Add the products you run"
        subtitle="Until then, flaws in every product count."
        onPress={openProductPicker}
      />
    );
  }

  const products = followedCount ? formatCount(followedCount, "product") : "your products";
  return (
    <SwitchRow
      icon="product"
      title="Only my products"
      subtitle={
        isScoped
          ? `Flaws in ${products}, plus incidents and regulation`
          : "Flaws in every product count, plus incidents and regulation"
      }
      isOn={isScoped}
      onChange={setIsScoped}
    />
  );
}

import type { ReactElement } from "react";

import { TabHeader } from "@/components/navigation/tab-header";
import { FollowedProductList } from "@/components/products/followed-product-list";
import { openProductPicker } from "@/hooks/products/open-product";

export default function ProductsScreen(): ReactElement {
  return (
    <>
      <TabHeader
        title="Products"
        actions={[{ kind: "icon", icon: "add", label: "Add products", onPress: openProductPicker }]}
      />
      <FollowedProductList />
    </>
  );
}

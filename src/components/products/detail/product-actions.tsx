import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useConfirmUnfollow } from "@/hooks/products/use-follow-mutations";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";
import { openTaskList } from "@/hooks/tasks/open-task";
import type { FollowedProduct, Product } from "@/lib/api/types";
import type { HeaderAction } from "@/services/navigation-chrome";

interface ProductActionsProps {
  product: Product;
  follow: FollowedProduct | null;
  isShared: boolean;
  onEditVersion: () => void;
}

export function ProductActions({
  product,
  follow,
  isShared,
  onEditVersion,
}: ProductActionsProps): ReactElement {
  const openNewRule = useOpenNewRule();
  const confirmUnfollow = useConfirmUnfollow(isShared);
  const ruleAction: HeaderAction = {
    kind: "icon",
    icon: "alertsAdd",
    label: "New rule for this product",
    onPress: () => openNewRule({ product: product.id }),
  };
  if (!follow) return <HeaderActions right={[ruleAction]} />;

  const menuAction: HeaderAction = {
    kind: "menu",
    icon: "more",
    label: "More actions",
    items: [
      {
        label: "Show in the to-do list",
        icon: "checkAll",
        onPress: () => openTaskList({ status: "open", productId: follow.id }),
      },
      { label: "Edit version", icon: "edit", onPress: onEditVersion },
      {
        label: "Unfollow",
        icon: "remove",
        isDestructive: true,
        onPress: () => confirmUnfollow(follow),
      },
    ],
  };
  return <HeaderActions right={[ruleAction, menuAction]} />;
}

import type { ReactElement } from "react";

import { LinkRow } from "@/components/settings/link-row";
import { PLATFORM_STORE } from "@/lib/account/store-links";

export function ManageSubscriptionRow(): ReactElement {
  return (
    <LinkRow
      title="Manage subscription"
      subtitle={`Change or cancel in ${PLATFORM_STORE.name}`}
      icon="payment"
      iconTone="low"
      url={PLATFORM_STORE.subscriptionsUrl}
    />
  );
}

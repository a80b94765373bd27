import type { ReactElement } from "react";

import { PaywallLinks } from "@/components/paywall/paywall-links";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";
import type { Me } from "@/lib/api/types";
import { buildSalesUrl } from "@/lib/contact";

export function ContactSales({ me }: { me: Me }): ReactElement {
  const openLink = useOpenLink();
  const failureMessage = `No mail app is set up. Write to ${me.contactEmail}.`;
  return (
    <>
      <Button
        label="Contact sales"
        icon="mail"
        onPress={() => openLink(buildSalesUrl(me), failureMessage)}
      />
      <Text variant="caption" color="secondaryText" align="center" selectable>
        Tell us how many seats you need at {me.contactEmail}.
      </Text>
      <PaywallLinks />
    </>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";

export function TwoFactorOffer(): ReactElement {
  return (
    <>
      <ScreenIntro
        icon="compliance"
        title="Two-factor sign-in"
        message="Your rules show what you run. Protect them with a code as well as your password."
      />
      <ListSection>
        <ListRow
          title="Add Sevline to your authenticator"
          subtitle="Scan a QR code or copy a key"
          icon="qrCode"
        />
        <ListRow
          title="Enter the code it shows"
          subtitle="6 digits, new every 30 seconds"
          icon="phone"
          iconTone="low"
        />
        <ListRow
          title="Save 10 backup codes"
          subtitle="In case you lose your phone"
          icon="key"
          iconTone="medium"
        />
      </ListSection>
      <Button label="Set up two-factor" onPress={() => router.push("/two-factor-setup")} />
    </>
  );
}

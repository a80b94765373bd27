import type { ReactElement } from "react";

import { ScreenIntro } from "@/components/forms/screen-intro";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { openPaywall } from "@/hooks/session/use-feature-gate";

/** The digest screen of a tier without digests. */
export function DigestOffer(): ReactElement {
  return (
    <>
      <ScreenIntro
        icon="mail"
        tone="low"
        title="Your alerts in one email"
        message="Email digests come with Sevline Pro."
      />
      <ListSection>
        <ListRow
          title="Daily or weekly"
          subtitle="At your hour, in your time zone"
          icon="calendar"
        />
        <ListRow
          title="Worst first"
          subtitle="With CVSS, EPSS and the rule that matched"
          icon="severity"
          iconTone="critical"
        />
        <ListRow
          title="Only when there's news"
          subtitle="Nothing is sent on a quiet day"
          icon="alertsOff"
          iconTone="medium"
        />
      </ListSection>
      <Button label="Unlock with Pro" icon="lock" onPress={() => openPaywall("digests")} />
    </>
  );
}

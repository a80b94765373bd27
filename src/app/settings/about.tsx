import Constants from "expo-constants";
import type { ReactElement } from "react";

import { ScreenIntro } from "@/components/forms/screen-intro";
import { LinkRow } from "@/components/settings/link-row";
import { CollapsedText } from "@/components/ui/collapsed-text";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { TitledCard } from "@/components/ui/titled-card";
import { CVE_NOTICE, METASPLOIT_NOTICE, NVD_NOTICE } from "@/constants/data-notices";
import { useRateApp } from "@/hooks/account/use-rate-app";
import { useMe } from "@/hooks/session/use-me";
import { buildSupportUrl, hasPrioritySupport } from "@/lib/contact";
import { useServices } from "@/services/services";

const APP_ICON = require("../../../assets/images/icon.png");

export default function AboutScreen(): ReactElement {
  const { apiUrl } = useServices();
  const { data: me } = useMe();
  const rateApp = useRateApp();
  return (
    <ScrollPage>
      <ScreenIntro
        image={APP_ICON}
        title="Sevline"
        message={`Version ${Constants.expoConfig?.version}`}
      />
      <ListSection>
        <ListRow title="Rate Sevline" icon="star" iconTone="medium" onPress={rateApp} />
        {me && (
          <LinkRow
            title={hasPrioritySupport(me) ? "Contact priority support" : "Contact support"}
            subtitle={me.contactEmail}
            icon="mail"
            iconTone="low"
            url={buildSupportUrl(me)}
            failureMessage={`No mail app is set up. Write to ${me.contactEmail}.`}
          />
        )}
      </ListSection>
      <ListSection title="Data">
        <LinkRow
          title="CVE List"
          subtitle="CVE records come from the CVE Program."
          icon="document"
          iconTone="low"
          url="https://www.cve.org/Legal/TermsOfUse"
        />
        <LinkRow
          title="NVD"
          subtitle={NVD_NOTICE}
          icon="vulnerability"
          iconTone="high"
          url="https://nvd.nist.gov/"
        />
        <LinkRow
          title="EPSS"
          subtitle="Exploit prediction scores come from FIRST."
          icon="trendUp"
          url="https://www.first.org/epss"
        />
        <LinkRow
          title="KEV"
          subtitle="The Known Exploited Vulnerabilities catalogue comes from CISA."
          icon="exploited"
          iconTone="critical"
          url="https://www.cisa.gov/known-exploited-vulnerabilities-catalog"
        />
        <LinkRow
          title="Metasploit"
          subtitle="The list of exploit modules comes from Rapid7, under the BSD-3-Clause licence."
          icon="exploit"
          iconTone="high"
          url="https://github.com/rapid7/metasploit-framework"
        />
      </ListSection>
      <ListSection title="Legal" footer="Sevline has no tracking, and your data is never sold.">
        <LinkRow
          title="Privacy policy"
          icon="privacy"
          iconTone="neutral"
          url={`${apiUrl}/privacy`}
        />
        <LinkRow title="Terms of use" icon="document" iconTone="neutral" url={`${apiUrl}/terms`} />
      </ListSection>
      <TitledCard title="CVE licence">
        <CollapsedText text={CVE_NOTICE} lineCount={3} label="Show the CVE licence" />
      </TitledCard>
      <TitledCard title="Metasploit licence">
        <CollapsedText text={METASPLOIT_NOTICE} lineCount={3} label="Show the Metasploit licence" />
      </TitledCard>
    </ScrollPage>
  );
}

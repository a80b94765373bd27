import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { StoppedWebhooksBanner } from "@/components/orgs/stopped-webhooks-banner";
import { AccountHeader } from "@/components/settings/account-header";
import { GeneralSection } from "@/components/settings/general-section";
import { NotificationsSection } from "@/components/settings/notifications-section";
import { PlanSection } from "@/components/settings/plan-section";
import { SecuritySection } from "@/components/settings/security-section";
import { SessionSection } from "@/components/settings/session-section";
import { SettingsPlaceholder } from "@/components/settings/settings-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useMe } from "@/hooks/session/use-me";

export default function SettingsScreen(): ReactElement {
  const meQuery = useMe();
  const me = meQuery.data;
  return (
    <>
      <Stack.Screen options={{ title: "Settings" }} />
      <ScrollPage hasServerData={meQuery.data !== undefined} onRefresh={meQuery.refetch}>
        {me ? (
          <>
            <AccountHeader me={me} />
            {me.orgRole === "admin" && <StoppedWebhooksBanner />}
            <PlanSection me={me} />
            <NotificationsSection me={me} />
            <SecuritySection me={me} />
          </>
        ) : (
          <SettingsPlaceholder query={meQuery} />
        )}
        <GeneralSection me={me} />
        <SessionSection />
      </ScrollPage>
    </>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BrandMark } from "@/components/ui/brand-mark";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Text } from "@/components/ui/text";
import type { Offer, PaidTier } from "@/lib/billing/offers";

const BENEFITS: Record<PaidTier, ListRowProps[]> = {
  pro: [
    {
      title: "200 products and 10 rules",
      subtitle: "Any severity, with EPSS and KEV",
      icon: "alerts",
      iconTone: "accent",
    },
    {
      title: "15 compliance frameworks",
      subtitle: "See why each item applies",
      icon: "compliance",
      iconTone: "low",
    },
    {
      title: "90 days of search",
      subtitle: "10 saved searches, CSV export",
      icon: "search",
      iconTone: "medium",
    },
    {
      title: "Email digests",
      subtitle: "Daily or weekly, at your hour",
      icon: "mail",
      iconTone: "high",
    },
  ],
  enterprise: [
    {
      title: "Everything in Pro",
      subtitle: "For every member",
      icon: "upgrade",
      iconTone: "accent",
    },
    {
      title: "One shared organisation",
      subtitle: "Invites, roles and teams",
      icon: "organisation",
      iconTone: "low",
    },
    {
      title: "Team alert routing",
      subtitle: "Each rule reaches the right people",
      icon: "route",
      iconTone: "medium",
    },
    {
      title: "Slack and Microsoft Teams",
      subtitle: "Alerts in your channels, as they fire",
      icon: "chat",
      iconTone: "high",
    },
    {
      title: "Compliance dashboard",
      subtitle: "Evidence across 15 frameworks",
      icon: "compliance",
      iconTone: "accent",
    },
  ],
};

interface PaywallLayoutProps {
  offer: Offer;
  children: ReactNode;
}

/** The headline and the tier's benefits, above the actions in `children`. */
export function PaywallLayout({ offer, children }: PaywallLayoutProps): ReactElement {
  return (
    <ScrollPage contentStyle={styles.content}>
      <View style={styles.hero}>
        <BrandMark size={56} />
        <Text
          role="heading"
          variant="headline"
          typeface="serif"
          align="center"
          style={styles.headline}
        >
          {offer.headline}
        </Text>
        <Text variant="callout" color="secondaryText" align="center">
          {offer.message}
        </Text>
      </View>
      <ListSection>
        {BENEFITS[offer.tier].map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListSection>
      {children}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 0 },
  hero: { alignItems: "center", gap: 4, paddingBottom: 4 },
  headline: { paddingTop: 8 },
});

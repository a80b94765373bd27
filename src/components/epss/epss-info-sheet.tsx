import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { useServices } from "@/services/services";

interface EpssInfoSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const FIRST_EPSS_URL = "https://www.first.org/epss";

const TOPICS: { title: string; text: string; icon: IconName; tone: Tone }[] = [
  {
    title: "Probability",
    text: "The estimated chance that attackers try to exploit this flaw, anywhere, in the next 30 days. It is scored again every day.",
    icon: "trendUp",
    tone: "accent",
  },
  {
    title: "Percentile",
    text: "Its rank among all scored CVEs. The 92nd percentile means 92% score the same or lower. Most score very low, so a small probability can still rank high.",
    icon: "chart",
    tone: "accent",
  },
  {
    title: "CVSS is how bad",
    text: "CVSS rates the damage a flaw allows; EPSS rates how likely an attack is. EPSS never changes an item's severity.",
    icon: "severity",
    tone: "high",
  },
  {
    title: "KEV is already happening",
    text: "CISA lists a flaw in KEV once attacks are confirmed. Act on a listing even when its EPSS is low.",
    icon: "exploited",
    tone: "critical",
  },
];

export function EpssInfoSheet({ isOpen, onClose }: EpssInfoSheetProps): ReactElement {
  const { openLink } = useServices();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="What EPSS tells you"
      height="76%"
      footer={
        <Button
          variant="secondary"
          icon="openLink"
          label="Read more at first.org"
          onPress={() => void openLink(FIRST_EPSS_URL)}
        />
      }
    >
      {TOPICS.map(({ title, text, icon, tone }) => (
        <View key={title} style={styles.topic}>
          <TintedIcon icon={icon} tone={tone} size={36} />
          <View style={styles.texts}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text variant="callout" color="secondaryText">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="secondaryText">
        Scores come from the Exploit Prediction Scoring System of FIRST, the Forum of Incident
        Response and Security Teams.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: 12 },
  texts: { flex: 1, gap: 2 },
});

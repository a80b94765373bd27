import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { getSeverityTone } from "@/constants/severities";
import { getToneColorName, type Tone } from "@/constants/theme";
import type { ItemSummary } from "@/lib/api/types";
import { formatCvss, formatEpss } from "@/lib/format/scores";

interface ScorePanelProps {
  item: Pick<ItemSummary, "severity" | "cvssScore" | "epss">;
}

/** Keeps the panel narrow enough for the title beside it at large text sizes. */
const MAX_FONT_SCALE = 1.3;

/** An item's highest CVSS and EPSS scores. A null score is omitted. */
export function ScorePanel({ item }: ScorePanelProps): ReactElement | null {
  const { cvssScore, epss } = item;
  if (cvssScore === null && epss === null) return null;

  const tone = cvssScore === null ? "neutral" : getSeverityTone(item.severity);
  const color = getToneColorName(tone);
  return (
    <View style={styles.panel(tone)}>
      {cvssScore !== null && (
        <View style={styles.score}>
          <Text variant="title" color={color} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatCvss(cvssScore)}
          </Text>
          <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            CVSS
          </Text>
        </View>
      )}
      {epss !== null && (
        <View style={styles.score}>
          <Text variant="callout" weight="bold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatEpss(epss)}
          </Text>
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            EPSS
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (tone: Tone) => ({
    minWidth: 76,
    alignSelf: "flex-start",
    justifyContent: "space-evenly",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.tints[tone],
  }),
  score: { alignItems: "center" },
}));

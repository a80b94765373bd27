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

const NO_SCORE = "–";

/** Keeps the panel narrow enough for the title beside it at large text sizes. */
const MAX_FONT_SCALE = 1.3;

/** An item's highest CVSS and EPSS scores. Renders nothing when it has neither. */
export function ScorePanel({ item }: ScorePanelProps): ReactElement | null {
  const { cvssScore, epss } = item;
  if (cvssScore === null && epss === null) return null;

  const tone = cvssScore === null ? "neutral" : getSeverityTone(item.severity);
  const color = getToneColorName(tone);
  return (
    <View style={styles.panel(tone)}>
      <View style={styles.score}>
        <Text variant="title" color={color} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {cvssScore === null ? NO_SCORE : formatCvss(cvssScore)}
        </Text>
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          CVSS
        </Text>
      </View>
      <View style={styles.score}>
        <Text
          variant="callout"
          weight="bold"
          color={epss === null ? "secondaryText" : "text"}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {epss === null ? NO_SCORE : formatEpss(epss)}
        </Text>
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          EPSS
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (tone: Tone) => ({
    minWidth: 76,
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

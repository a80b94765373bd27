import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { KevBadge } from "@/components/items/kev-badge";
import { ScorePanel } from "@/components/items/score-panel";
import { SeverityBadge } from "@/components/items/severity-badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { themes } from "@/constants/theme";

/** The panel keeps the app icon's colours in both themes. */
const PANEL_COLORS = themes.light.colors;

/** In a shorter window, the pulse line would push the buttons out of view. */
const MIN_WINDOW_HEIGHT = 720;

const PULSE_WIDTH = 358;
const PULSE_HEIGHT = 84;
const PULSE_LINE_PATH =
  "M0 52H44L52 45L60 57L66 52H112L119 47L126 52H150L168 8L190 78L204 38L212 52H254L262 44L271 58L277 52H358";

/** The pulse line above an example alert. Screen readers announce it as one image. */
export function WelcomeIllustration(): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      aria-label="An example alert: a critical, known exploited flaw, with the reason that it matched your rule."
      style={styles.panel}
    >
      {windowHeight >= MIN_WINDOW_HEIGHT && (
        <Svg
          width="100%"
          height={PULSE_HEIGHT}
          viewBox={`0 0 ${PULSE_WIDTH} ${PULSE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={PULSE_LINE_PATH}
            fill="none"
            stroke={PANEL_COLORS.textOnAccent}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <View style={styles.stack}>
        <Card style={styles.alert}>
          <View style={styles.summary}>
            <View style={styles.texts}>
              <View style={[styles.row, styles.badges]}>
                <SeverityBadge severity="critical" />
                <KevBadge />
              </View>
              <Text variant="subtitle">A VPN gateway you run is under active attack</Text>
            </View>
            <ScorePanel item={{ severity: "critical", cvssScore: 9.8, epss: 0.842 }} />
          </View>
          <View style={styles.row}>
            <Icon name="alerts" size={16} color="accent" />
            <Text variant="caption" weight="medium" color="accent" style={styles.reason}>
              Edge devices: “vpn” in the title
            </Text>
          </View>
        </Card>
        <View style={styles.olderAlert} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: 8,
    paddingVertical: 18,
    overflow: "hidden",
    borderRadius: 32,
    borderCurve: "continuous",
    backgroundColor: PANEL_COLORS.accent,
  },
  stack: { paddingHorizontal: 14 },
  alert: { gap: 8 },
  olderAlert: {
    height: 10,
    marginHorizontal: 22,
    opacity: 0.55,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  summary: { flexDirection: "row", gap: 12 },
  texts: { flex: 1, gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  badges: { flexWrap: "wrap" },
  reason: { flex: 1 },
}));

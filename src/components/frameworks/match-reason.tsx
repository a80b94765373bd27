import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { MATCH_TYPE_DETAILS } from "@/constants/match-types";
import type { Schemas } from "@/lib/api/types";

interface MatchReasonProps {
  match: Schemas["FrameworkMatch"];
}

/** Why an item matches a framework: the match type, the words that caused it and the control. */
export function MatchReason({
  match: { matchType, evidence, control },
}: MatchReasonProps): ReactElement {
  const { label, icon } = MATCH_TYPE_DETAILS[matchType];
  return (
    <View style={styles.reason}>
      <TintedIcon icon={icon} size={26} />
      <View style={styles.texts}>
        <Text variant="caption">
          <Text variant="caption" weight="semibold" color="accent">
            {label}:
          </Text>{" "}
          {evidence}
        </Text>
        {control && (
          <Text variant="caption" color="secondaryText">
            <Text variant="footnote" typeface="mono" color="secondaryText">
              {control.id}
            </Text>{" "}
            · {control.title}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});

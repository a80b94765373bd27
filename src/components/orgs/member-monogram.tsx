import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { getToneColorName, type Tone } from "@/constants/theme";
import type { OrgMember } from "@/lib/api/types";
import { getInitials } from "@/lib/orgs/org-labels";

export function MemberMonogram({ member }: { member: OrgMember }): ReactElement {
  const tone = member.role === "admin" ? "accent" : "low";
  return (
    <View aria-hidden style={styles.circle(tone)}>
      <Text
        variant="footnote"
        weight="bold"
        color={getToneColorName(tone)}
        allowFontScaling={false}
      >
        {getInitials(member.email)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (tone: Tone) => ({
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.tints[tone],
  }),
}));

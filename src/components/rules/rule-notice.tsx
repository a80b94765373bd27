import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { useMe } from "@/hooks/session/use-me";
import type { AlertRule } from "@/lib/api/types";
import { describeStoppedPosts } from "@/lib/orgs/org-labels";

interface NoticeLineProps {
  icon: IconName;
  color: ColorName;
  message: string;
}

function NoticeLine({ icon, color, message }: NoticeLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function RoutingLine({ rule }: { rule: AlertRule }): ReactElement {
  const team = useOrganisation().data?.teams.find(({ id }) => id === rule.orgTeamId);
  const teamName = team?.name ?? "a team";
  if (rule.isPausedByPlan) {
    const message = `Sent to ${teamName} again once Enterprise is renewed`;
    return <NoticeLine icon="lock" color="medium" message={message} />;
  }
  const stoppedNotice = team && describeStoppedPosts(rule, team);
  if (stoppedNotice) {
    return (
      <NoticeLine icon="error" color="critical" message={`Sent to ${teamName}. ${stoppedNotice}`} />
    );
  }
  return <NoticeLine icon="team" color="accent" message={`Sent to ${teamName}`} />;
}

/** The last line of a rule's card: how the tier restricts the rule, or the team that receives it. */
export function RuleNotice({ rule }: { rule: AlertRule }): ReactElement | null {
  const isFree = useMe().data?.tier === "free";
  if (rule.orgTeamId !== null) return <RoutingLine rule={rule} />;
  if (rule.isPausedByPlan) {
    const message = isFree ? "Resumes when your plan returns" : "Resumes when there is room";
    return <NoticeLine icon="lock" color="medium" message={message} />;
  }
  if (!rule.isLimited) return null;
  const message = rule.channels.includes("push")
    ? "On Free: Critical items and push only"
    : "On Free: Critical items, in your inbox only. Switch on Push to be notified.";
  return <NoticeLine icon="info" color="medium" message={message} />;
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
  },
  message: { flex: 1 },
}));

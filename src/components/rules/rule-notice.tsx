import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import type { AlertRule } from "@/lib/api/types";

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

function RoutingLine({ teamId }: { teamId: string }): ReactElement {
  const team = useOrganisation().data?.teams.find(({ id }) => id === teamId);
  return <NoticeLine icon="team" color="accent" message={`Sent to ${team?.name ?? "a team"}`} />;
}

interface RuleNoticeProps {
  rule: AlertRule;
  isOverLimit: boolean;
}

/** The last line of a rule's card: how the tier restricts the rule, or the team that receives it. */
export function RuleNotice({ rule, isOverLimit }: RuleNoticeProps): ReactElement | null {
  if (isOverLimit) {
    return <NoticeLine icon="lock" color="secondaryText" message="Over the Free plan's limit" />;
  }
  if (rule.isLimited) {
    return (
      <NoticeLine icon="info" color="medium" message="On Free: Critical items and push only" />
    );
  }
  if (rule.orgTeamId === null) return null;
  if (rule.isRouted) return <RoutingLine teamId={rule.orgTeamId} />;
  return (
    <NoticeLine icon="team" color="medium" message="No longer sent to its team, only to you" />
  );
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

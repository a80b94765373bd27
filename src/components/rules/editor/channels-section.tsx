import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { OptionList, OptionListPlaceholder } from "@/components/rules/editor/option-list";
import { PaidSwitchRow } from "@/components/rules/editor/paid-switch-row";
import { PickerRow } from "@/components/rules/editor/picker-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useDigest } from "@/hooks/digest/use-digest";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import type { Schemas, WebhookChannel } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatDigestSchedule } from "@/lib/format/digest";
import { getActiveChannels, getStoppedChannels } from "@/lib/orgs/routing";
import type { RuleFormValues } from "@/lib/rules/rule-form";
import { toggleValue } from "@/lib/toggle-value";

function useSelectedTeam(): Schemas["Team"] | undefined {
  const { value: teamId } = useRuleField("orgTeamId");
  return useOrganisation().data?.teams.find(({ id }) => id === teamId);
}

function TeamRow(): ReactElement {
  const { values, errors, setValues } = useFormikContext<RuleFormValues>();
  const gate = useFeatureGate("team_routing");
  const query = useOrganisation();
  const selectedTeam = useSelectedTeam();
  const teams = query.data?.teams ?? [];
  const isLoaded = query.data !== undefined;

  function clearTeam(): void {
    const channels = values.channels.filter((channel) => !(channel in WEBHOOK_SERVICES));
    void setValues({ ...values, orgTeamId: null, channels });
  }

  return (
    <PickerRow
      title="Team"
      icon="team"
      iconTone="medium"
      value={values.orgTeamId === null ? "Only me" : selectedTeam?.name}
      description={
        isLoaded && teams.length === 0
          ? "You have no teams yet. Create one in Settings, under Organisation."
          : "A team's rule alerts every member and can post to its channels. It belongs to the organisation, and any admin can edit it."
      }
      error={errors.orgTeamId}
      gate={gate}
      sheetHeight="60%"
    >
      {isLoaded ? (
        <OptionList>
          <ListRow
            icon="person"
            title="Only me"
            isChecked={values.orgTeamId === null}
            onPress={clearTeam}
          />
          {teams.map(({ id, name, memberIds }) => (
            <ListRow
              key={id}
              icon="team"
              iconTone="medium"
              title={name}
              subtitle={formatCount(memberIds.length, "member")}
              isChecked={id === values.orgTeamId}
              onPress={() => void setValues({ ...values, orgTeamId: id })}
            />
          ))}
        </OptionList>
      ) : (
        <OptionListPlaceholder query={query} />
      )}
    </PickerRow>
  );
}

function describeChannelState(team: Schemas["Team"], channel: WebhookChannel): string {
  if (getStoppedChannels(team).includes(channel))
    return `The webhook of ${team.name} has stopped working`;
  if (getActiveChannels(team).includes(channel)) return `Posts to ${team.name}`;
  return `${team.name} has no ${WEBHOOK_SERVICES[channel].name} webhook yet`;
}

function WebhookRow({ channel }: { channel: WebhookChannel }): ReactElement {
  const { value: channels, setValue } = useRuleField("channels");
  const { isLocked } = useFeatureGate("team_routing");
  const team = useSelectedTeam();
  const isOn = channels.includes(channel);
  const subtitle = team ? describeChannelState(team, channel) : "Choose a team first";
  return (
    <PaidSwitchRow
      featureId="team_routing"
      title={WEBHOOK_SERVICES[channel].name}
      subtitle={isLocked ? undefined : subtitle}
      icon="chat"
      iconTone={WEBHOOK_SERVICES[channel].tone}
      isOn={isOn}
      isDisabled={!team && !isOn}
      onChange={() => setValue(toggleValue(channels, channel))}
    />
  );
}

export function ChannelsSection(): ReactElement {
  const { value: channels, setValue } = useRuleField("channels");
  const { data: digest } = useDigest();
  const isOrgMember = useMe().data?.orgRole === "member";
  const hasEmail = channels.includes("email");
  const digestSchedule =
    digest?.frequency === "off"
      ? "Your digest is off. Turn it on in Alerts."
      : digest && formatDigestSchedule(digest);

  return (
    <ListSection
      title="Send by"
      footer={
        isOrgMember
          ? "Every alert also goes to your inbox. Only an admin can send alerts to a team."
          : "Every alert also goes to your inbox."
      }
    >
      <SwitchRow
        title="Push"
        icon="alerts"
        isOn={channels.includes("push")}
        onChange={() => setValue(toggleValue(channels, "push"))}
      />
      <PaidSwitchRow
        featureId="digests"
        title="Email digest"
        subtitle={hasEmail ? digestSchedule : undefined}
        icon="mail"
        iconTone="low"
        isOn={hasEmail}
        onChange={() => setValue(toggleValue(channels, "email"))}
      />
      {!isOrgMember && <TeamRow />}
      {!isOrgMember && <WebhookRow channel="slack" />}
      {!isOrgMember && <WebhookRow channel="teams" />}
    </ListSection>
  );
}

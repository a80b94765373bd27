import { useField } from "formik";
import type { ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { OptionList, OptionListPlaceholder } from "@/components/rules/editor/option-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeading } from "@/components/ui/section-heading";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useChangeRouting } from "@/hooks/orgs/use-team-requests";
import { useRules } from "@/hooks/rules/use-rules";
import type { AlertRule, Team, WebhookChannel } from "@/lib/api/types";
import { routingFormSchema } from "@/lib/orgs/form-schemas";
import { getActiveChannels } from "@/lib/orgs/routing";
import { toggleValue } from "@/lib/toggle-value";

function RuleField({ rules, teams }: { rules: AlertRule[]; teams: Team[] }): ReactElement {
  const [{ value: ruleId }, { touched, error }, { setValue }] = useField<string>("ruleId");
  return (
    <>
      <OptionList>
        {rules.map(({ id, name, orgTeamId, enabled }) => {
          const currentTeam = teams.find((team) => team.id === orgTeamId);
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={currentTeam ? `Moves from ${currentTeam.name}` : "Alerts only you now"}
              value={enabled ? undefined : "Off"}
              icon="alerts"
              isChecked={id === ruleId}
              trailing={id !== ruleId && <Icon name="circle" color="secondaryText" />}
              onPress={() => void setValue(id)}
            />
          );
        })}
      </OptionList>
      {touched && error && (
        <Text role="alert" variant="caption" color="critical">
          {error}
        </Text>
      )}
    </>
  );
}

function WebhookChannelsField({ team }: { team: Team }): ReactElement {
  const [{ value: channels }, , { setValue }] = useField<WebhookChannel[]>("webhookChannels");
  return (
    <OptionList>
      {team.webhooks.map(({ channel, state }) => (
        <SwitchRow
          key={channel}
          title={WEBHOOK_SERVICES[channel].name}
          subtitle={state === "not_configured" ? "Not connected" : undefined}
          icon="chat"
          iconTone={WEBHOOK_SERVICES[channel].tone}
          isOn={channels.includes(channel)}
          isDisabled={state === "not_configured"}
          onChange={() => void setValue(toggleValue(channels, channel))}
        />
      ))}
    </OptionList>
  );
}

interface RoutingFormProps {
  team: Team;
  /** All of the organisation's teams, to look up the name of a rule's current team. */
  teams: Team[];
  onDone: () => void;
}

/** Routes one of the user's own rules, or another team's, to `team`. */
export function RoutingForm({ team, teams, onDone }: RoutingFormProps): ReactElement {
  const query = useRules((rules) => rules.filter(({ orgTeamId }) => orgTeamId !== team.id));
  const changeRouting = useChangeRouting();
  const rules = query.data;

  if (!rules) return <OptionListPlaceholder query={query} />;
  if (rules.length === 0) {
    return (
      <EmptyState
        icon="route"
        title="No rules to route"
        message="Rules that alert only you, or another team, appear here. Start one with New routed rule."
        action={{ label: "Back to the team", onPress: onDone }}
      />
    );
  }
  return (
    <Form
      initialValues={{ ruleId: "", webhookChannels: getActiveChannels(team) }}
      schema={routingFormSchema}
      submitLabel="Route rule"
      onSubmit={(values) => {
        const originalTeamId = rules.find(({ id }) => id === values.ruleId)?.orgTeamId ?? null;
        return changeRouting({ ...values, originalTeamId, teamId: team.id }).then(onDone);
      }}
    >
      <SectionHeading title="Choose a rule" isFlush />
      <RuleField rules={rules} teams={teams} />
      <SectionHeading title="Also post to" isFlush />
      <WebhookChannelsField team={team} />
    </Form>
  );
}

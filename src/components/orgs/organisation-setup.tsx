import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { OneTimeCodeField } from "@/components/forms/credential-fields";
import { Form } from "@/components/forms/form";
import { ScreenIntro } from "@/components/forms/screen-intro";
import { NameForm } from "@/components/orgs/name-form";
import { Card } from "@/components/ui/card";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useCreateOrganisation, useJoinOrganisation } from "@/hooks/orgs/use-organisation-requests";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { joinFormSchema } from "@/lib/orgs/form-schemas";

const ENTERPRISE_BENEFITS: ListRowProps[] = [
  { title: "Shared account", subtitle: "Every Pro feature, on every seat", icon: "team" },
  {
    title: "Team routing",
    subtitle: "One rule alerts a whole team",
    icon: "route",
    iconTone: "medium",
  },
  {
    title: "Slack and Microsoft Teams",
    subtitle: "Alerts in your channels",
    icon: "chat",
    iconTone: "high",
  },
  {
    title: "Compliance dashboard",
    subtitle: "What's open across 15 frameworks",
    icon: "compliance",
    iconTone: "low",
  },
];

function CardHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <Text variant="callout" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

function CreateCard(): ReactElement {
  const createOrganisation = useCreateOrganisation();
  return (
    <Card style={styles.card}>
      <CardHeading
        title="Start an organisation"
        message="Your Enterprise plan provides its seats, and you'll be its first admin."
      />
      <NameForm
        placeholder="Your company"
        label="Organisation name"
        submitLabel="Create organisation"
        onSubmit={createOrganisation}
      />
    </Card>
  );
}

function JoinCard(): ReactElement {
  const { data: me } = useMe();
  const joinOrganisation = useJoinOrganisation();
  const { showToast } = useToast();

  async function submitCode(values: { code: string }): Promise<void> {
    const { name } = await joinOrganisation(values);
    showToast(`You joined ${name}`);
  }

  return (
    <Card style={styles.card}>
      <CardHeading
        title="Have an invite?"
        message={`Enter the code that was emailed to ${me?.email ?? "you"}.`}
      />
      <Form
        initialValues={{ code: "" }}
        schema={joinFormSchema}
        submitLabel="Join organisation"
        onSubmit={submitCode}
      >
        <OneTimeCodeField label="Invite code" />
      </Form>
    </Card>
  );
}

function EnterpriseOffer(): ReactElement {
  return (
    <ListSection title="Start your own" badge="Enterprise">
      {ENTERPRISE_BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
      <ListRow
        title="Create an organisation"
        icon="add"
        isLocked
        onPress={() => openPaywall("organisation")}
      />
    </ListSection>
  );
}

/** The create and join forms for a user without an organisation. */
export function OrganisationSetup(): ReactElement {
  const { isLocked } = useFeatureGate("organisation");
  return (
    <>
      <ScreenIntro
        icon="organisation"
        title="Respond as one team"
        message="Get each alert to the people who act on it."
      />
      {!isLocked && <CreateCard />}
      <JoinCard />
      {isLocked && <EnterpriseOffer />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 }, heading: { gap: 2 } });

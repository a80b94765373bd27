import { useField } from "formik";
import type { ReactElement } from "react";

import { Form } from "@/components/forms/form";
import { FormTextField } from "@/components/ui/form-text-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useSendInvite } from "@/hooks/orgs/use-organisation-requests";
import type { OrgRole } from "@/lib/api/types";
import { inviteFormSchema } from "@/lib/orgs/form-schemas";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@/lib/orgs/org-labels";

interface InviteValues {
  email: string;
  role: OrgRole;
}

const INITIAL_VALUES: InviteValues = { email: "", role: "member" };

const ROLE_OPTIONS = (["member", "admin"] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

function RoleField(): ReactElement {
  const [{ value: role }, , { setValue }] = useField<OrgRole>("role");
  return (
    <>
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={(value) => void setValue(value)}
      />
      <Text variant="caption" color="secondaryText">
        {ROLE_DESCRIPTIONS[role]}
      </Text>
    </>
  );
}

export function InviteForm({ onSent }: { onSent: () => void }): ReactElement {
  const sendInvite = useSendInvite();
  const { showToast } = useToast();

  async function submitInvite(values: InviteValues): Promise<void> {
    await sendInvite(values);
    onSent();
    showToast("Sending the invite");
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      schema={inviteFormSchema}
      submitLabel="Send invite"
      onSubmit={submitInvite}
    >
      <FormTextField
        name="email"
        label="Email"
        placeholder="colleague@example.com"
        hint="They get a code that works for 7 days, with this address only."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        autoFocus
      />
      <RoleField />
    </Form>
  );
}

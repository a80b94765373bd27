import { FormikProvider } from "formik";
import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { ChannelsSection } from "@/components/rules/editor/channels-section";
import { ConditionsSection } from "@/components/rules/editor/conditions-section";
import { KeywordsSection } from "@/components/rules/editor/keywords-section";
import { PaidOptionsNotice } from "@/components/rules/editor/paid-options-notice";
import { PreviewSection } from "@/components/rules/editor/preview-section";
import { ProductsSection } from "@/components/rules/editor/products-section";
import { SeveritiesSection } from "@/components/rules/editor/severities-section";
import { Banner } from "@/components/ui/banner";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useSendTestNotification } from "@/hooks/notifications/use-send-test-notification";
import { useRuleEditor } from "@/hooks/rules/use-rule-editor";
import { useIsOnline } from "@/hooks/use-is-online";
import type { AlertRule } from "@/lib/api/types";
import { MAX_NAME_LENGTH, type RuleTemplateFields } from "@/lib/rules/rule-form";

interface RuleEditorProps {
  /** The stored rule to edit; without it the editor creates one. */
  rule?: AlertRule;
  templateFields?: Partial<RuleTemplateFields>;
}

export function RuleEditor({ rule, templateFields }: RuleEditorProps): ReactElement {
  const { form, saveRule, deleteRule } = useRuleEditor(rule, templateFields);
  const testNotification = useSendTestNotification();
  const isOnline = useIsOnline();
  return (
    <FormikProvider value={form}>
      <HeaderActions
        right={[
          {
            kind: "prominent",
            label: "Save",
            isDisabled: form.isSubmitting,
            onPress: () => void saveRule(),
          },
        ]}
      />
      <ScrollPage>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon="offline"
            message="You're offline. Keep editing, and save when you reconnect."
          />
        )}
        <PaidOptionsNotice rule={rule} />
        <FormTextField
          name="name"
          label="Rule name"
          isLabelHidden
          placeholder="Rule name"
          characterLimit={MAX_NAME_LENGTH}
          autoComplete="off"
          returnKeyType="done"
        />
        <ProductsSection />
        <KeywordsSection />
        <SeveritiesSection />
        <ConditionsSection />
        <PreviewSection />
        <ChannelsSection />
        <ListSection>
          <ListRow
            title="Send a test notification"
            icon="send"
            hasChevron={false}
            isDisabled={testNotification.isPending}
            onPress={() => testNotification.mutate()}
          />
          {rule && (
            <ListRow
              title="Delete rule"
              icon="delete"
              isDestructive
              onPress={() => void deleteRule()}
            />
          )}
        </ListSection>
      </ScrollPage>
    </FormikProvider>
  );
}

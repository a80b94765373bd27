import { Formik, type FormikHelpers } from "formik";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "@/components/ui/banner";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { RESOLUTION_DETAILS, RESOLUTIONS } from "@/constants/resolutions";
import type { AcknowledgementSheetProps } from "@/hooks/compliance/use-review-actions";
import { getErrorMessage } from "@/lib/api/errors";
import { decisionSchema, DEFAULT_DECISION, type Decision } from "@/lib/compliance/decision-form";

export function AcknowledgementSheet({
  isOpen,
  draftKey,
  subject,
  previous,
  onSubmit,
  onClose,
}: AcknowledgementSheetProps): ReactElement {
  async function submitForm(
    { resolution, note }: Decision,
    { setStatus }: FormikHelpers<Decision>,
  ): Promise<void> {
    setStatus(undefined);
    await onSubmit({ resolution, note: note.trim() }).catch((error: unknown) =>
      setStatus(getErrorMessage(error)),
    );
  }

  return (
    <Formik
      key={draftKey}
      initialValues={previous ?? DEFAULT_DECISION}
      validationSchema={decisionSchema}
      onSubmit={submitForm}
    >
      {(form) => (
        <BottomSheet
          isOpen={isOpen}
          onClose={onClose}
          title={previous ? "Edit acknowledgement" : "Acknowledge"}
          height="80%"
          footer={
            <>
              {form.status && <Banner tone="critical" title="Not saved" message={form.status} />}
              <Button
                label="Save"
                isLoading={form.isSubmitting}
                onPress={() => void form.submitForm()}
              />
            </>
          }
        >
          <Text variant="callout" color="secondaryText" numberOfLines={2}>
            {subject}
          </Text>
          <View role="group" aria-label="Resolution" style={styles.resolutions}>
            {RESOLUTIONS.map((resolution) => {
              const { label, description, icon, tone } = RESOLUTION_DETAILS[resolution];
              return (
                <ListRow
                  key={resolution}
                  icon={icon}
                  iconTone={tone}
                  title={label}
                  subtitle={description}
                  isChecked={form.values.resolution === resolution}
                  onPress={() => void form.setFieldValue("resolution", resolution)}
                />
              );
            })}
          </View>
          <FormTextField
            name="note"
            label="Note"
            placeholder="Optional: what was done"
            hint="Recorded with your email address and the time, for every framework that matches."
            multiline
          />
        </BottomSheet>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create((theme) => ({
  resolutions: { marginHorizontal: -theme.spacing.gutter, marginTop: -4 },
}));

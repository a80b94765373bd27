import { Formik, type FormikHelpers } from "formik";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { DecisionTarget, SheetState } from "@/hooks/decisions/use-decision-sheet";
import { getErrorMessage } from "@/lib/api/errors";
import type { Resolution } from "@/lib/api/types";
import { decisionSchema, type Decision } from "@/lib/decisions/decision-form";

interface DecisionSheetProps<Option extends Resolution> extends DecisionTarget<Option>, SheetState {
  resolutions: readonly Option[];
  /** Replaces the default descriptions of some resolutions. */
  descriptions?: Partial<Record<Option, string>>;
  submitLabel?: string;
  /** Shown between the resolutions and the note, such as the assignee. */
  details?: ReactNode;
  /** Describes the effect of saving, below the note. */
  footnote: string;
  history?: ReactNode;
}

/** Records a resolution and a note, for tasks and acknowledgements alike. */
export function DecisionSheet<Option extends Resolution>({
  isOpen,
  draftKey,
  title,
  subject,
  initialDecision,
  resolutions,
  descriptions,
  submitLabel = "Save",
  details,
  footnote,
  history,
  onSubmit,
  onClose,
}: DecisionSheetProps<Option>): ReactElement {
  async function submitForm(
    { resolution, note }: Decision<Option>,
    { setStatus }: FormikHelpers<Decision<Option>>,
  ): Promise<void> {
    setStatus(undefined);
    await onSubmit({ resolution, note: note.trim() }).catch((error: unknown) =>
      setStatus(getErrorMessage(error)),
    );
  }

  return (
    <Formik
      key={draftKey}
      initialValues={initialDecision}
      validationSchema={decisionSchema}
      onSubmit={submitForm}
    >
      {(form) => (
        <BottomSheet
          isOpen={isOpen}
          onClose={onClose}
          title={title}
          subtitle={subject}
          surface="page"
          height="90%"
          footer={
            <>
              {form.status && <Banner tone="critical" title="Not saved" message={form.status} />}
              <Button
                label={submitLabel}
                isLoading={form.isSubmitting}
                onPress={() => void form.submitForm()}
              />
            </>
          }
        >
          <View role="group" aria-label="Resolution">
            <ListSection>
              {resolutions.map((resolution) => {
                const { label, description, icon, tone } = RESOLUTION_DETAILS[resolution];
                return (
                  <ListRow
                    key={resolution}
                    icon={icon}
                    iconTone={tone}
                    title={label}
                    subtitle={descriptions?.[resolution] ?? description}
                    isChecked={form.values.resolution === resolution}
                    onPress={() => void form.setFieldValue("resolution", resolution)}
                  />
                );
              })}
            </ListSection>
          </View>
          {details}
          <FormTextField
            name="note"
            label="Note"
            placeholder="Optional: what was done"
            hint={footnote}
            multiline
          />
          {history}
        </BottomSheet>
      )}
    </Formik>
  );
}

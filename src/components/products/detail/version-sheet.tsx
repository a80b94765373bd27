import { useField } from "formik";
import { useState, type ReactElement } from "react";
import { string } from "yup";

import { Form } from "@/components/forms/form";
import { FormSheet } from "@/components/forms/form-sheet";
import { VersionPreviewList } from "@/components/tasks/version-preview-list";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { FormTextField } from "@/components/ui/form-text-field";
import { useToast } from "@/components/ui/toast";
import { useSaveVersion } from "@/hooks/products/use-follow-mutations";
import { useVersionUpdate, type VersionPreview } from "@/hooks/tasks/use-version-update";
import type { FollowedProduct } from "@/lib/api/types";
import { decisionSchema } from "@/lib/decisions/decision-form";
import { formatCount } from "@/lib/format/counts";

const MAX_VERSION_LENGTH = 60;

const versionFormSchema = decisionSchema.shape({
  version: string()
    .trim()
    .max(MAX_VERSION_LENGTH, `A version can have up to ${MAX_VERSION_LENGTH} characters.`)
    .default(""),
});

interface VersionSheetProps {
  follow: FollowedProduct;
  /** The user has installed an update, as opposed to entering the version for the first time. */
  isUpdate: boolean;
  /** Offered as the new version. */
  fixedVersion?: string | null;
  onClose: () => void;
}

function VersionFields({ fixedVersion }: Pick<VersionSheetProps, "fixedVersion">): ReactElement {
  const [, , { setValue }] = useField<string>("version");
  return (
    <>
      <FormTextField
        name="version"
        label="Version"
        hint="Enter it in full, as the product shows it, or leave it empty. A version never silences an alert."
        placeholder="7.4.2"
        isMono
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      {fixedVersion && (
        <ChipGroup>
          <Chip label={`Use ${fixedVersion}`} onPress={() => void setValue(fixedVersion)} />
        </ChipGroup>
      )}
    </>
  );
}

/**
 * Saves a product's version. If it closes open tasks, the sheet lists them and requests
 * confirmation.
 */
export function VersionSheet({
  follow,
  isUpdate,
  fixedVersion,
  onClose,
}: VersionSheetProps): ReactElement {
  const { showToast, showErrorToast } = useToast();
  // A refetch must not change the version that the edit is based on.
  const [originalFollow] = useState(follow);
  const [preview, setPreview] = useState<VersionPreview | null>(null);
  const { mutateAsync: saveVersion, isPending } = useSaveVersion(originalFollow);
  const { fetchPreview, saveUpdate } = useVersionUpdate(originalFollow);
  const taskText = preview && formatCount(preview.closedTaskIds.length, "task");
  const confirmLabel = isUpdate ? `Mark ${taskText} remediated` : "Save and set them aside";

  async function saveVersionOnly(version: string | null): Promise<void> {
    await saveVersion(version);
    showToast(version ? "Version saved" : "Version removed");
    onClose();
  }

  async function submitForm(values: { version: string; note: string }): Promise<void> {
    if (preview && !isUpdate) return saveVersionOnly(preview.version);
    if (preview) {
      await saveUpdate(preview, values.note.trim());
      return onClose();
    }
    const version = values.version.trim() || null;
    const nextPreview = version === null ? null : await fetchPreview(version);
    if (nextPreview?.closedTaskIds.length) return setPreview(nextPreview);
    return saveVersionOnly(version);
  }

  return (
    <FormSheet
      isOpen
      title={preview ? `${preview.version} closes ${taskText}` : "Your version"}
      subtitle={follow.name}
      height={preview ? "90%" : "55%"}
      accessory={
        preview && (
          <Button
            variant="plain"
            size="small"
            label="Change"
            accessibilityLabel="Change the version"
            onPress={() => setPreview(null)}
          />
        )
      }
      onClose={onClose}
    >
      <Form
        initialValues={{ version: originalFollow.version ?? "", note: "" }}
        schema={versionFormSchema}
        submitLabel={preview ? confirmLabel : "Save"}
        onSubmit={submitForm}
      >
        {preview ? (
          <>
            <VersionPreviewList preview={preview} />
            {isUpdate && (
              <FormTextField name="note" label="Note" placeholder="Optional: a change number" />
            )}
          </>
        ) : (
          <VersionFields fixedVersion={fixedVersion} />
        )}
      </Form>
      {preview && isUpdate && (
        <Button
          variant="plain"
          label="Only correct the version"
          isLoading={isPending}
          onPress={() => void saveVersionOnly(preview.version).catch(showErrorToast)}
        />
      )}
    </FormSheet>
  );
}

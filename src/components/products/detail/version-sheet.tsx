import { useState, type ReactElement } from "react";
import { object, string } from "yup";

import { Form } from "@/components/forms/form";
import { FormSheet } from "@/components/forms/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useToast } from "@/components/ui/toast";
import { useSaveVersion } from "@/hooks/products/use-follow-mutations";
import type { FollowedProduct } from "@/lib/api/types";

const MAX_VERSION_LENGTH = 60;

const versionFormSchema = object({
  version: string()
    .trim()
    .max(MAX_VERSION_LENGTH, `A version can have up to ${MAX_VERSION_LENGTH} characters.`)
    .default(""),
});

interface VersionSheetProps {
  follow: FollowedProduct;
  onClose: () => void;
}

export function VersionSheet({ follow, onClose }: VersionSheetProps): ReactElement {
  const { showToast } = useToast();
  // A refetch must not change the version that the edit is based on.
  const [originalFollow] = useState(follow);
  const { mutateAsync: saveVersion } = useSaveVersion(originalFollow);

  async function submitVersion(values: { version: string }): Promise<void> {
    const { version } = await saveVersion(values.version.trim() || null);
    showToast(version ? "Version saved" : "Version removed");
    onClose();
  }

  return (
    <FormSheet isOpen title="Your version" height="50%" onClose={onClose}>
      <Form
        initialValues={{ version: originalFollow.version ?? "" }}
        schema={versionFormSchema}
        submitLabel="Save"
        onSubmit={submitVersion}
      >
        <FormTextField
          name="version"
          label="Version"
          hint="Enter it in full, as the product shows it, or leave it empty. A version never silences an alert."
          placeholder="7.4.2"
          isMono
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Form>
    </FormSheet>
  );
}

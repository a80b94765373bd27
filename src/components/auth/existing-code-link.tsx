import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { FormLink } from "@/components/forms/form-link";

/** Skips sending a code, once the form's address is valid. */
export function ExistingCodeLink({ onPress }: { onPress: (email: string) => void }): ReactElement {
  const { values, validateForm, setFieldTouched } = useFormikContext<{ email: string }>();

  async function continueWithEmail(): Promise<void> {
    const errors = await validateForm();
    if (errors.email) await setFieldTouched("email");
    else onPress(values.email.trim());
  }

  return <FormLink label="I already have a code" onPress={() => void continueWithEmail()} />;
}

import { useFormikContext } from "formik";
import type { ReactElement, Ref, RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { FormTextField } from "@/components/ui/form-text-field";
import { MIN_PASSWORD_LENGTH } from "@/lib/auth/form-schemas";

type FieldRef = RefObject<TextInput | null>;

interface FieldProps {
  /** The field that the return key focuses. Without it, the return key submits the form. */
  nextFieldRef?: FieldRef;
  autoFocus?: boolean;
}

function useReturnKey(nextFieldRef: FieldRef | undefined): TextInputProps {
  const { isSubmitting, handleSubmit } = useFormikContext();
  if (nextFieldRef) {
    return {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => nextFieldRef.current?.focus(),
    };
  }
  return { returnKeyType: "go", onSubmitEditing: isSubmitting ? undefined : () => handleSubmit() };
}

export function EmailField({
  label = "Email",
  nextFieldRef,
  autoFocus,
}: FieldProps & { label?: string }): ReactElement {
  return (
    <FormTextField
      name="email"
      label={label}
      placeholder="you@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      autoFocus={autoFocus}
      {...useReturnKey(nextFieldRef)}
    />
  );
}

interface PasswordFieldProps extends FieldProps {
  name?: string;
  label?: string;
  /** Offers a generated password instead of a saved one, and states the minimum length. */
  isNew?: boolean;
  ref?: Ref<TextInput>;
}

export function PasswordField({
  name = "password",
  label = "Password",
  isNew = false,
  nextFieldRef,
  ...inputProps
}: PasswordFieldProps): ReactElement {
  return (
    <FormTextField
      name={name}
      label={label}
      isPassword
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      {...inputProps}
      {...useReturnKey(nextFieldRef)}
    />
  );
}

/** A backup code or an emailed code. */
export function OneTimeCodeField({
  label,
  nextFieldRef,
  autoFocus,
}: FieldProps & { label: string }): ReactElement {
  return (
    <FormTextField
      name="code"
      label={label}
      placeholder="XXXXX-XXXXX"
      isMono
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      autoFocus={autoFocus}
      {...useReturnKey(nextFieldRef)}
    />
  );
}

import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useHasResetPassword } from "@/hooks/auth/use-password-reset";

/** Confirms a password reset on the challenge and lock screens. */
export function PasswordResetNotice({ message }: { message: string }): ReactElement | null {
  if (!useHasResetPassword()) return null;
  return <Banner icon="checkCircle" title="Your password was changed" message={message} />;
}

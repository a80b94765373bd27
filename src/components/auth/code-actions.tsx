import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast";

interface CodeActionsProps {
  /** When undefined, the resend action is hidden. */
  resendCode?: () => Promise<unknown>;
  onChangeEmail: () => void;
}

/** The actions for an emailed code that was not delivered. */
export function CodeActions({ resendCode, onChangeEmail }: CodeActionsProps): ReactElement {
  const { showToast, showErrorToast } = useToast();
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess: () => showToast("A new code is on its way"),
    onError: showErrorToast,
  });
  return (
    <View>
      {resendCode && (
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
      <Button label="Use another address" variant="plain" size="small" onPress={onChangeEmail} />
    </View>
  );
}

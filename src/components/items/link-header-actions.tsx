import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useToast } from "@/components/ui/toast";
import { useServices } from "@/services/services";

interface LinkHeaderActionsProps {
  title: string;
  url: string;
}

/** Puts Share and Open in browser for a link in the screen's header. */
export function LinkHeaderActions({ title, url }: LinkHeaderActionsProps): ReactElement {
  const { sharing, openLink } = useServices();
  const { showErrorToast } = useToast();
  return (
    <HeaderActions
      right={[
        {
          kind: "icon",
          icon: "share",
          label: "Share",
          onPress: () => void sharing.shareText(`${title}\n${url}`).catch(showErrorToast),
        },
        {
          kind: "icon",
          icon: "openLink",
          label: "Open in browser",
          onPress: () => void openLink(url).catch(showErrorToast),
        },
      ]}
    />
  );
}

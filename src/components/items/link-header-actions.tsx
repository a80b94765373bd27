import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useToast } from "@/components/ui/toast";
import { buildShareUrl, type ShareTarget } from "@/lib/share-url";
import { useServices } from "@/services/services";

interface LinkHeaderActionsProps {
  title: string;
  originalUrl: string;
  shareTarget: ShareTarget;
}

/** Puts Share and Open in browser for an item or a CVE in the screen's header. */
export function LinkHeaderActions({
  title,
  originalUrl,
  shareTarget,
}: LinkHeaderActionsProps): ReactElement {
  const { apiUrl, sharing, openLink } = useServices();
  const shareUrl = buildShareUrl(apiUrl, shareTarget);
  const { showErrorToast } = useToast();
  return (
    <HeaderActions
      right={[
        {
          kind: "icon",
          icon: "share",
          label: "Share",
          onPress: () => void sharing.shareText(`${title}\n${shareUrl}`).catch(showErrorToast),
        },
        {
          kind: "icon",
          icon: "openLink",
          label: "Open in browser",
          onPress: () => void openLink(originalUrl).catch(showErrorToast),
        },
      ]}
    />
  );
}

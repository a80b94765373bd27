import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useToast } from "@/components/ui/toast";
import { useBookmarkAction } from "@/hooks/bookmarks/use-bookmark-action";
import type { Bookmark } from "@/lib/api/types";
import { buildShareUrl, type ShareTarget } from "@/lib/share-url";
import { useServices } from "@/services/services";

interface LinkHeaderActionsProps {
  title: string;
  originalUrl: string;
  shareTarget: ShareTarget;
  bookmark: Bookmark;
}

/** Puts Bookmark, Share and Open in browser for an item or a CVE in the screen's header. */
export function LinkHeaderActions({
  title,
  originalUrl,
  shareTarget,
  bookmark,
}: LinkHeaderActionsProps): ReactElement {
  const { apiUrl, sharing, openLink } = useServices();
  const shareUrl = buildShareUrl(apiUrl, shareTarget);
  const { showErrorToast } = useToast();
  const bookmarkAction = useBookmarkAction(bookmark);
  return (
    <HeaderActions
      right={[
        { kind: "icon", ...bookmarkAction },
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

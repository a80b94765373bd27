import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useBookmarkAction } from "@/hooks/bookmarks/use-bookmark-action";
import { useOpenLink } from "@/hooks/use-open-link";
import { useShareLink } from "@/hooks/use-share-link";
import type { Bookmark } from "@/lib/api/types";
import type { ShareTarget } from "@/lib/share-url";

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
  const shareLink = useShareLink();
  const openLink = useOpenLink();
  const bookmarkAction = useBookmarkAction(bookmark);
  return (
    <HeaderActions
      right={[
        { kind: "icon", ...bookmarkAction },
        {
          kind: "icon",
          icon: "share",
          label: "Share",
          onPress: () => shareLink(title, shareTarget),
        },
        {
          kind: "icon",
          icon: "openLink",
          label: "Open in browser",
          onPress: () => openLink(originalUrl),
        },
      ]}
    />
  );
}

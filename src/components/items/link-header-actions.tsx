import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { useBookmarkAction } from "@/hooks/bookmarks/use-bookmark-action";
import { useOpenLink } from "@/hooks/use-open-link";
import { useShareLink } from "@/hooks/use-share-link";
import type { Bookmark } from "@/lib/api/types";
import type { ShareTarget } from "@/lib/share-url";
import type { HeaderAction } from "@/services/navigation-chrome";

interface LinkHeaderActionsProps {
  title: string;
  /** Adds Open in browser. A header with a title has no space for that third button. */
  originalUrl?: string;
  shareTarget: ShareTarget;
  bookmark: Bookmark;
}

/** Puts Bookmark and Share for an item or a CVE in the screen's header. */
export function LinkHeaderActions({
  title,
  originalUrl,
  shareTarget,
  bookmark,
}: LinkHeaderActionsProps): ReactElement {
  const shareLink = useShareLink();
  const openLink = useOpenLink();
  const bookmarkAction = useBookmarkAction(bookmark);
  const actions: HeaderAction[] = [
    { kind: "icon", ...bookmarkAction },
    { kind: "icon", icon: "share", label: "Share", onPress: () => shareLink(title, shareTarget) },
  ];
  if (originalUrl !== undefined) {
    const onPress = () => openLink(originalUrl);
    actions.push({ kind: "icon", icon: "openLink", label: "Open in browser", onPress });
  }
  return <HeaderActions right={actions} />;
}

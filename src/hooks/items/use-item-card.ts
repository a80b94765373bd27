import { useActionMenu, type ActionMenuProps } from "@/components/ui/use-action-menu";
import { useBookmarkAction } from "@/hooks/bookmarks/use-bookmark-action";
import { useOpenCoverage, useOpenItem } from "@/hooks/items/use-open-item";
import { useReadState } from "@/hooks/stories/use-read-state";
import { useOpenLink } from "@/hooks/use-open-link";
import { useShareLink } from "@/hooks/use-share-link";
import type { ItemSummary, Story } from "@/lib/api/types";
import { toReadEntry } from "@/lib/stories/read-history";
import { applyStory } from "@/lib/stories/story-labels";

interface ItemCardState {
  /** What the card shows: `item` with the facts of `story`. */
  shownItem: ItemSummary;
  isRead: boolean;
  isBookmarked: boolean;
  openCard: () => void;
  menuProps: ActionMenuProps;
}

/** The state and actions of a card for `item` alone, or for the `story` that it leads. */
export function useItemCard(item: ItemSummary, story: Story | null): ItemCardState {
  const openItem = useOpenItem();
  const openCoverage = useOpenCoverage();
  const shareLink = useShareLink();
  const openLink = useOpenLink();
  const { isRead, setIsRead } = useReadState(toReadEntry(item, story));
  const { isBookmarked, ...bookmarkAction } = useBookmarkAction({ kind: "item", item });
  const menuProps = useActionMenu({
    items: [
      bookmarkAction,
      {
        label: isRead ? "Mark unread" : "Mark read",
        icon: isRead ? "mail" : "mailOpen",
        onPress: () => setIsRead(!isRead),
      },
      {
        label: "Share",
        icon: "share",
        onPress: () => shareLink(item.title, { collection: "items", id: item.id }),
      },
      { label: "Read the original", icon: "openLink", onPress: () => openLink(item.url) },
    ],
  });

  function openCard(): void {
    if (!story?.isRecordGroup) return openItem(item);
    setIsRead(true);
    openCoverage(item);
  }

  return { shownItem: applyStory(item, story), isRead, isBookmarked, openCard, menuProps };
}

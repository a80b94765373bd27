import type { ReactElement } from "react";

import { BookmarkList } from "@/components/bookmarks/bookmark-list";
import { RisingEpssList } from "@/components/epss/rising-epss-list";
import { FeedList } from "@/components/feed/feed-list";
import { TabHeader } from "@/components/navigation/tab-header";
import { FEED_TAB_VIEW_IDS, FEED_TAB_VIEWS } from "@/constants/feed-views";
import { useFeedLink } from "@/hooks/items/use-feed-link";
import { filtersSlice } from "@/store/filters-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

const { feedViewSelected } = filtersSlice.actions;

export default function FeedScreen(): ReactElement {
  useFeedLink();
  const dispatch = useAppDispatch();
  const feedView = useAppSelector((state) => state.filters.feedView);
  const menuItems = FEED_TAB_VIEW_IDS.map((id) => ({
    label: FEED_TAB_VIEWS[id].title,
    icon: FEED_TAB_VIEWS[id].icon,
    isChecked: id === feedView,
    onPress: () => dispatch(feedViewSelected(id)),
  }));

  function renderList(): ReactElement {
    if (feedView === "rising_epss") return <RisingEpssList />;
    if (feedView === "bookmarks") return <BookmarkList />;
    // The key starts each view at the top of its list.
    return <FeedList key={feedView} feedView={feedView} />;
  }

  return (
    <>
      <TabHeader
        title={FEED_TAB_VIEWS[feedView].title}
        actions={[{ kind: "menu", label: "Views", items: menuItems }]}
      />
      {renderList()}
    </>
  );
}

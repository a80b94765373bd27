import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { FEED_TAB_VIEW_IDS } from "@/constants/feed-views";
import { filtersSlice } from "@/store/filters-slice";
import { useAppDispatch } from "@/store/store";

type LinkParams = { view?: string };

/** Selects the view of a link such as `/feed?view=my_products`. An unknown view is ignored. */
export function useFeedLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { view } = useLocalSearchParams<LinkParams>();

  useEffect(() => {
    const feedView = FEED_TAB_VIEW_IDS.find((id) => id === view);
    if (!feedView) return;
    dispatch(filtersSlice.actions.feedViewSelected(feedView));
    // Unless the parameter is cleared, opening the same link again changes nothing.
    navigation.setParams({ view: undefined });
  }, [dispatch, navigation, view]);
}

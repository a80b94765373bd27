import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { FeedTabView } from "@/constants/feed-views";
import type { Severity } from "@/lib/api/types";
import { sessionSlice } from "@/store/session-slice";

interface FiltersState {
  feedView: FeedTabView;
  /** Empty means all. */
  severities: Severity[];
  /** The window of the Rising EPSS view. */
  increaseDayCount: number;
}

const initialState: FiltersState = { feedView: "latest", severities: [], increaseDayCount: 7 };

export const filtersSlice = createSlice({
  name: "filters",
  initialState,
  reducers: {
    feedViewSelected(state, action: PayloadAction<FeedTabView>) {
      state.feedView = action.payload;
    },
    severitiesSelected(state, action: PayloadAction<Severity[]>) {
      state.severities = action.payload;
    },
    increaseDayCountSelected(state, action: PayloadAction<number>) {
      state.increaseDayCount = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.sessionEnded, () => initialState),
});

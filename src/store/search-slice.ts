import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { EMPTY_FILTERS, type SearchCriteria, type SearchFilters } from "@/lib/search/filters";
import { sessionSlice } from "@/store/session-slice";

interface SearchState extends SearchCriteria {
  /** The search bar's text. `query` follows it once typing pauses. */
  text: string;
}

const initialState: SearchState = { text: "", query: "", filters: EMPTY_FILTERS };

export const searchSlice = createSlice({
  name: "search",
  initialState,
  reducers: {
    textChanged(state, action: PayloadAction<string>) {
      state.text = action.payload;
      if (state.text.trim() === "") state.query = "";
    },
    textCommitted(state) {
      state.query = state.text.trim();
    },
    filtersChanged(state, action: PayloadAction<SearchFilters>) {
      state.filters = action.payload;
    },
    /** Replaces the whole search. What the payload omits is cleared. */
    searchReplaced(_state, action: PayloadAction<Partial<SearchCriteria>>) {
      const { query = "", filters = EMPTY_FILTERS } = action.payload;
      return { text: query, query: query.trim(), filters };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionSlice.actions.sessionEnded, () => initialState);
  },
});

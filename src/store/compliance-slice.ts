import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Schemas } from "@/lib/api/types";
import { sessionSlice } from "@/store/session-slice";

interface ComplianceState {
  /** Shared by every compliance screen, so that a count and its list agree. */
  productScope: Schemas["ProductScope"];
}

const initialState: ComplianceState = { productScope: "followed" };

export const complianceSlice = createSlice({
  name: "compliance",
  initialState,
  reducers: {
    productScopeSelected(state, action: PayloadAction<Schemas["ProductScope"]>) {
      state.productScope = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.sessionEnded, () => initialState),
});

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionSlice } from "@/store/session-slice";

interface ChallengeState {
  challengeToken: string | null;
}

const initialState: ChallengeState = { challengeToken: null };

/** The pending two-factor challenge. Its token is a credential, so it is never a route parameter. */
export const challengeSlice = createSlice({
  name: "challenge",
  initialState,
  reducers: {
    challengeStarted: (_state, action: PayloadAction<string>) => ({
      challengeToken: action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.sessionStarted, () => initialState),
});

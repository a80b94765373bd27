import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionSlice } from "@/store/session-slice";

interface ChallengeState {
  challengeToken: string | null;
  /** The lower-case address whose password was reset before this sign-in. */
  resetEmail: string | null;
}

const initialState: ChallengeState = { challengeToken: null, resetEmail: null };

/** The pending two-factor challenge. Its token is a credential, so it is never a route parameter. */
export const challengeSlice = createSlice({
  name: "challenge",
  initialState,
  reducers: {
    signInStarted(state, action: PayloadAction<string>) {
      if (action.payload.trim().toLowerCase() !== state.resetEmail) state.resetEmail = null;
    },
    passwordReset(state, action: PayloadAction<string>) {
      state.resetEmail = action.payload.toLowerCase();
    },
    challengeStarted(state, action: PayloadAction<string>) {
      state.challengeToken = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.sessionStarted, () => initialState),
});

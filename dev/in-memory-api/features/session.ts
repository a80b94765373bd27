import { omit } from "es-toolkit";

import type { Me } from "@/lib/api/types";
import type { Tokens } from "@/services/token-store";

import type { Handlers } from "../handler";

export const SAMPLE_TOKENS: Tokens = { accessToken: "access-token", refreshToken: "refresh-token" };

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: "user-1",
    email: "analyst@example.com",
    isEmailConfirmed: true,
    createdAt: "2026-01-05T09:00:00.000Z",
    timezone: "UTC",
    pushEnabled: true,
    hasSeenProductPicker: true,
    totpEnabled: false,
    backupCodesLeft: 0,
    orgId: null,
    orgRole: null,
    tier: "free",
    limits: {
      maxRules: 2,
      maxFollowedProducts: 10,
      maxSavedSearches: 0,
      searchWindowDays: 30,
      featureIds: [],
    },
    trialEndsAt: null,
    entitlement: null,
    contactEmail: "support@example.com",
    ...overrides,
  };
}

export interface SessionState {
  me: Me;
}

export function createSessionState(): SessionState {
  return { me: buildMe() };
}

export const sessionHandlers: Handlers<SessionState> = {
  "POST /auth/signup": () => SAMPLE_TOKENS,
  "POST /auth/signin": () => SAMPLE_TOKENS,
  "POST /auth/refresh": () => SAMPLE_TOKENS,
  "POST /auth/signout": () => {},
  "GET /health": () => ({ status: "ok" }),
  "GET /me": ({ state }) => state.me,
  "PATCH /me": ({ state, body }) => Object.assign(state.me, omit(body, ["expected"])),
};

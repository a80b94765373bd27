import { Platform } from "react-native";

import { unwrapData, type ApiClient } from "@/lib/api/client";

export interface PushPayload {
  title: string;
  body: string;
  /** The user's unread alert count. */
  badge: number;
  data: Record<string, unknown>;
}

export interface PushGateway {
  /** Makes the device with `token` a recipient of the signed-in user's pushes. */
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** The part of the gateway that runs on a phone. `send` needs the push keys, so the server does it. */
export type PushRegistry = Pick<PushGateway, "register">;

export function createServerPushRegistry(api: ApiClient): PushRegistry {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  return {
    async register(token) {
      await unwrapData(api.POST("/devices", { body: { token, platform } }));
    },
  };
}

import { scheduleNotificationAsync } from "expo-notifications";

import { ALERTS_CHANNEL_ID } from "@/services/device/device-notifications";
import type { PushPayload } from "@/services/push-gateway";

export function presentLocalNotification(payload: PushPayload): Promise<string> {
  return scheduleNotificationAsync({ content: payload, trigger: { channelId: ALERTS_CHANNEL_ID } });
}

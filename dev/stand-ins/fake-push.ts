import { createServerPushRegistry, type PushPayload } from "@/services/push-gateway";
import type { Services } from "@/services/services";

import type { CallDevServer } from "./dev-server";
import { createFakePushGateway, type FakePushGateway, type PresentPush } from "./fake-push-gateway";

interface RecordedPush {
  userId: string;
  token: string;
  payload: PushPayload;
  sentAt: string;
}

const POLL_INTERVAL_MS = 2000;

/** New at each launch, so that the pushes of an earlier launch are not shown again. */
const DEVICE_TOKEN = `dev-${Math.random().toString(36).slice(2)}`;

/** Replaces APNs and FCM: polls the dev server for the pushes that it recorded for this device. */
export function createFakePush(
  { notifications }: Services,
  callDevServer: CallDevServer,
  presentPush: PresentPush,
): Pick<Services, "notifications" | "createPushRegistry"> {
  let lastSentAt = "";
  let gateway: FakePushGateway | undefined;

  async function forwardNewPushes(): Promise<void> {
    const { items } = await callDevServer<{ items: RecordedPush[] }>("/dev/pushes");
    const pushes = items.filter(
      ({ token, sentAt }) => token === DEVICE_TOKEN && sentAt > lastSentAt,
    );
    lastSentAt = pushes.at(-1)?.sentAt ?? lastSentAt;
    for (const { userId, payload } of pushes) await gateway?.send(userId, payload);
  }

  return {
    notifications: { ...notifications, getDeviceToken: async () => DEVICE_TOKEN },
    createPushRegistry(api) {
      if (!gateway) {
        gateway = createFakePushGateway(createServerPushRegistry(api), presentPush);
        // A poll fails while signed out or offline; the next one forwards the missed pushes.
        setInterval(() => forwardNewPushes().catch(() => {}), POLL_INTERVAL_MS);
      }
      return gateway;
    },
  };
}

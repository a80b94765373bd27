import type { PushGateway, PushPayload, PushRegistry } from "@/services/push-gateway";

/** Shows `payload` on this device, as the operating system does with a push. */
export type PresentPush = (payload: PushPayload) => unknown;

export interface FakePushGateway extends PushGateway {
  /** The accepted sends, oldest first. */
  sends: { userId: string; payload: PushPayload }[];
  /** Makes `register` and `send` reject. */
  isFailing: boolean;
}

/** Registers with `registry`, and delivers to this device without APNs or FCM. */
export function createFakePushGateway(
  registry: PushRegistry,
  presentPush: PresentPush,
): FakePushGateway {
  function throwIfFailing(): void {
    if (gateway.isFailing) throw new Error("The fake push gateway has isFailing set.");
  }

  const gateway: FakePushGateway = {
    sends: [],
    isFailing: false,
    async register(token) {
      throwIfFailing();
      await registry.register(token);
    },
    async send(userId, payload) {
      throwIfFailing();
      gateway.sends.push({ userId, payload });
      await presentPush(payload);
    },
  };
  return gateway;
}

import type { PushGateway, PushMessage, PushResult } from "../src/gateways/push-gateway.ts";
import type { Clock } from "../src/lib/clock.ts";

export interface FakePushGateway extends PushGateway {
  /** The accepted messages, oldest first. */
  sends: (PushMessage & { sentAt: Date })[];
  /** Every message received, including the rejected ones. */
  attemptCount: number;
  /** Makes every send fail. */
  isFailing: boolean;
  /** The result of an accepted message. */
  acceptedStatus: "sent" | "queued" | "timedOut";
  failingTokens: Set<string>;
  unregisteredTokens: Set<string>;
  reset(): void;
}

function createInitialState() {
  return {
    sends: [],
    attemptCount: 0,
    isFailing: false,
    acceptedStatus: "sent" as const,
    failingTokens: new Set<string>(),
    unregisteredTokens: new Set<string>(),
  };
}

export function createFakePushGateway(clock: Clock): FakePushGateway {
  function sendMessage(message: PushMessage): PushResult {
    gateway.attemptCount += 1;
    if (gateway.isFailing || gateway.failingTokens.has(message.token)) {
      return { message, status: "failed", error: "Simulated failure" };
    }
    if (gateway.unregisteredTokens.has(message.token)) return { message, status: "unregistered" };
    gateway.sends.push({ ...message, sentAt: clock.now() });
    return { message, status: gateway.acceptedStatus };
  }

  const gateway: FakePushGateway = {
    ...createInitialState(),
    send: async (messages) => messages.map(sendMessage),
    reset: () => Object.assign(gateway, createInitialState()),
  };
  return gateway;
}

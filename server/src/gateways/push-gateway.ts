export interface PushPayload {
  title: string;
  body: string;
  /** A push with the same id replaces this one on the device. At most 64 bytes. */
  collapseId: string;
  /** The user's unread alert count. */
  badge: number;
  /**
   * The notification's navigation target: the item, the assigned CVE or the to-do list, or else the
   * inbox.
   */
  data:
    | { type: "item"; itemId: string }
    | { type: "assignment"; taskId?: string }
    | { type: "summary" | "test" };
}

export interface PushMessage {
  userId: string;
  token: string;
  platform: "ios" | "android";
  payload: PushPayload;
}

/**
 * `sent` means that APNs or FCM accepted the message, and `queued` that only the relay accepted it.
 * After `timedOut` the relay may still send it. `error` never contains the token, so it can be
 * logged.
 */
export type PushResult = { message: PushMessage } & (
  | { status: "sent" | "queued" | "timedOut" | "unregistered" }
  | { status: "failed"; error: string }
);

export interface PushGateway {
  /** Returns one result for each of `messages`, and never throws. */
  send(messages: PushMessage[]): Promise<PushResult[]>;
}

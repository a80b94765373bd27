export interface PushPayload {
  title: string;
  body: string;
  /** The user's unread alert count. */
  badge: number;
  /** What a tap opens: the item, or else the inbox. */
  data: { type: "item"; itemId: string } | { type: "summary" | "test" };
}

export interface PushMessage {
  userId: string;
  token: string;
  platform: "ios" | "android";
  payload: PushPayload;
}

/** `error` never contains the token, so it can be logged. */
export type PushResult = { message: PushMessage } & (
  | { status: "sent" | "unregistered" }
  | { status: "failed"; error: string }
);

export interface PushGateway {
  /** Returns one result for each of `messages`, and never throws. */
  send(messages: PushMessage[]): Promise<PushResult[]>;
}

import type { ChatMocks } from "./chat-mocks.ts";
import type { FakePushGateway } from "./fake-push-gateway.ts";
import type { FakeStore } from "./fake-store.ts";
import type { ReplayPlayer } from "./replay/replay-player.ts";
import type { SampleHost } from "./samples/sample-host.ts";
import type { SmtpSink } from "./smtp-sink.ts";

/** The stand-in for each external system in development. */
export interface StandIns {
  chatMocks: ChatMocks;
  pushGateway: FakePushGateway;
  /** Null unless the server replays captures. */
  replayPlayer: ReplayPlayer | null;
  /** Null unless the server runs on the samples. */
  sampleHost: SampleHost | null;
  smtpSink: SmtpSink;
  store: FakeStore;
}

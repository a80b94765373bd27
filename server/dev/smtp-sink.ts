import { once } from "node:events";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { getListeningPort } from "../src/http/listening-port.ts";

export interface SmtpSink {
  url: string;
  messages: ParsedMail[];
  /** While set, the sink rejects each message with this SMTP reply code. */
  failureCode: number | null;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps messages in memory. */
export async function startSmtpSink(port = 0): Promise<SmtpSink> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const message = await simpleParser(stream);
      if (sink.failureCode !== null) {
        return callback(Object.assign(new Error("Refused"), { responseCode: sink.failureCode }));
      }
      sink.messages.push(message);
      callback();
    },
  });
  const listener = server.listen(port, "127.0.0.1");
  await once(listener, "listening");

  const sink: SmtpSink = {
    url: `smtp://127.0.0.1:${getListeningPort(listener)}`,
    messages: [],
    failureCode: null,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}

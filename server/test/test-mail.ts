import type { TestServer } from "./test-server.ts";

/** Runs the queued jobs, and returns the code in the newest mail to `email`. */
export async function receiveMailedCode(server: TestServer, email: string) {
  await server.runJobs();
  const message = server.smtpSink.messages.findLast(({ to }) => [to].flat()[0]?.text === email);
  return /\b[A-Z\d]{5}-[A-Z\d]{5}\b/.exec(message!.text!)![0];
}

import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { afterAll, beforeAll, beforeEach } from "vitest";

import { getListeningPort } from "../src/http/listening-port.ts";

interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: string | Buffer | object;
}

/** A handler that returns nothing writes to `response` itself, or leaves the request hanging. */
type Handler = (
  request: RecordedRequest,
  response: ServerResponse,
) => Reply | void | Promise<Reply | void>;

function sendReply(response: ServerResponse, { status = 200, headers, body = "" }: Reply) {
  const isJson = typeof body !== "string" && !Buffer.isBuffer(body);
  response.writeHead(status, { ...(isJson && { "content-type": "application/json" }), ...headers });
  response.end(isJson ? JSON.stringify(body) : body);
}

/** Gives a test file an HTTP server on 127.0.0.1, reset before each test. Other paths get 404. */
export function setUpLoopbackHost() {
  const handlers = new Map<string, Reply | Handler>();
  const requests: RecordedRequest[] = [];

  const server = createServer(async (incoming, response) => {
    const url = new URL(getUrl(incoming.url!));
    const { method = "GET", headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);
    const handler = handlers.get(url.pathname) ?? { status: 404 };
    const reply = typeof handler === "function" ? await handler(request, response) : handler;
    if (reply) sendReply(response, reply);
  });

  function getUrl(path: string) {
    return `http://127.0.0.1:${getListeningPort(server)}${path}`;
  }

  /** Sets the reply to `path` and returns its URL. */
  function serve(path: string, handler: Reply | Handler) {
    handlers.set(path, handler);
    return getUrl(path);
  }

  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
  });

  beforeEach(() => {
    handlers.clear();
    requests.length = 0;
  });

  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });

  return { requests, getUrl, serve };
}

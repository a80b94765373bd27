import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { onTestFinished } from "vitest";

import { getListeningPort } from "../../src/http/listening-port.ts";

/** Forwards a loopback port to the host of `targetUrl` until the test ends. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;
  let isPaused = false;

  const server = createServer((socket) => {
    if (!isConnected) return void socket.resetAndDestroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    sockets.add(socket.setNoDelay()).add(upstream.setNoDelay());
    pipeline(socket, upstream, socket, () => {});
    if (isPaused) upstream.cork();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  /** Drops every connection, and resets new ones until `reconnect`. */
  function disconnect() {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  function reconnect() {
    isConnected = true;
  }

  /** Keeps every connection open and forwards nothing until `resume`, like a frozen host. */
  function pause() {
    isPaused = true;
    for (const socket of sockets) socket.cork();
  }

  function resume() {
    isPaused = false;
    for (const socket of sockets) socket.uncork();
  }

  onTestFinished(() => {
    disconnect();
    server.close();
  });

  const url = new URL(target);
  url.host = `127.0.0.1:${getListeningPort(server)}`;
  return { url: url.href, disconnect, reconnect, pause, resume };
}

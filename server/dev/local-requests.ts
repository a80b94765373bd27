import { BlockList, isIPv6 } from "node:net";

import type { Request } from "express";

import { ApiError } from "../src/http/api-error.ts";

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet("127.0.0.0", 8);
LOOPBACK_ADDRESSES.addAddress("::1", "ipv6");

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

export function isLoopbackAddress(address: string = ""): boolean {
  return LOOPBACK_ADDRESSES.check(address, isIPv6(address) ? "ipv6" : "ipv4");
}

/**
 * Rejects requests from other machines. A tunnel, or a cross-site request from the developer's
 * browser, also connects from loopback, so the headers that identify those are checked too.
 */
export function assertLocalRequest({ socket, headers }: Request): void {
  const isLocal =
    isLoopbackAddress(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? "") &&
    headers["x-forwarded-for"] === undefined &&
    headers["sec-fetch-site"] !== "cross-site";
  if (isLocal) return;
  throw new ApiError(
    403,
    "local_only",
    "Open the dev controls at localhost on the server's computer.",
  );
}

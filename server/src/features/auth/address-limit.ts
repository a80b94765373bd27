import type { Request } from "express";
import ipaddr from "ipaddr.js";

import type { Context } from "../../context.ts";
import { consumeRateLimit } from "./rate-limit.ts";

/** High enough for an office behind one IP address. */
const REQUESTS_PER_ADDRESS = { name: "address", maxAttempts: 300, windowSeconds: 5 * 60 };

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Returns an IPv4 address, or the /64 of an IPv6 address, since one client holds all of a /64. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === "ipv4") return address.toString();
  return Buffer.from(address.toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT)).toString("hex");
}

/** Limits the unauthenticated requests of one client network that hash a password or send mail. */
export function limitRequestsByAddress(context: Context, request: Request): Promise<void> {
  return consumeRateLimit(context, REQUESTS_PER_ADDRESS, getClientNetwork(request.ip ?? "unknown"));
}

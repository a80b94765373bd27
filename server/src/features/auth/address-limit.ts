import type { Request } from "express";
import ipaddr from "ipaddr.js";

import type { Context } from "../../context.ts";
import { consumeRateLimit } from "./rate-limit.ts";

/** High enough for an office behind one IP address. */
const REQUESTS_PER_ADDRESS = { name: "address", maxAttempts: 300, windowSeconds: 5 * 60 };

/** The total for all clients of an untrusted proxy, which may be one client that forges the header. */
const REQUESTS_PER_PROXY = { name: "proxy", maxAttempts: 6000, windowSeconds: 5 * 60 };

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Returns an IPv4 address, or the /64 of an IPv6 address, since one client holds all of a /64. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === "ipv4") return address.toString();
  return Buffer.from(address.toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT)).toString("hex");
}

/**
 * The address that the nearest proxy appended, unless `TRUST_PROXY` defines the trusted proxies.
 */
function getForwardedAddress({ config }: Context, request: Request): string | undefined {
  if (config.TRUST_PROXY !== undefined) return undefined;
  return request.get("x-forwarded-for")?.split(",").at(-1)?.trim();
}

/** Limits the unauthenticated requests of one client network that hash a password or send mail. */
export async function limitRequestsByAddress(context: Context, request: Request): Promise<void> {
  const network = getClientNetwork(request.ip ?? "unknown");
  const forwardedAddress = getForwardedAddress(context, request);
  if (forwardedAddress === undefined) {
    await consumeRateLimit(context, REQUESTS_PER_ADDRESS, network);
    return;
  }
  // The client's limit is consumed first, so that one client cannot exhaust the proxy's total.
  const client = `${network} ${getClientNetwork(forwardedAddress)}`;
  await consumeRateLimit(context, REQUESTS_PER_ADDRESS, client);
  await consumeRateLimit(context, REQUESTS_PER_PROXY, network);
}

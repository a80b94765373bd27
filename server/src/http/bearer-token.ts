import type { Request } from "express";

/** Returns the empty string when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.get("authorization") ?? "")?.[1] ?? "";
}

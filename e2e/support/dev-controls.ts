import type { Schemas } from "@/lib/api/types";
import type { StoreEntitlement } from "@/services/billing-service";

import { API_URL } from "./environment";

/** What the dev server's stand-ins have received, oldest first. */
interface DevState {
  pushes: { userId: string; title: string; body: string }[];
  mails: { to: string; subject: string; text: string; html: string }[];
  posts: { channel: "slack" | "teams"; webhookName: string; text: string }[];
  /** Replace "alerts" in a URL to get a webhook with another `webhookName`. */
  webhookUrls: { slack: string; teams: string };
}

async function postControl(path: string, body: object): Promise<void> {
  const response = await fetch(`${API_URL}/dev/${path}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev/${path} failed: ${await response.text()}`);
}

export async function getDevState(): Promise<DevState> {
  return (await fetch(`${API_URL}/dev/state`)).json();
}

/** Adds an entry to a sample feed and polls it. Matching follows as a job. */
export function publishItem(item: {
  title: string;
  summary?: string;
  severity: Schemas["Severity"];
}): Promise<void> {
  return postControl("items", item);
}

/** Adds a record to the sample CVE List and polls it. Versions below `fixedVersion` are affected. */
export function publishCve(cve: {
  vendor: string;
  product: string;
  title: string;
  fixedVersion: string;
  score: number;
}): Promise<void> {
  return postControl("cves", cve);
}

/** Adds a listing to the sample KEV catalogue and polls it. */
export function publishKevListing(listing: {
  cveId: string;
  vendor: string;
  product: string;
  daysUntilDue: number;
}): Promise<void> {
  return postControl("kev-listings", listing);
}

export function setSubscription(
  email: string,
  product: StoreEntitlement["product"],
  state: StoreEntitlement["state"],
): Promise<void> {
  return postControl("subscriptions", { email, product, state });
}

/** Assigns the store account of `otherEmail` to the device of `email`. */
export function shareStoreAccount(email: string, otherEmail: string): Promise<void> {
  return postControl("store-account", { email, otherEmail });
}

export function setPushFailing(isFailing: boolean): Promise<void> {
  return postControl("push-status", { status: isFailing ? "failing" : "working" });
}

/** Runs the digest schedule as it would run at `time`. */
export function runDigests(time: Date | string): Promise<void> {
  return postControl("digests", { time });
}

import type { Me } from "@/lib/api/types";

function buildMailUrl(address: string, subject: string): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}

export function hasPrioritySupport(me: Me): boolean {
  return me.limits.featureIds.includes("priority_support");
}

/** The subject marks a priority request, so that the operator's mailbox can sort by it. */
export function buildSupportUrl(me: Me): string {
  const subject = hasPrioritySupport(me) ? "[Priority] Sevline support" : "Sevline support";
  return buildMailUrl(me.contactEmail, subject);
}

export function buildSalesUrl(me: Me): string {
  return buildMailUrl(me.contactEmail, "Sevline Enterprise");
}

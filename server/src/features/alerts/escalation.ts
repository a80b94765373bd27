import { compareSeverities } from "../../lib/severity.ts";
import { MIN_LARGE_INCREASE, subtractScores } from "../epss/score-difference.ts";
import type { ItemChange, MatchFields } from "../items/item-change.ts";
import type { ItemRow } from "../items/tables.ts";
import type { Escalation, ItemSnapshot } from "./tables.ts";

export type ItemFacts = Omit<ItemSnapshot, "id">;

type CurrentFacts = ItemFacts & Pick<ItemRow, "kind">;

const idSets = new WeakMap<string[], Set<string>>();

/** An item can have 5,000 CVE ids, and thousands of recipients share its array of them. */
export function includesId(ids: string[], id: string): boolean {
  if (!idSets.has(ids)) idSets.set(ids, new Set(ids));
  return idSets.get(ids)?.has(id) === true;
}

function hasNewId(
  ids: string[],
  earlier: ItemFacts[],
  field: "cveIds" | "exploitedCveIds" | "productIds",
): boolean {
  return ids.some((id) => earlier.every((facts) => !includesId(facts[field], id)));
}

/**
 * A story can hold several flaws. The severity or EPSS of one must not suppress an escalation of
 * another.
 */
function filterSameFlaw(earlier: ItemFacts[], { cveIds }: ItemFacts): ItemFacts[] {
  if (cveIds.length === 0) return earlier;
  return earlier.filter((facts) => facts.cveIds.some((cveId) => includesId(cveIds, cveId)));
}

function hasHigherSeverity(earlier: ItemFacts[], { severity }: ItemFacts): boolean {
  const isSevere = severity === "critical" || severity === "high";
  return isSevere && earlier.every((facts) => compareSeverities(severity, facts.severity) < 0);
}

function hasEpssIncrease(earlier: ItemFacts[], { itemId, kind, epss }: CurrentFacts): boolean {
  if (kind === "epss_increase" && earlier.every((facts) => facts.itemId !== itemId)) {
    return epss === null || earlier.every((facts) => facts.epss !== epss);
  }
  return (
    epss !== null &&
    earlier.length > 0 &&
    earlier.every((facts) => subtractScores(epss, facts.epss ?? 0) >= MIN_LARGE_INCREASE)
  );
}

/**
 * Returns the highest-priority escalation of `current` over all of `earlier`, or null. It decides
 * whether an alert is renewed, and whether a story is pushed or posted again.
 */
export function findEscalation(
  earlier: ItemFacts[],
  current: CurrentFacts,
  followedProductIds: string[],
): Escalation | null {
  const sameFlaw = filterSameFlaw(earlier, current);
  const followedIds = current.productIds.filter((id) => followedProductIds.includes(id));
  if (hasNewId(current.exploitedCveIds, earlier, "exploitedCveIds")) return "exploited";
  if (hasHigherSeverity(sameFlaw, current)) return "severity";
  if (hasEpssIncrease(sameFlaw, current)) return "epss_increase";
  if (hasNewId(followedIds, earlier, "productIds")) return "followed_product";
  return hasNewId(current.cveIds, earlier, "cveIds") ? "new_cve" : null;
}

function toItemFacts(itemId: string, fields: MatchFields): ItemFacts {
  const { severity, epss, cveIds, products, kev, exploitation } = fields;
  // A change does not identify which CVE is exploited, so `itemId` represents all of them.
  const exploitedCveIds = kev || exploitation === "active" ? [itemId] : [];
  const productIds = products.map(({ id }) => id);
  return { itemId, severity, epss, cveIds, exploitedCveIds, productIds };
}

/** Returns how `change` escalates its item for a recipient who follows `followedProductIds`. */
export function findChangeEscalation(
  { itemId, kind, previous, current }: ItemChange,
  followedProductIds: string[],
): Escalation | null {
  if (previous === null) return null;
  // A first EPSS score is not an increase.
  const earlier = toItemFacts(itemId, { ...previous, epss: previous.epss ?? current.epss });
  return findEscalation([earlier], { ...toItemFacts(itemId, current), kind }, followedProductIds);
}

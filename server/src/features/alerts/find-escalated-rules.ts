import { differenceBy, memoize } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import type { ItemChange } from "../items/item-change.ts";
import type { ProductRef } from "../products/schemas.ts";
import type { ActiveRule } from "../rules/active-rules.ts";
import type { RuleMatcher } from "../rules/rule-matcher.ts";
import { findChangeEscalation } from "./escalation.ts";
import type { FiredRule } from "./find-fired-rules.ts";
import { loadFollowedProductIds } from "./followed-products.ts";
import { describeEscalation } from "./match-reason.ts";

function listGainedProducts({ previous, current }: ItemChange): ProductRef[] {
  return previous === null ? [] : differenceBy(current.products, previous.products, ({ id }) => id);
}

function listGainedProductIds(change: ItemChange): string[] {
  return listGainedProducts(change).map(({ id }) => id);
}

/** The rules that matched the item before `change`, if `change` is an escalation for anyone. */
export function listEscalationCandidates(
  matchRules: RuleMatcher<ActiveRule>,
  change: ItemChange,
): ActiveRule[] {
  const canEscalate = findChangeEscalation(change, listGainedProductIds(change)) !== null;
  return change.previous && canEscalate ? [...matchRules(change.previous).keys()] : [];
}

function getRecipientId({ orgTeamId, ownerId }: ActiveRule): string {
  return `${orgTeamId ?? ownerId}`;
}

/** `product` is a product that the item gained and the recipient follows. */
function describeRenewal(
  change: ItemChange,
  product: ProductRef | undefined,
): Omit<FiredRule, "rule"> | null {
  const escalation = findChangeEscalation(change, product ? [product.id] : []);
  if (escalation === null) return null;
  return {
    itemId: change.itemId,
    changedAt: change.changedAt,
    matchReason: describeEscalation(escalation, change, product),
    isProductMatch: escalation === "followed_product",
    escalation,
    isFirstMatch: false,
  };
}

/** The rules whose existing alerts `changes` renew. */
export async function findEscalatedRules(
  executor: Executor,
  matchRules: RuleMatcher<ActiveRule>,
  changes: ItemChange[],
): Promise<FiredRule[]> {
  const candidates = await mapInSlices(changes, (change) => ({
    change,
    gainedProducts: listGainedProducts(change),
    rules: listEscalationCandidates(matchRules, change),
  }));
  const followedIdsByRecipientId = await loadFollowedProductIds(
    executor,
    candidates.flatMap(({ gainedProducts, rules }) =>
      gainedProducts.length > 0 ? rules.map(getRecipientId) : [],
    ),
    changes.flatMap(listGainedProductIds),
  );

  const rulesOfEachChange = await mapInSlices(candidates, ({ change, gainedProducts, rules }) => {
    const describe = memoize((product: ProductRef | undefined) => describeRenewal(change, product));
    return rules.flatMap((rule) => {
      const followedIds = followedIdsByRecipientId.get(getRecipientId(rule)) ?? [];
      const renewal = describe(gainedProducts.find(({ id }) => followedIds.includes(id)));
      return renewal === null ? [] : [{ rule, ...renewal }];
    });
  });
  return rulesOfEachChange.flat();
}

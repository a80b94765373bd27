import { unionBy } from "es-toolkit";

import type { FollowList, Product, ProductCategory, Schemas } from "@/lib/api/types";

/** A product that is chosen in the picker and not yet saved. */
export interface ProductChoice extends Product {
  version: string | null;
  /** The search text that matched it. Null for a product chosen from a category. */
  typedText: string | null;
}

/** Appends `additions`. A product chosen twice keeps its position and takes the last version given. */
export function addChoices(choices: ProductChoice[], additions: ProductChoice[]): ProductChoice[] {
  const choicesById = new Map<string, ProductChoice>();
  for (const choice of [...choices, ...additions]) {
    if (choice.version || !choicesById.get(choice.id)?.version) choicesById.set(choice.id, choice);
  }
  return [...choicesById.values()];
}

/**
 * Returns the `choices` that `list` already contains, and the first of the others that fit its
 * limit.
 */
export function fitChoices(choices: ProductChoice[], list: FollowList): ProductChoice[] {
  const followedIds = new Set(list.items.map(({ id }) => id));
  const freeCount = Math.max(list.limit - list.items.length, 0);
  const excessChoices = new Set(choices.filter(({ id }) => !followedIds.has(id)).slice(freeCount));
  return choices.filter((choice) => !excessChoices.has(choice));
}

/** Returns a category's suggested products, then those chosen from the rest of it. */
export function listCategoryChips(category: ProductCategory, choices: ProductChoice[]): Product[] {
  const categoryChoices = choices.filter(
    ({ categoryName, typedText }) => categoryName === category.name && typedText === null,
  );
  return unionBy<Product, string>(category.suggestedProducts, categoryChoices, ({ id }) => id);
}

/** Returns a pasted entry without its version: "Acme Portal" for "Acme Portal v2.1". */
export function getEntryName({ text, version }: Schemas["UnrecognisedEntry"]): string {
  const versionIndex = version ? text.lastIndexOf(version) : -1;
  return versionIndex > 0
    ? text.slice(0, versionIndex).replace(/[\s(:=@-]+(v|version )?$/i, "")
    : text;
}

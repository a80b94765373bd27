import { uniqBy } from "es-toolkit";
import { useState } from "react";

import type { FollowList, Product, Schemas } from "@/lib/api/types";
import { addChoices, type ProductChoice } from "@/lib/products/product-choices";

type UnrecognisedEntry = Schemas["UnrecognisedEntry"];

export interface ProductChoices {
  choices: ProductChoice[];
  /** The entries of pasted lists that still need the user's decision. */
  unrecognisedEntries: UnrecognisedEntry[];
  isChosen: (productId: string) => boolean;
  isFollowed: (productId: string) => boolean;
  toggleProduct: (product: Product, typedText?: string) => void;
  addResolvedList: (list: Schemas["ResolvedProductList"]) => void;
  /** Removes `entry`, and chooses `product` with its version if one is given. */
  settleEntry: (entry: UnrecognisedEntry, product?: Product) => void;
}

/** The picker's unsaved state. */
export function useProductChoices(followList: FollowList): ProductChoices {
  const [choices, setChoices] = useState<ProductChoice[]>([]);
  const [unrecognisedEntries, setUnrecognisedEntries] = useState<UnrecognisedEntry[]>([]);

  function chooseProducts(additions: ProductChoice[]): void {
    setChoices((current) => addChoices(current, additions));
  }

  function isChosen(productId: string): boolean {
    return choices.some(({ id }) => id === productId);
  }

  return {
    choices,
    unrecognisedEntries,
    isChosen,
    isFollowed: (productId) => followList.items.some(({ id }) => id === productId),
    toggleProduct(product, typedText) {
      if (isChosen(product.id))
        setChoices((current) => current.filter(({ id }) => id !== product.id));
      else chooseProducts([{ ...product, version: null, typedText: typedText ?? null }]);
    },
    addResolvedList({ recognised, unrecognised }) {
      chooseProducts(
        recognised.map(({ product, version, text }) => ({ ...product, version, typedText: text })),
      );
      setUnrecognisedEntries((current) =>
        uniqBy([...current, ...unrecognised], ({ text }) => text),
      );
    },
    settleEntry(entry, product) {
      if (product) chooseProducts([{ ...product, version: entry.version, typedText: entry.text }]);
      setUnrecognisedEntries((current) => current.filter((other) => other !== entry));
    },
  };
}

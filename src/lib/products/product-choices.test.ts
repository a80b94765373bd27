import { addChoices, fitChoices, getEntryName } from "@/lib/products/product-choices";

import { buildFollowedProduct, buildProduct } from "../../../dev/in-memory-api/features/products";

function buildChoice(id: string, version: string | null = null) {
  return { ...buildProduct({ id }), version, typedText: null };
}

test("a product chosen again keeps its position and takes the new version", () => {
  const choices = addChoices([buildChoice("a", "1"), buildChoice("b")], [buildChoice("a", "2")]);

  expect(choices).toEqual([buildChoice("a", "2"), buildChoice("b")]);
});

test("a product chosen again without a version keeps its version", () => {
  expect(addChoices([buildChoice("a", "1")], [buildChoice("a")])).toEqual([buildChoice("a", "1")]);
});

test.each([
  [2, ["a", "followed"]],
  [1, ["followed"]],
  [0, ["followed"]],
])("with one follow and the limit %i, %j fit", (limit, expectedIds) => {
  const items = [buildFollowedProduct({ id: "followed" })];
  const choices = ["a", "b", "followed"].map((id) => buildChoice(id));

  const fittingChoices = fitChoices(choices, { items, limit, isShared: false, copyableCount: 0 });

  expect(fittingChoices.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ["Acme Portal", null, "Acme Portal"],
  ["Acme Portal v2.1", "2.1", "Acme Portal"],
  ["Acme Dev (2.1)", "2.1", "Acme Dev"],
  ["acme==2.1", "2.1", "acme"],
  ["2.1", "2.1", "2.1"],
])("the name of the entry %j with the version %j is %j", (text, version, expectedName) => {
  expect(getEntryName({ text, version, suggestions: [] })).toBe(expectedName);
});

/** Cycles through `elements`, so that generated samples vary but are the same on every run. */
export function pickElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new Error("Expected a non-empty array");
  return element;
}

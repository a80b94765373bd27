import { getMonogramHue, getMonogramLetters } from "@/lib/monogram";

import sources from "../../server/data/sources.json";

test.each([
  ["CISA", "CI"],
  ["Cisco", "CS"],
  ["CCCS Canada", "CA"],
  ["The Register", "Re"],
  ["Palo Alto Networks", "PA"],
  ["NetScaler", "NS"],
  ["PAN-OS", "PO"],
  [".NET", "NE"],
  ["nginx", "Ng"],
  ["R", "R"],
  ["𠮷野家", "𠮷野"],
  ["***", "?"],
])("the letters of %s are %s", (name, expectedLetters) => {
  expect(getMonogramLetters(name)).toBe(expectedLetters);
});

test("no two sources of the catalogue share their letters, ignoring case", () => {
  const names = [...new Set(sources.map(({ name, shortName }) => shortName ?? name))];
  const letters = names.map((name) => getMonogramLetters(name).toUpperCase());

  expect(names.filter((_, index) => letters.indexOf(letters[index]!) !== index)).toEqual([]);
});

test("CISA, Cisco and CCCS have different hues", () => {
  expect(new Set(["CISA", "Cisco", "CCCS Canada"].map(getMonogramHue)).size).toBe(3);
});

import { getMonogramHue, getMonogramLetters } from "@/lib/monogram";

test.each([
  ["CISA", "CI"],
  ["Cisco", "Ci"],
  ["CCCS Canada", "CC"],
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

test("CISA, Cisco and CCCS have different hues", () => {
  expect(new Set(["CISA", "Cisco", "CCCS Canada"].map(getMonogramHue)).size).toBe(3);
});

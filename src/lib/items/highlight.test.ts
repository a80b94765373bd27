import { splitByMatches } from "@/lib/items/highlight";

function listMatches(text: string, terms: string[]) {
  return splitByMatches(text, terms)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test("a term matches the start of a word only", () => {
  expect(listMatches("Apache/Log4j2 catalog", ["log"])).toEqual(["Log4j2"]);
});

test("case and accents are ignored on both sides", () => {
  expect(listMatches("SÉCURITÉ du cafe", ["securite", "Café"])).toEqual(["SÉCURITÉ", "cafe"]);
});

test("C++ does not match C#", () => {
  expect(listMatches("C# and C++ runtimes", ["c++"])).toEqual(["C++"]);
});

test("the segments join to the original text", () => {
  const text = "“PAN-OS” (11.2): root access";
  const segments = splitByMatches(text, ['"pan-os" (root']);
  expect(segments.map((segment) => segment.text).join("")).toBe(text);
});

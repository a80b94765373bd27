import { expect, test } from "vitest";

import { formatCsv } from "./csv.ts";

function formatCell(value: string) {
  return formatCsv(["value"], [{ value }]).slice("\uFEFFvalue\r\n".length, -"\r\n".length);
}

test("a file without rows has a byte order mark and the header", () => {
  expect(formatCsv(["title", "url"], [])).toBe("\uFEFFtitle,url\r\n");
});

test("dates, numbers, booleans and nulls are written in plain form", () => {
  const row = { at: new Date("2027-01-10T12:00:00Z"), cvss: 9.8, kev: false, epss: null };

  expect(formatCsv(["at", "cvss", "kev", "epss"], [row])).toContain(
    "\r\n2027-01-10T12:00:00.000Z,9.8,false,\r\n",
  );
});

test.each(["=", "+", "-", "@", "＝", "＋", "－", "＠", "\t", "\r", "\n"])(
  "a cell that starts with %j stays text",
  (prefix) => {
    expect(formatCell(`${prefix}SUM(A1)`).replaceAll('"', "")).toBe(`'${prefix}SUM(A1)`);
  },
);

test.each([
  ["a,b", '"a,b"'],
  ["a;=b", '"a;=b"'],
  ["a\nb", '"a\nb"'],
  ['a "b"', '"a ""b"""'],
])("%j stays in one cell", (value, expected) => {
  expect(formatCell(value)).toBe(expected);
});

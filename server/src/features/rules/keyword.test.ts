import { describe, expect, it } from "vitest";

import { normalizeKeywords } from "./keyword.ts";

describe("normalizeKeywords", () => {
  it.each([
    ["splits on commas and new lines", ["nginx, apache\r\ntomcat"], ["nginx", "apache", "tomcat"]],
    ["trims and collapses white space", ["  palo \t alto "], ["palo alto"]],
    ["drops blanks", ["", " , ", '""', "_"], []],
    ["keeps the first of equivalent spellings", ["PAN-OS", "pan‑os"], ["PAN-OS"]],
    ["reads curly quotes as quotes", ["“ssh”", "” rce “"], ['"ssh"', '"rce"']],
    ["keeps a quoted keyword and its plain form", ['"ssh"', "ssh"], ['"ssh"', "ssh"]],
    ["drops an unpaired quote", ['"ssh', 'vpn"'], ["ssh", "vpn"]],
    ["keeps quotes inside a keyword", ['operation "dawn"'], ['operation "dawn"']],
  ])("%s", (_, inputs, expected) => {
    expect(normalizeKeywords(inputs)).toEqual(expected);
  });
});

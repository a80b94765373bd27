import { describe, expect, it } from "vitest";

import type { MatchFields } from "../items/item-change.ts";
import { createRuleMatcher, EMPTY_CONDITIONS, type RuleConditions } from "./rule-matcher.ts";

const EMPTY_ITEM: MatchFields = {
  title: "",
  summary: "",
  productNames: [],
  products: [],
  cveIds: [],
  sourceIds: ["news"],
  severity: "high",
  cvssScore: null,
  epss: null,
  exploitation: "none",
  kev: false,
  frameworks: [],
};

function isMatch(rule: Partial<RuleConditions>, item: Partial<MatchFields>) {
  return createRuleMatcher([{ ...EMPTY_CONDITIONS, ...rule }])({ ...EMPTY_ITEM, ...item }).size > 0;
}

describe("keywords", () => {
  it.each([
    ["openssl", "Flaw in OpenSSL 3"],
    ["rce", "Open source risks"],
    ["securite", "Avis de Sécurité"],
    ["sécurité", "SECURITE"],
    ["palo alto", "Palo \u00a0\n Alto"],
    ["PAN-OS", "PAN‑OS and PAN–OS"],
    ["let’s encrypt", "Let's Encrypt"],
    ["C++", "A C++ compiler"],
    [".NET", "ASP.NET Core"],
    ['"ssh"', "Weak SSH keys"],
    ['"ssh"', "OpenSSH: race condition"],
    ['"rce"', "Open source flaw (RCE)"],
    ['"ISE"', "Cisco ISE flaw"],
    ['".NET"', "ASP.NET Core"],
    ['"C++"', "A C++17 compiler"],
    ['"ssh"', "OpenSSHの脆弱性"],
    ['"勒索"', "新型勒索软件"],
    ["orsted", "Outage at Ørsted"],
  ])("%s matches “%s”", (keyword, title) => {
    expect(isMatch({ keywords: [keyword] }, { title })).toBe(true);
  });

  it.each([
    ["C++", "A C# compiler"],
    [".NET", "Internet outage"],
    ['"rce"', "Open source risks"],
    ['"rce"', "OPEN SOURCE"],
    ['"ssh"', "SSHFS update"],
    ['"tor"', "Instructor portal"],
    ['"ISE"', "Enterprise and ENTERPRISE"],
    ['".NET"', "Phishing from example.net"],
    ['"ios"', "FortiOS update"],
  ])("%s does not match “%s”", (keyword, title) => {
    expect(isMatch({ keywords: [keyword] }, { title })).toBe(false);
  });

  it("reads a CPE underscore as a space", () => {
    expect(isMatch({ keywords: ["http server"] }, { productNames: ["acme http_server"] })).toBe(
      true,
    );
  });

  it("does not match across two fields or two products", () => {
    const item = { title: "a web", summary: "server web", productNames: ["server web", "server"] };
    expect(isMatch({ keywords: ["web server"] }, item)).toBe(false);
  });

  it("matches a CVE id exactly, among the item's CVE ids", () => {
    const rule = { keywords: ["cve‑2026‑1234"] };
    expect(isMatch(rule, { cveIds: ["CVE-2026-1234"] })).toBe(true);
    expect(isMatch(rule, { title: "CVE-2026-12345", cveIds: ["CVE-2026-12345"] })).toBe(false);
  });

  it("looks only in the products when productsOnly is set", () => {
    const rule = { keywords: ["php"], productsOnly: true };
    expect(isMatch(rule, { title: "Injection in login.php" })).toBe(false);
    expect(isMatch(rule, { title: "PHP flaw", productNames: ["php"] })).toBe(true);
  });

  it("applies an exclusion to every field even when productsOnly is set", () => {
    const rule = { keywords: ["php"], excludeKeywords: ["webinar"], productsOnly: true };
    expect(isMatch(rule, { summary: "Webinar", productNames: ["php"] })).toBe(false);
  });
});

describe("other conditions", () => {
  it("matches every item when all conditions are empty", () => {
    expect(isMatch({}, { severity: "unknown" })).toBe(true);
  });

  it("matches any source of a merged item", () => {
    expect(isMatch({ sourceIds: ["cert"] }, { sourceIds: ["news", "cert"] })).toBe(true);
  });

  it.each([
    [{ epss: 0.1 }, true],
    [{ epss: 0.099 }, false],
    [{ epss: null }, false],
    [{ epss: null, kev: true }, true],
  ])("tests %o against a minimum EPSS of 10%", (item, expected) => {
    expect(isMatch({ minEpss: 0.1 }, item)).toBe(expected);
  });
});

import { expect, it } from "vitest";

import { loadCatalogue } from "../../sources/catalogue.ts";
import { findStatedSeverity } from "./stated-severity.ts";

it.each([
  ["Router flaw (Severity: CRITICAL)", "critical"],
  ["Security Impact Rating: Informational", "low"],
  ["Security risk: Moderately critical 14 / 25", "medium"],
  ["CVSSv3 Score: 7.5 A race condition", "high"],
  ["curl: CVSS (Max): 3.1", "low"],
  ["One flaw (CVSS score: 5.3) and another (CVSS score: 9.3)", "critical"],
  ["curl: CVSS (Max): None", null],
  ["A critical update for high-severity flaws", null],
])("by default reads %j as %s", (text, expected) => {
  expect(findStatedSeverity(text)).toBe(expected);
});

it.each([
  [
    "cisco-psirt",
    "A Security Impact Rating (SIR) of High. Security Impact Rating: Medium",
    "medium",
  ],
  ["cisa-ics", "CVSS Vendor Equipment v3 9.8 Acme Pump", "critical"],
  ["cert-eu", "2027-001: High Vulnerability in a Critical Service", "high"],
  ["cert-eu", "2027-002: Multiple Vulnerabilities in Acme Products", null],
  [
    "google-chrome-releases",
    "Medium CVE-2027-1001: Spoofing. High CVE-2027-1002: Overflow",
    "high",
  ],
  ["drupal", "Security risk: Less critical 9 / 25", "low"],
])("with the pattern of %s reads %j as %s", (sourceId, text, expected) => {
  const source = loadCatalogue(undefined).find(({ id }) => id === sourceId);

  expect(findStatedSeverity(text, source!.severityPattern)).toBe(expected);
});

import { describe, expect, it } from "vitest";

import { FRAMEWORKS } from "./frameworks.ts";
import { matchFrameworks } from "./match-frameworks.ts";

function matchItem(title: string, overrides: Partial<Parameters<typeof matchFrameworks>[0]> = {}) {
  const defaults = { summary: "", productNames: [], regulator: null, isKevListing: false };
  return matchFrameworks({ title, ...defaults, ...overrides });
}

describe("direct matches", () => {
  it.each(FRAMEWORKS)("finds $id by its display name", ({ id, name }) => {
    expect(matchItem(`Preparing for ${name}`)).toMatchObject([{ id, matchType: "direct" }]);
  });

  it.each([
    ["gdpr", "CNIL closes its inquiry"],
    ["gdpr", "ICO reprimands a council"],
    ["sox", "PCAOB adopts a sampling standard"],
    ["sec-cyber", "SEC charges two firms over misleading cyber disclosures"],
    ["nerc-cip", "FERC approves a network security standard"],
  ])("finds %s by its regulator's action: %s", (id, title) => {
    expect(matchItem(title)).toMatchObject([{ id, matchType: "direct" }]);
  });

  it("names the source as evidence for a dedicated regulator's own feed", () => {
    const regulator = { sourceName: "EDPB", frameworkIds: ["gdpr"] };
    expect(matchItem("Plenary agenda", { regulator })).toEqual([
      { id: "gdpr", matchType: "direct", evidence: "Published by EDPB", control: null },
    ]);
  });

  it("prefers a direct match to a scope match", () => {
    expect(matchItem("Patient records stolen despite HIPAA audit")).toMatchObject([
      { id: "hipaa", matchType: "direct", evidence: "Names “HIPAA”" },
    ]);
  });
});

describe("scope matches", () => {
  it.each([
    ["hipaa", "Ransomware diverts ambulances from Ohio hospitals"],
    ["pci-dss", "Skimmer found on 400 checkout pages"],
    ["gdpr", "Dutch gym chain reports data breach"],
    ["ccpa", "Shoe shop reports breach to California attorney general"],
    ["sox", "Hackers break into accounting software"],
    ["sec-cyber", "Toolmaker reports ransomware in Form 8-K"],
    ["nis2", "Cyberattack halts Danish railway"],
    ["dora", "DDoS knocks Finnish banks offline"],
    ["cmmc", "US defense contractor hacked"],
    ["fedramp", "Cloud provider breach reaches federal agencies"],
    ["nerc-cip", "Flaw found in substation gateways"],
  ])("finds %s in %j", (id, title) => {
    expect(matchItem(title)).toMatchObject([{ id, matchType: "scope" }]);
  });

  it.each([
    [
      "Patient Records locked by ransomware",
      "Ransomware involving health data (“Patient Records”)",
    ],
    [
      "Substation relay: improper validation",
      "Vulnerability involving grid equipment (“Substation”)",
    ],
    ["Acme ERP (CVE-2027-1001)", "Vulnerability involving financial software (“ERP”)"],
    ["Dutch gym chain reports data breach", "Data breach in Europe (“Dutch”)"],
  ])("gives %j a reason that quotes its own words", (title, evidence) => {
    expect(matchItem(title)[0]?.evidence).toBe(evidence);
  });

  it("finds an ERP system that only the summary names", () => {
    const summary = "Authenticated ERP users can inject scripts.";
    expect(matchItem("Cross-site scripting", { summary })).toMatchObject([{ id: "sox" }]);
  });

  it("reads the affected product's name", () => {
    expect(matchItem("SQL injection", { productNames: ["sap netweaver"] })).toMatchObject([
      { id: "sox", evidence: "Vulnerability involving financial software (“netweaver”)" },
    ]);
  });

  it("ignores later products in the list, which only bundle the vulnerable one", () => {
    const productNames = ["xml parser", "web server", "mail server", "oracle peoplesoft"];
    expect(matchItem("Buffer overflow", { productNames })).toEqual([]);
  });
});

describe("controls", () => {
  it.each([
    ["Ransomware hits Texas clinic", "164.308(a)(7)"],
    ["Data breach at Texas clinic", "164.404"],
    ["Flaw in infusion pumps", "164.308(a)(1)(ii)(B)"],
    ["Magecart returns", "6.4.3"],
    ["PCI DSS and your suppliers", "12.8"],
    ["Ransomware locks ERP servers", "§404"],
  ])("links %j to %s", (title, controlId) => {
    expect(matchItem(title)[0]?.control?.id).toBe(controlId);
  });

  it("sets no control when the item has no topic", () => {
    expect(matchItem("GDPR turns ten")[0]?.control).toBeNull();
  });

  it("links a KEV listing to eleven vulnerability controls, regardless of its text", () => {
    const matches = matchItem("Authentication bypass used by ransomware", { isKevListing: true });
    expect(
      matches.map(({ id, matchType, control }) => `${id} ${matchType} ${control?.id}`),
    ).toEqual([
      "nist-csf control PR.PS-02",
      "nist-800-53 control SI-2",
      "iso-27001 control A.8.8",
      "soc-2 control CC7.1",
      "pci-dss control 6.3.3",
      "hipaa control 164.308(a)(1)(ii)(B)",
      "nis2 control Art. 21(2)(e)",
      "dora control Art. 9(4)(f)",
      "cmmc control RA.L2-3.11.3",
      "fedramp control RA-5",
      "nerc-cip control CIP-007 R2",
    ]);
  });

  it("prefers a scope match to a control match", () => {
    const matches = matchItem("Point-of-sale terminal flaw", { isKevListing: true });
    expect(matches.filter(({ id }) => id === "pci-dss")).toMatchObject([{ matchType: "scope" }]);
  });
});

describe("items that match nothing", () => {
  it.each([
    "Red Sox and White Sox split a double-header",
    "Overflow in the SoX audio converter",
    "SOCKS proxy flaw",
    "PCI Express and PCIe flaws worry PCI-SIG",
    "What DORA metrics say about a team",
    "Dora RAT malware returns",
    "SEC Consult discloses a flaw under its cyber disclosure rules",
    "Sec-Gemini tackles cyber rules",
    "DDoS attack peaks at 7 Tb/sec",
    "SEC charges crypto exchange after hack",
    "SEC discloses that its X account was hacked",
    "Flaw in a phone SoC 2 years after launch",
    "A day in a Tier 2 SOC",
    "ConfigServer Firewall (CSF) flaw fixed",
    "HITRUST CSF 2.0 published",
    "NIST updates the NICE Framework",
    "NIST revises 800-63 and 800-82",
    "ISO files carry malware",
    "Vendor earns ISO 42001",
    "Gift card fraud gang steals millions",
    "OCR library flaw hits hospitality firms",
    "Crypto founder fined over ICO",
    "Garantex exchange hacked",
    "California Pizza chain discloses data breach",
    "Korea's NIS warns of hackers",
    "Cyber Resilience Act and Cybersecurity Act advance",
    "Contractor reaches CMMI level 3",
    "StateRAMP grows as the RAMP forum closes",
    "Crafted Common Industrial Protocol (CIP) packets trigger controller flaw",
    "SendGrid accounts hacked",
    "NERC warns of winter strain on the power grid",
    "Flaw in the ERP exchange of hostapd",
    "Flaw in Bluetooth SAP handling",
    "Crafted 8K video lets a remote attack crash the decoder",
    "Compiler flaw corrupts PHI nodes",
    "Flaw lets PoS validators halt the network",
    "Flaw in a PACS door controller",
    "Flaw can compromise a phone's card information (CVE-2027-1001)",
    "Linux kernel flaw: PCI/DPC: fix leak in CSF, CIP and ico handling on SoC 2",
  ])("a name with another meaning: %s", (title) => {
    expect(matchItem(title)).toEqual([]);
  });

  it("the word ERP alone in the summary of another product's flaw", () => {
    const summary = "A rejected ERP message frees the state machine.";
    expect(matchItem("Daemon: use after free (CVE-2027-1001)", { summary })).toEqual([]);
  });

  it.each([
    "Ransomware hits Australian hospital",
    "Cyberattack halts UK railway",
    "Banking trojan targets Italian bank customers",
    "Hackers breach South Korean defense contractor",
    "Wiper hits Ukrainian power grid",
    "Federal agencies must patch cloud flaw added to KEV",
    "Hospital opens a new wing",
    "Manufacturer discloses data breach",
  ])("news outside every scope: %s", (title) => {
    expect(matchItem(title)).toEqual([]);
  });
});

import type { Severity } from "../../../src/lib/severity.ts";
import { ACCESS_MANAGER_CVE, FEATURED_CVES } from "./featured-cves.ts";

export interface SampleArticle {
  /** Each source publishes the same link, so the pipeline merges them into one item. */
  sourceIds: string[];
  ageDays: number;
  title: string;
  summary: string;
  cveIds?: string[];
  severity?: Severity;
}

/** The first articles in the feed. */
export const FEATURED_ARTICLES: SampleArticle[] = [
  {
    sourceIds: ["cisa-alerts"],
    ageDays: 0.008,
    title: "Command injection in Norvane VPN Gateway is under active attack",
    summary:
      "One unauthenticated request to the web portal runs commands as root. Install 10.2.9 or take the portal offline, then check for new local accounts.",
    cveIds: [FEATURED_CVES.spikeThenKevToday.id],
  },
  {
    sourceIds: ["cert-eu", "ncsc-uk", "cccs"],
    ageDays: 0.03,
    title: "Kestrova Identity Server leaks signing keys through its SAML endpoint",
    summary:
      "A path traversal exposes the files that hold token signing keys. Update, rotate the keys and end all active sessions.",
    cveIds: [FEATURED_CVES.merged.id],
  },
  {
    sourceIds: ["sec-statements"],
    ageDays: 0.06,
    title: "Staff clarify when a supplier's outage is material under Item 1.05",
    summary:
      "A question-and-answer guide to judging materiality when the affected systems belong to a service provider.",
  },
  {
    sourceIds: ["zero-day-initiative"],
    ageDays: 0.09,
    title: "Stored cross-site scripting in the Brenwick Firewall console",
    summary:
      "A read-only operator can save a rule comment that runs in an administrator's browser. The fix escapes comments when they are displayed.",
    cveIds: [FEATURED_CVES.lowEpss.id],
  },
  {
    sourceIds: ["the-record"],
    ageDays: 0.12,
    title: "Ransomware crew turns to Tidemarq file transfer servers",
    summary:
      "Responders describe archives copied out within an hour of first access, followed by extortion without encryption.",
    cveIds: [FEATURED_CVES.spikeThenKev.id],
  },
  {
    sourceIds: ["cert-cc", "jvn"],
    ageDays: 0.15,
    title: "OpenSSL fixes a memory error in certificate parsing",
    summary:
      "A crafted certificate chain can write past a buffer in clients, and in servers that ask for client certificates. Restart services after updating.",
    cveIds: [FEATURED_CVES.onePoint.id],
  },
  {
    sourceIds: ["schneier"],
    ageDays: 0.19,
    title: "What five years of passkeys taught the help desk",
    summary: "Password resets fell, and account recovery became the step that needs the most care.",
  },
  {
    sourceIds: ["bleepingcomputer", "the-hacker-news"],
    ageDays: 0.23,
    title: "Malicious npm packages steal cloud tokens from build servers",
    summary:
      "The supply chain attack hid an install script in fourteen lookalike packages. Rotate any secret that an affected pipeline could read.",
    severity: "high",
  },
  {
    sourceIds: ["pci-ssc-blog"],
    ageDays: 0.27,
    title: "A checklist for payment-page scripts under PCI DSS 6.4.3",
    summary:
      "How to keep an inventory of third-party scripts, justify each one and detect web skimming changes.",
  },
  {
    sourceIds: ["rapid7"],
    ageDays: 0.31,
    title: "Sorvex Build Server patches a plugin loader flaw, details to follow",
    summary:
      "The vendor has shipped a fix and reserved an identifier. No score has been published yet.",
    cveIds: [FEATURED_CVES.noScores.id],
    severity: "medium",
  },
  {
    sourceIds: ["auscert"],
    ageDays: 0.36,
    title: "Pellucor DNS Appliance reveals its version in error pages",
    summary:
      "The banner helps scanners to identify the appliance. A setting in the next maintenance release hides it.",
    severity: "low",
  },
  {
    sourceIds: ["cisa-ics"],
    ageDays: 0.48,
    title:
      "Voltrane Substation Gateway, Feeder Protection Relay, Bay Controller and Engineering Workstation Suite: hard-coded maintenance credentials allow remote changes to protection settings (firmware 2.1.x).",
    summary:
      "Restrict the maintenance port to the engineering network until the firmware can be replaced during a planned outage.",
    severity: "high",
  },
  {
    sourceIds: ["sans-isc"],
    ageDays: 0.7,
    title: "Honeypots see a new wave of scans for Halvern webmail",
    summary:
      "Probes for the attachment scanner tripled overnight after a proof of concept was published.",
    cveIds: [FEATURED_CVES.rising.id],
  },
  {
    sourceIds: ["qualys"],
    ageDays: 1.1,
    title: "Botnet keeps recruiting unpatched Vantrel branch routers",
    summary:
      "Months after the fix, exposed diagnostics pages are still compromised within minutes of going online.",
    cveIds: [FEATURED_CVES.nearCertain.id],
  },
  {
    sourceIds: ["help-net-security"],
    ageDays: 1.6,
    title: "Quorvia Helpdesk report withdrawn after review",
    summary:
      "The reported behaviour could not be reproduced, and its identifier has been rejected.",
    cveIds: [FEATURED_CVES.rejected.id],
  },
  {
    sourceIds: ["tenable"],
    ageDays: 2.3,
    title: "Old but still listed: the Access Manager information leak",
    summary:
      "The flaw has been in the Known Exploited Vulnerabilities catalogue since November 2021. Version 5.0 fixes it.",
    cveIds: [ACCESS_MANAGER_CVE.id],
  },
];

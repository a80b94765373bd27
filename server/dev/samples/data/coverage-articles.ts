import type { SampleArticle } from "./featured-articles.ts";
import { FEATURED_CVES } from "./featured-cves.ts";

const GATEWAY_CVE_IDS = [FEATURED_CVES.spikeThenKevToday.id];

/** Further publishers' articles about the events of the featured ones, which they join as stories. */
export const COVERAGE_ARTICLES: SampleArticle[] = [
  {
    sourceIds: ["bleepingcomputer"],
    ageDays: 0.05,
    title: "Attackers exploit Norvane VPN Gateway command injection to run commands as root",
    summary:
      "Norvane confirmed attacks on the VPN Gateway web portal. The intruders create local accounts, and 10.2.9 fixes the flaw.",
    cveIds: GATEWAY_CVE_IDS,
  },
  {
    sourceIds: ["the-record"],
    ageDays: 0.14,
    title: "Agencies get three days to patch the Norvane VPN Gateway web portal",
    summary:
      "The command injection in Norvane VPN Gateway is under attack and needs one unauthenticated request.",
    cveIds: GATEWAY_CVE_IDS,
  },
  {
    sourceIds: ["securityweek"],
    ageDays: 0.29,
    title: "Norvane VPN Gateway flaw exploited against thousands of exposed portals",
    summary: "Scans find 9,000 Norvane VPN Gateway portals open to the command injection.",
    cveIds: GATEWAY_CVE_IDS,
  },
  {
    sourceIds: ["dark-reading"],
    ageDays: 0.34,
    title: "Lookalike npm packages steal cloud tokens from build servers",
    summary:
      "Fourteen malicious npm packages ran an install script that copied cloud tokens from the build pipeline.",
  },
  {
    sourceIds: ["the-register"],
    ageDays: 0.41,
    title: "Fourteen malicious npm packages caught taking cloud tokens",
    summary:
      "The install script of the lookalike packages read every secret on the build servers that ran it.",
  },
  {
    sourceIds: ["the-record"],
    ageDays: 0.17,
    title: "Calderwick billing breach exposes 4 million patient records",
    summary:
      "The intruders had access to Calderwick's billing service for eleven days, the company told regulators in a HIPAA breach notification.",
  },
  {
    sourceIds: ["securityweek"],
    ageDays: 0.25,
    title: "4 million patient records stolen in Calderwick data breach",
    summary:
      "The billing service Calderwick says that intruders copied patient records of 60 clinics over eleven days.",
  },
  {
    sourceIds: ["cyberscoop"],
    ageDays: 0.44,
    title: "Billing firm Calderwick notifies 4 million patients of a data breach",
    summary: "Calderwick is writing to patients whose billing records the intruders copied.",
  },
];

/** Excluded from Latest, but included in search. */
export const PROMOTIONAL_ARTICLES: SampleArticle[] = [
  {
    sourceIds: ["the-hacker-news"],
    ageDays: 0.02,
    title: "Webinar: five habits of calm security teams",
    summary: "Join our experts on Thursday for a live demonstration. Register now.",
  },
  {
    sourceIds: ["help-net-security"],
    ageDays: 0.2,
    title: "Lumivar launches a posture platform for small businesses",
    summary: "Lumivar today announced the general availability of its posture platform.",
  },
];

import type { SampleArticle } from "./featured-articles.ts";

/** Titles in the forms that real publishers use: Title Case, advisory numbers, bare model names. */
export const HOUSE_STYLE_ARTICLES: SampleArticle[] = [
  {
    sourceIds: ["the-hacker-news"],
    ageDays: 0.21,
    title:
      "New 'GlassMarten' Loader Abuses Signed Printer Drivers to Deploy Backdoors Across Freight Forwarders in Southeast Asia",
    summary:
      "A previously undocumented malware family has been observed side-loading itself through a printer utility, according to researchers who have tracked the espionage campaign since spring. The loader sleeps for nine days before it contacts its operators.",
  },
  {
    sourceIds: ["cisa-advisories"],
    ageDays: 0.33,
    title: "Ostrevan Dynamics KX-400 Series (Update B)",
    summary:
      "The controller accepts firmware without checking its signature. The vendor plans no fix for this end-of-life series and advises isolating it.",
    severity: "high",
  },
  {
    sourceIds: ["sans-isc"],
    ageDays: 0.38,
    title: "Odd Requests for /.well-known/teapot?id=0 From a Single /24, (Handler's Diary)",
    summary: "",
  },
  {
    sourceIds: ["dark-reading"],
    ageDays: 0.52,
    title: "Boards Want Fewer Dashboards & More Straight Answers",
    summary: "Directors say that one page each quarter would do.",
  },
  {
    sourceIds: ["cert-cc"],
    ageDays: 0.66,
    title:
      "VU#990417: Multiple Wrenfield and Calloway Smart Lock Bridges Accept Replayed Pairing Messages and Store Wi-Fi Credentials in Cleartext",
    summary:
      "Overview: an attacker within radio range can pair with the bridge again. Solution: neither vendor has answered, and no update is known.",
  },
  {
    sourceIds: ["cccs"],
    ageDays: 0.8,
    title: "Thornquist security advisory (AV99-1042)",
    summary: "Thornquist has published updates for several products. Review and apply them.",
  },
  {
    sourceIds: ["the-hacker-news"],
    ageDays: 1.3,
    title:
      "⚡ Week in Review: Rogue Extensions, Leaky Buckets, Wallet Drainers, SIM Farms, a Very Patient Botnet and 17 More Stories",
    summary: "Everything that you may have missed in the past seven days, in one place.",
  },
  {
    sourceIds: ["jvn"],
    ageDays: 1.9,
    title: "Installer of Hoshizora Kakeibo (星空家計簿) may insecurely load libraries",
    summary: "The installer searches its own directory for libraries first.",
    severity: "medium",
  },
  {
    sourceIds: ["schneier"],
    ageDays: 2.6,
    title: "On Locks",
    summary: "A short essay.",
  },
];

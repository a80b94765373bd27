import { pickElement } from "../pick-element.ts";
import type { SampleArticle } from "./featured-articles.ts";

/** Exactly `CAMPAIGN_ARTICLE_COUNT` items contain this word, all from the last 30 days. */
export const CAMPAIGN_WORD = "Glassmoth";

const SOURCE_IDS = ["cisco-talos", "palo-alto-unit42", "eset", "sentinelone", "proofpoint"];
const TARGETS = ["law firms", "universities", "shipping agents", "game studios", "hotel chains"];
const TECHNIQUES: [headline: string, summary: string][] = [
  [
    "loader reaches",
    "The malware arrives as a signed installer and waits a day before it connects.",
  ],
  ["phishing wave hits", "The messages continue real email threads and link to a shared document."],
  ["backdoor found at", "It hides in a scheduled task and takes commands over DNS."],
  ["operators steal tokens from", "Stolen session cookies let them skip the second factor."],
  ["ransomware affiliate extorts", "Files are copied to cloud storage before any are encrypted."],
];

export const CAMPAIGN_ARTICLE_COUNT = TARGETS.length * TECHNIQUES.length;

export const CAMPAIGN_ARTICLES = TARGETS.flatMap((_, round) =>
  TECHNIQUES.map(([headline, summary], index): SampleArticle => ({
    sourceIds: [pickElement(SOURCE_IDS, index + 2 * round)],
    ageDays: 1.3 + 1.07 * (round * TECHNIQUES.length + index),
    title: `${CAMPAIGN_WORD} ${headline} ${pickElement(TARGETS, index + round)}`,
    summary,
  })),
);

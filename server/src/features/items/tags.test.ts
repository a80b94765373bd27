import { describe, expect, it } from "vitest";

import { findTags, TAGS } from "./tags.ts";

const TITLES_BY_TAG = {
  ransomware: "Ransomware closes schools",
  "zero-day": "Browser 0-day found",
  exploited: "Bug is actively exploited",
  "data-breach": "Retailer breached",
  "supply-chain": "Worm spreads through npm",
  phishing: "Smishing wave hits drivers",
  malware: "New infostealer appears",
  "nation-state": "State-sponsored group returns",
  ddos: "Record DDoS absorbed",
  fraud: "Scammers pose as recruiters",
  rce: "Parser allows remote code execution",
  patch: "Vendor fixes three flaws",
  identity: "Passkeys replace codes",
  cloud: "Open S3 bucket found",
  ics: "PLCs reachable from the internet",
  iot: "IP cameras ship with default keys",
  network: "Firewall accepts forged sessions",
  mobile: "Android gets a new sandbox",
  ai: "Prompt injection in a mail assistant",
  privacy: "Data broker sold locations",
  regulation: "NIS2 deadline nears",
  "law-enforcement": "Forum operator arrested",
};

describe("findTags", () => {
  it("has an example for every tag", () => {
    expect(Object.keys(TITLES_BY_TAG)).toEqual(TAGS.map((tag) => tag.id));
  });

  it.each(Object.entries(TITLES_BY_TAG))("finds %s in %j", (tagId, title) => {
    expect(findTags({ title, summary: "" })).toContain(tagId);
  });

  it("lists each tag of the title and summary once, in vocabulary order", () => {
    const item = { title: "Phishing wave", summary: "Phishing leads to ransomware." };
    expect(findTags(item)).toEqual(["ransomware", "phishing"]);
  });

  it("does not tag denied exploitation", () => {
    const item = { title: "Advisory", summary: "We are not aware of active exploitation." };
    expect(findTags(item)).toEqual([]);
  });

  it("does not tag a router's operating system as mobile", () => {
    expect(findTags({ title: "Cisco iOS XE advisory", summary: "" })).not.toContain("mobile");
  });
});

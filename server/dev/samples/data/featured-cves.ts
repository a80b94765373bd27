import type { CveRecord } from "../../../src/features/cves/cve-record.ts";
import { FEATURED_RECORDS } from "./featured-records.ts";
import { PRODUCTS, type SampleProduct } from "./products.ts";
import { type SampleWeakness, WEAKNESSES } from "./weaknesses.ts";

/** Every age is a number of days before the samples' reference time. */
export interface SampleCve {
  id: string;
  product: SampleProduct;
  component: string;
  weakness: SampleWeakness;
  ageDays: number;
  status?: "Received" | "Rejected";
  kev?: { ageDays: number; allowedDays: number; isRansomware?: boolean };
  /** Without `daysAgo`, the module predates the first import. */
  exploitModule?: { name: string; daysAgo?: number };
  /** Replaces parts of the record that the fields above generate. */
  record?: Partial<CveRecord>;
  /** Oldest first. Each score applies until the next; the CVE is unscored before the first. */
  epssSteps: [ageDays: number, score: number][];
}

/** The CVEs that the hand-picked articles name, one for each state that a screen can show. */
export const FEATURED_CVES = {
  spikeThenKevToday: {
    id: "CVE-2026-900101",
    product: PRODUCTS.gateway,
    component: "web portal",
    weakness: WEAKNESSES.commandInjection,
    ageDays: 104,
    record: FEATURED_RECORDS.complete,
    kev: { ageDays: 0, allowedDays: 3 },
    exploitModule: { name: "Norvane VPN Gateway Unauthenticated Command Injection", daysAgo: 5 },
    epssSteps: [
      [103, 0.012],
      [41, 0.03],
      [22, 0.07],
      [13, 0.14],
      [8, 0.21],
      [5, 0.33],
      [3, 0.41],
      [1, 0.72],
      [0, 0.84],
    ],
  },
  spikeThenKev: {
    id: "CVE-2026-900102",
    product: PRODUCTS.transfer,
    component: "upload service",
    weakness: WEAKNESSES.bypass,
    ageDays: 96,
    kev: { ageDays: 12, allowedDays: 14, isRansomware: true },
    epssSteps: [
      [95, 0.006],
      [30, 0.02],
      [19, 0.09],
      [16, 0.48],
      [14, 0.66],
      [11, 0.81],
      [6, 0.88],
    ],
  },
  rising: {
    id: "CVE-2026-900103",
    product: PRODUCTS.mail,
    component: "attachment scanner",
    weakness: WEAKNESSES.overflow,
    ageDays: 74,
    record: FEATURED_RECORDS.unfixed,
    exploitModule: { name: "Halvern Mail Server Attachment Scanner Overflow", daysAgo: 1 },
    epssSteps: [
      [73, 0.02],
      [34, 0.08],
      [18, 0.19],
      [9, 0.31],
      [4, 0.4],
      [0, 0.74],
    ],
  },
  merged: {
    id: "CVE-2026-900104",
    product: PRODUCTS.identity,
    component: "SAML endpoint",
    weakness: WEAKNESSES.traversal,
    ageDays: 38,
    kev: { ageDays: 4, allowedDays: 14 },
    epssSteps: [
      [37, 0.004],
      [20, 0.011],
      [7, 0.05],
      [3, 0.105],
    ],
  },
  lowEpss: {
    id: "CVE-2026-900105",
    product: PRODUCTS.firewall,
    component: "management console",
    weakness: WEAKNESSES.scripting,
    ageDays: 9,
    epssSteps: [[8, 0.0003]],
  },
  onePoint: {
    id: "CVE-2026-900106",
    product: PRODUCTS.openssl,
    component: "certificate parser",
    weakness: WEAKNESSES.overflow,
    ageDays: 0.9,
    epssSteps: [[0, 0.021]],
  },
  noEpss: {
    id: "CVE-2026-900107",
    product: PRODUCTS.backup,
    component: "restore service",
    weakness: WEAKNESSES.bypass,
    ageDays: 0.6,
    epssSteps: [],
  },
  noScores: {
    id: "CVE-2026-900108",
    product: PRODUCTS.build,
    component: "plugin loader",
    weakness: WEAKNESSES.escalation,
    ageDays: 0.4,
    record: FEATURED_RECORDS.patchOnly,
    status: "Received",
    epssSteps: [],
  },
  rejected: {
    id: "CVE-2026-900109",
    product: PRODUCTS.helpdesk,
    component: "ticket editor",
    weakness: WEAKNESSES.sqlInjection,
    ageDays: 6,
    status: "Rejected",
    epssSteps: [],
  },
  nearCertain: {
    id: "CVE-2026-900110",
    product: PRODUCTS.router,
    component: "diagnostics page",
    weakness: WEAKNESSES.commandInjection,
    ageDays: 140,
    record: FEATURED_RECORDS.widespread,
    kev: { ageDays: 47, allowedDays: 14 },
    epssSteps: [
      [139, 0.31],
      [52, 0.78],
      [46, 0.9995],
    ],
  },
} satisfies Record<string, SampleCve>;

/** The one real CVE among the samples. Its scores and dates are as published. */
export const ACCESS_MANAGER_CVE = {
  id: "CVE-2021-22506",
  published: "2021-03-26T14:15:11.967Z",
  dateAdded: "2021-11-03",
  dueDate: "2021-11-17",
  epss: 0.10545,
  score: 7.5,
  vector: "CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:N/A:N",
  description:
    "An advanced configuration of Micro Focus Access Manager before 5.0 can leak information.",
};

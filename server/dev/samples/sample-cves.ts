import { range, upperFirst } from "es-toolkit";

import { formatProductName } from "../../src/features/cves/products.ts";
import { FEATURED_CVES, type SampleCve } from "./data/featured-cves.ts";
import { PRODUCTS, RECORD_GROUP_PRODUCT } from "./data/products.ts";
import { WEAKNESSES } from "./data/weaknesses.ts";
import { HOBBY_CVES } from "./hobby-cves.ts";
import { pickElement } from "./pick-element.ts";

const GENERATED_COUNT = 88;
const BASE_SCORES = [0.0004, 0.011, 0.0023, 0.0007, 0.034, 0.0051, 0.0012];
const INCREASES = [0.04, 0.27, 0.012, 0.09, 0.006, 0.15, 0.023, 0.38, 0.06, 0.017, 0.11];
/** In turn within the last day, the last week and the last month. */
const INCREASE_AGES = [0, 2, 10, 0, 5, 17, 0, 3, 24, 0, 6, 13];
/** A CVE is ranked in the 30-day window only if it was scored when the window began. */
const FIRST_RISING_INDEX = 34;

function generateEpssSteps(index: number, ageDays: number): SampleCve["epssSteps"] {
  const baseScore = pickElement(BASE_SCORES, index);
  const firstStep: [number, number] = [Math.floor(ageDays) - 1, baseScore];
  if (index < FIRST_RISING_INDEX) return [firstStep];

  const increaseAge = pickElement(INCREASE_AGES, index);
  // Today's increases are below 20 points, so that they create no increase items.
  const increase = pickElement(INCREASES, index) * (increaseAge === 0 ? 0.6 : 1);
  return [
    firstStep,
    [increaseAge + 4, baseScore + increase * 0.1],
    [increaseAge + 1, baseScore + increase * 0.3],
    [increaseAge, baseScore + increase],
  ];
}

function generateCve(index: number): SampleCve {
  const product = pickElement(Object.values(PRODUCTS), index * 7 + 3);
  const weakness = pickElement(Object.values(WEAKNESSES), index + 1);
  const ageDays = 1.4 + index * 0.995;
  const isListed = weakness === WEAKNESSES.commandInjection;
  const kev = {
    ageDays: Math.floor(ageDays * 0.8),
    allowedDays: 14,
    isRansomware: index % 3 === 0,
  };
  const epssSteps = generateEpssSteps(index, ageDays);
  return {
    id: `CVE-2026-${909_000 - index * 37}`,
    product,
    component: pickElement(product.components, index),
    weakness,
    ageDays,
    epssSteps,
    ...(isListed && { kev }),
  };
}

/** One CVE a day over the last 90 days. */
export const GENERATED_CVES = range(GENERATED_COUNT).map(generateCve);

/** Named by one bulletin and older than NVD's first sync, so only lookups find them. */
export const BULLETIN_CVES = range(120).map((index): SampleCve => {
  const product = pickElement([PRODUCTS.hypervisor, PRODUCTS.registry], index);
  return {
    id: `CVE-2026-${910_001 + index}`,
    product,
    component: pickElement(product.components, Math.floor(index / 2)),
    weakness: pickElement(Object.values(WEAKNESSES), Math.floor(index / 3) + 1),
    ageDays: 100,
    epssSteps: [[99, pickElement(BASE_SCORES, index) / 4]],
  };
});

/** One product's records of one day, which are one story. */
const RECORD_GROUP_CVES = range(12).map((index): SampleCve => ({
  id: `CVE-2026-${920_001 + 12 * index}`,
  product: RECORD_GROUP_PRODUCT,
  component: pickElement(RECORD_GROUP_PRODUCT.components, index),
  weakness: pickElement(Object.values(WEAKNESSES), index),
  ageDays: 0.045,
  epssSteps: [],
}));

export const SAMPLE_CVES: SampleCve[] = [
  ...Object.values(FEATURED_CVES),
  ...GENERATED_CVES,
  ...BULLETIN_CVES,
  ...RECORD_GROUP_CVES,
  ...HOBBY_CVES,
];

export function getFixedVersion({ id, product }: SampleCve): string {
  return `${product.branch}.${(Number(id.slice(-3)) % 12) + 4}`;
}

export function getAdvisoryUrl({ id, product }: SampleCve): string {
  return `https://security.${product.vendor.toLowerCase()}.example/advisories/${id}`;
}

export function describeCve(cve: SampleCve): string {
  const { weakness, component, product } = cve;
  return `${upperFirst(weakness.name)} in the ${component} of ${formatProductName(product)} before ${getFixedVersion(cve)} lets ${weakness.impact}.`;
}

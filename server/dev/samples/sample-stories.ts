import { upperFirst } from "es-toolkit";

import { formatProductName } from "../../src/features/cves/products.ts";
import { CAMPAIGN_STORIES } from "./data/campaign-stories.ts";
import type { SampleCve } from "./data/featured-cves.ts";
import { FEATURED_STORIES, type SampleStory } from "./data/featured-stories.ts";
import { GENERAL_STORIES, SECTOR_STORIES } from "./data/news-stories.ts";
import { REGULATORY_STORIES } from "./data/regulatory-stories.ts";
import { pickElement } from "./pick-element.ts";
import { BULLETIN_CVES, describeCve, GENERATED_CVES, getFixedVersion } from "./sample-cves.ts";

const ADVISORY_SOURCE_IDS =
  "cisa-advisories cert-cc ms-isac-advisories ncsc-uk auscert cccs cert-eu jpcert jvn ncsc-ireland ccb-belgium zero-day-initiative tenable".split(
    " ",
  );
const NEWS_SOURCE_IDS =
  "bleepingcomputer the-record securityweek dark-reading the-hacker-news cyberscoop the-register krebs-on-security infosecurity-magazine security-affairs ars-technica-security sc-media".split(
    " ",
  );

const GOLDEN_RATIO_FRACTION = 0.618_034;

/** Spreads consecutive indexes over 1 to 85 days, with more than half in the last 30. */
function getAgeDays(index: number): number {
  return 1 + 84 * (((index + 1) * GOLDEN_RATIO_FRACTION) % 1) ** 2;
}

function generateAdvisory(cve: SampleCve, index: number): SampleStory {
  const productName = formatProductName(cve.product);
  const { component, weakness } = cve;
  const titles = [
    `${upperFirst(weakness.name)} in the ${productName} ${component}`,
    `${productName} ${getFixedVersion(cve)} fixes ${weakness.name}`,
    `${productName} flaw lets ${weakness.impact}`,
    `Update ${productName}: ${weakness.name} in its ${component}`,
  ];
  const sourceIndexes = index % 6 === 2 ? [index, index + 4] : [index];
  return {
    sourceIds: sourceIndexes.map((sourceIndex) => pickElement(ADVISORY_SOURCE_IDS, sourceIndex)),
    ageDays: cve.ageDays - 0.3,
    title: pickElement(titles, index),
    summary: `${describeCve(cve)} Install the update, or limit access to trusted networks.`,
    cveIds: [cve.id],
  };
}

const bulletin: SampleStory = {
  sourceIds: ["ms-isac-advisories"],
  ageDays: 0.55,
  title: `Quarterly roll-up fixes ${BULLETIN_CVES.length} flaws in Harrowen Hypervisor and Nimbrel Container Registry`,
  summary:
    "The bundle collects last quarter's fixes. Update hosts whose management network is shared first.",
  cveIds: BULLETIN_CVES.map(({ id }) => id),
};

const regulatoryStories = Object.entries(REGULATORY_STORIES).flatMap(([sourceId, stories]) =>
  Object.entries(stories).map(([title, summary]) => ({ sourceIds: [sourceId], title, summary })),
);

const newsStories = Object.entries({ ...SECTOR_STORIES, ...GENERAL_STORIES }).map(
  ([title, summary], index) => ({
    sourceIds: [pickElement(NEWS_SOURCE_IDS, index)],
    title,
    summary,
  }),
);

export const SAMPLE_STORIES: SampleStory[] = [
  ...FEATURED_STORIES,
  bulletin,
  ...CAMPAIGN_STORIES,
  ...GENERATED_CVES.filter((_, index) => index % 3 !== 2).map(generateAdvisory),
  ...[...regulatoryStories, ...newsStories].map((story, index) => ({
    ...story,
    ageDays: getAgeDays(index),
  })),
];

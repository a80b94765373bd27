import { upperFirst } from "es-toolkit";

import { formatProductName } from "../../src/features/cves/products.ts";
import { CAMPAIGN_ARTICLES } from "./data/campaign-articles.ts";
import { COVERAGE_ARTICLES, PROMOTIONAL_ARTICLES } from "./data/coverage-articles.ts";
import { FEATURED_ARTICLES, type SampleArticle } from "./data/featured-articles.ts";
import type { SampleCve } from "./data/featured-cves.ts";
import { HOUSE_STYLE_ARTICLES } from "./data/house-style-articles.ts";
import { GENERAL_ARTICLES, SECTOR_ARTICLES } from "./data/news-articles.ts";
import { REGULATORY_ARTICLES } from "./data/regulatory-articles.ts";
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

function generateAdvisory(cve: SampleCve, index: number): SampleArticle {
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

const bulletin: SampleArticle = {
  sourceIds: ["ms-isac-advisories"],
  ageDays: 0.55,
  title: `Quarterly roll-up fixes ${BULLETIN_CVES.length} flaws in Harrowen Hypervisor and Nimbrel Container Registry`,
  summary:
    "The bundle collects last quarter's fixes. Update hosts whose management network is shared first.",
  cveIds: BULLETIN_CVES.map(({ id }) => id),
};

const regulatoryArticles = Object.entries(REGULATORY_ARTICLES).flatMap(([sourceId, articles]) =>
  Object.entries(articles).map(([title, summary]) => ({ sourceIds: [sourceId], title, summary })),
);

const newsArticles = Object.entries({ ...SECTOR_ARTICLES, ...GENERAL_ARTICLES }).map(
  ([title, summary], index) => ({
    sourceIds: [pickElement(NEWS_SOURCE_IDS, index)],
    title,
    summary,
  }),
);

export const SAMPLE_ARTICLES: SampleArticle[] = [
  ...FEATURED_ARTICLES,
  ...COVERAGE_ARTICLES,
  ...PROMOTIONAL_ARTICLES,
  ...HOUSE_STYLE_ARTICLES,
  bulletin,
  ...CAMPAIGN_ARTICLES,
  ...GENERATED_CVES.filter((_, index) => index % 3 !== 2).map(generateAdvisory),
  ...[...regulatoryArticles, ...newsArticles].map((article, index) => ({
    ...article,
    ageDays: getAgeDays(index),
  })),
];

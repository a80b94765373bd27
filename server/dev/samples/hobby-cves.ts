import { range } from "es-toolkit";

import type { SampleCve } from "./data/featured-cves.ts";
import { HOBBY_PRODUCTS } from "./data/products.ts";
import { WEAKNESSES } from "./data/weaknesses.ts";
import { pickElement } from "./pick-element.ts";

const RECORDS_PER_PRODUCT = 3;

function generateHobbyCve(index: number): SampleCve {
  const productIndex = Math.floor(index / RECORDS_PER_PRODUCT);
  const product = pickElement(HOBBY_PRODUCTS, productIndex);
  const component = pickElement(product.components, index);
  const weakness = pickElement(Object.values(WEAKNESSES), index);
  const { vendor, product: name, branch } = product;
  return {
    id: `CVE-2026-${930_001 + index}`,
    product,
    component,
    weakness,
    ageDays: 0.1 + productIndex * 0.45,
    epssSteps: [],
    ...(index % 4 === 1 && { status: "Received" }),
    record: {
      description: `${vendor} ${name} ${branch} passes a request parameter to ${component} unchecked, which allows ${weakness.name}. The maintainer has not replied to the report. Sample data.`,
      affected: [{ vendor, product: name, versions: [{ version: branch, status: "affected" }] }],
      references: [{ url: `https://notes.example/findings/${index}`, tags: [] }],
    },
  };
}

/** Like most real records: several a day for a small project, with no fix and often no score. */
export const HOBBY_CVES = range(HOBBY_PRODUCTS.length * RECORDS_PER_PRODUCT).map(generateHobbyCve);

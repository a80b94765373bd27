import { formatProductName } from "../../src/features/cves/products.ts";
import { buildKevCatalogue, type KevListing } from "../kev-catalogue.ts";
import { ACCESS_MANAGER_CVE, type SampleCve } from "./data/featured-cves.ts";
import { describeCve, getAdvisoryUrl, SAMPLE_CVES } from "./sample-cves.ts";
import { getSampleDate } from "./sample-time.ts";

const REQUIRED_ACTION = "Apply the vendor's update, or disconnect the product until you can.";
const STANDARD_ACTION =
  "Follow the vendor's instructions by the due date, and the directive that the notes link to. Check each exposed system for signs of compromise before you update it, and stop using the product if no mitigation exists.";

const ACCESS_MANAGER_LISTING: KevListing = {
  cveID: ACCESS_MANAGER_CVE.id,
  vendorProject: "Micro Focus",
  product: "Micro Focus Access Manager",
  vulnerabilityName: "Micro Focus Access Manager Information Leakage Vulnerability",
  dateAdded: ACCESS_MANAGER_CVE.dateAdded,
  dueDate: ACCESS_MANAGER_CVE.dueDate,
  shortDescription: `${ACCESS_MANAGER_CVE.description} Sample data.`,
  requiredAction: REQUIRED_ACTION,
  knownRansomwareCampaignUse: "Unknown",
};

function buildListing(cve: SampleCve, kev: NonNullable<SampleCve["kev"]>, now: Date): KevListing {
  const weaknessName = cve.weakness.name.replace(/(?<=^| )[a-z]/g, (letter) =>
    letter.toUpperCase(),
  );
  return {
    cveID: cve.id,
    vendorProject: cve.product.vendor,
    product: cve.product.product,
    vulnerabilityName: `${formatProductName(cve.product)} ${weaknessName} Vulnerability`,
    dateAdded: getSampleDate(now, kev.ageDays),
    dueDate: getSampleDate(now, kev.ageDays - kev.allowedDays),
    shortDescription: `${describeCve(cve)} Sample data.`,
    requiredAction: STANDARD_ACTION,
    notes: `${getAdvisoryUrl(cve)} ; Directive: https://agency.example/directives/patching`,
    cwes: [cve.weakness.cweId],
    knownRansomwareCampaignUse: kev.isRansomware ? "Known" : "Unknown",
  };
}

export interface PublishedListing {
  cveId: string;
  vendor: string;
  product: string;
  daysUntilDue: number;
}

export function buildPublishedListing(listing: PublishedListing, now: Date): KevListing {
  const { cveId, vendor, product, daysUntilDue } = listing;
  return {
    cveID: cveId,
    vendorProject: vendor,
    product,
    vulnerabilityName: `${vendor} ${product} Vulnerability`,
    dateAdded: getSampleDate(now, 0),
    dueDate: getSampleDate(now, -daysUntilDue),
    shortDescription: `${cveId} in ${product} is being exploited. Sample data.`,
    requiredAction: REQUIRED_ACTION,
    knownRansomwareCampaignUse: "Unknown",
  };
}

/** Builds CISA's Known Exploited Vulnerabilities file. */
export function buildSampleKevCatalogue(now: Date, addedListings: KevListing[]): object {
  return buildKevCatalogue([
    ...SAMPLE_CVES.flatMap((cve) => (cve.kev ? [buildListing(cve, cve.kev, now)] : [])),
    ACCESS_MANAGER_LISTING,
    ...addedListings,
  ]);
}

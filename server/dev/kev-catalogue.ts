/** An element of the KEV catalogue's `vulnerabilities`. Dates are `YYYY-MM-DD`. */
export interface KevListing {
  cveID: string;
  vendorProject: string;
  product: string;
  vulnerabilityName: string;
  dateAdded: string;
  shortDescription: string;
  requiredAction: string;
  dueDate: string;
  knownRansomwareCampaignUse: "Known" | "Unknown";
  notes?: string;
  cwes?: string[];
}

const DEFAULT_FIELDS: Omit<KevListing, "cveID"> = {
  vendorProject: "Acme",
  product: "Gateway",
  vulnerabilityName: "Acme Gateway Path Traversal Vulnerability",
  dateAdded: "2027-01-08",
  shortDescription: "Acme Gateway lets a remote user read files outside its web root.",
  requiredAction: "Install the vendor's update.",
  dueDate: "2027-01-18",
  knownRansomwareCampaignUse: "Unknown",
};

/** Returns a document in the format of CISA's KEV catalogue. */
export function buildKevCatalogue(
  listings: (Partial<KevListing> & Pick<KevListing, "cveID">)[],
): object {
  return {
    title: "Known exploited vulnerabilities (sample data)",
    catalogVersion: "1",
    count: listings.length,
    vulnerabilities: listings.map((listing) => ({ ...DEFAULT_FIELDS, ...listing })),
  };
}

import { range } from "es-toolkit";

import type { AffectedData, CveRecord } from "../../../src/features/cves/cve-record.ts";
import { PRODUCTS, type SampleProduct } from "./products.ts";

function buildAffected(
  { vendor, product }: SampleProduct,
  versions: AffectedData["versions"],
): AffectedData {
  return {
    vendor,
    product,
    defaultStatus: "unaffected",
    versions: versions.map((version) => ({ status: "affected", ...version })),
  };
}

/** The record fields of the featured CVEs, in addition to one version range and one advisory. */
export const FEATURED_RECORDS = {
  /** A fix for each supported branch, guidance, and a link of every kind. */
  complete: {
    weaknessIds: ["CWE-78", "CWE-306"],
    affected: [
      buildAffected(PRODUCTS.gateway, [
        { version: "10.2.0", lessThan: "10.2.9" },
        { version: "10.1.0", lessThan: "10.1.14" },
        { version: "9.4.0", lessThanOrEqual: "9.4.22" },
      ]),
    ],
    solutions: [
      "Install 10.2.9 or 10.1.14. The 9.4 branch is out of support, so move to a current one.\n\nIf the web portal was reachable from the internet, also replace the gateway's certificates and reset the passwords of its local accounts.",
    ],
    workarounds: ["Turn off the web portal, or limit it to addresses that you trust."],
    references: [
      { url: "https://security.norvane.example/advisories/CVE-2026-900101", tags: [] },
      {
        url: "https://downloads.norvane.example/gateway/10.2.9",
        name: "Gateway 10.2.9",
        tags: ["patch"],
      },
      {
        url: "https://docs.norvane.example/restrict-the-portal",
        name: "Restricting the web portal",
        tags: ["mitigation"],
      },
      { url: "https://research.example/norvane-portal-to-root", tags: ["exploit"] },
      { url: "https://lists.example/security/2026/114", tags: ["mailing-list"] },
      { url: "https://forum.example/removed-thread", tags: ["broken-link"] },
    ],
  },
  /** The CNA's own title, and no fixed version. */
  unfixed: {
    title: "Halvern Mail Server: a crafted archive overflows the attachment scanner",
    description:
      "A heap buffer overflow in the attachment scanner of Halvern Mail Server through 15.1.6 lets a remote attacker run code by sending a crafted archive. Sample data.",
    affected: [buildAffected(PRODUCTS.mail, [{ version: "15.0.0", lessThanOrEqual: "15.1.6" }])],
    workarounds: ["Reject nested archives at the mail gateway until an update is published."],
  },
  /** A patch, a proof of concept and no advisory. */
  patchOnly: {
    references: [
      { url: "https://code.example/sorvex/build-server/commit/4f2a9c1", tags: [] },
      { url: "https://research.example/sorvex-plugin-loader", tags: ["exploit"] },
    ],
  },
  /** 200 products and 100 links. */
  widespread: {
    affected: [
      buildAffected(PRODUCTS.router, [{ version: "4.6.0", lessThan: "4.6.7" }]),
      ...range(199).map((index) =>
        buildAffected({ ...PRODUCTS.router, product: `Access Point AP-${100 + index}` }, [
          index % 3 === 2
            ? { version: "2.0", lessThanOrEqual: `2.${index % 9}.4` }
            : { version: "3.0", lessThan: `3.${index % 9}.2` },
        ]),
      ),
    ],
    references: range(100).map((index) => ({
      url: `https://${index < 12 ? "support.vantrel" : "lists"}.example/notices/${7000 + index}`,
      tags: [],
    })),
  },
} satisfies Record<string, Partial<CveRecord>>;

import { describe, expect, it } from "vitest";

import { resolveProduct } from "../../products/resolve-product.ts";
import { groupReferences } from "./group-references.ts";

const ACME = { vendor: "Acme, Inc.", product: "Gateway" };

function groupTestReferences(
  references: { url: string; tags?: string[]; name?: string }[],
  product = ACME,
) {
  const taggedReferences = references.map((reference) => ({ tags: [], ...reference }));
  return groupReferences(taggedReferences, resolveProduct(product));
}

describe("groupReferences", () => {
  it.each([
    ["https://support.acme.com/kb/1", [], "advisory"],
    ["https://acme.co.jp/info/1", ["permissions-required"], "advisory"],
    ["https://acme.github.io/notes/1", [], "advisory"],
    ["https://github.com/acme/gateway/security/advisories/GHSA-1", ["exploit"], "advisory"],
    ["https://elsewhere.org/1", ["patch", "vendor-advisory"], "advisory"],
    ["https://github.com/acme/gateway/commit/abc", ["vendor-advisory"], "patch"],
    ["https://git.kernel.org/stable/c/abc", [], "patch"],
    ["https://acme.com/download/1", ["patch"], "patch"],
    ["https://elsewhere.org/1", ["mitigation"], "mitigation"],
    ["https://elsewhere.org/1", ["exploit", "third-party-advisory"], "exploit"],
    ["https://github.com/a/framework/pull/1", ["exploit"], "exploit"],
    ["https://www.acme.com/", [], "other"],
    ["https://git.acme.com/gateway/blob/main/a.c", [], "other"],
    ["https://acme.com.elsewhere.org/1", [], "other"],
    ["https://github.com/lab/security-research/security/advisories/GHSA-1", [], "other"],
  ])("classifies %s with the tags %j as %s", (url, tags, expectedKind) => {
    expect(groupTestReferences([{ url, tags }])).toMatchObject([{ kind: expectedKind }]);
  });

  it.each(["vCenter Server", "An Uncurated Tool"])(
    "recognises the parent company of %s",
    (product) => {
      const references = groupTestReferences([{ url: "https://support.broadcom.com/1" }], {
        vendor: "VMware",
        product,
      });

      expect(references).toMatchObject([{ kind: "advisory" }]);
    },
  );

  it("puts the vendor's own advisory first", () => {
    const references = groupTestReferences([
      { url: "https://elsewhere.org/blog" },
      { url: "https://globex.com/security/1", tags: ["vendor-advisory"] },
      { url: "https://acme.com/changelog" },
      { url: "https://acme.com/psirt/1" },
    ]);

    expect(references.map(({ url }) => url)).toEqual([
      "https://acme.com/psirt/1",
      "https://acme.com/changelog",
      "https://globex.com/security/1",
      "https://elsewhere.org/blog",
    ]);
  });

  it("lists the spellings of one page once, as https", () => {
    const references = groupTestReferences([
      { url: "http://www.elsewhere.org/1/", tags: ["exploit"] },
      { url: "https://elsewhere.org/1", name: "Write-up" },
    ]);

    expect(references).toEqual([
      { url: "https://elsewhere.org/1", label: "Write-up", kind: "exploit" },
    ]);
  });

  it("drops a page that any source tags as broken", () => {
    const url = "https://acme.com/psirt/1";

    expect(groupTestReferences([{ url }, { url, tags: ["broken-link"] }])).toEqual([]);
  });

  it("drops the CVE's own catalogue page", () => {
    expect(
      groupTestReferences([{ url: "https://www.cve.org/CVERecord?id=CVE-2027-0001" }]),
    ).toEqual([]);
  });

  it("labels a link by its host when its name is a URL", () => {
    const url = "https://www.elsewhere.org/1";

    expect(groupTestReferences([{ url, name: url }])).toMatchObject([{ label: "elsewhere.org" }]);
  });
});

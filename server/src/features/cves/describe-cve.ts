import { compact, uniq, upperFirst } from "es-toolkit";

import { type ResolvedProduct, resolveProduct } from "../products/resolve-product.ts";
import type { CveRecord } from "./cve-record.ts";
import { deriveProducts } from "./derive-products.ts";
import { buildHeadline } from "./headline/build-headline.ts";
import { selectHeadlineProduct } from "./headline/product-label.ts";
import { getAffectedProducts } from "./products.ts";
import { groupReferences, toLabelledLink } from "./references/group-references.ts";
import { parseKevNotes } from "./references/kev-notes.ts";
import type { Cve } from "./schemas.ts";
import type { CveRow } from "./tables.ts";
import { getWeaknessName } from "./weaknesses.ts";

type CveDescription = Pick<
  Cve,
  | "title"
  | "weakness"
  | "weaknesses"
  | "references"
  | "solution"
  | "workaround"
  | "kevLinks"
  | "kevRemark"
>;

const NVD_URL_PREFIX = "https://nvd.nist.gov/";

function toWeakness(id: string): Cve["weaknesses"][number] {
  const name = getWeaknessName(id);
  return { id, name: name && upperFirst(name) };
}

/** Omits the products that only CPEs or a distribution add, which bundle the vulnerable product. */
function listOwnProducts(cve: CveRow, record: CveRecord | null): ResolvedProduct[] {
  const products = deriveProducts(cve, record);
  const statedNames = (record?.affected ?? []).filter(({ isThirdParty }) => !isThirdParty);
  return [
    ...products.slice(0, 1),
    ...compact([...statedNames, cve.kevProduct]).flatMap(resolveProduct),
  ];
}

/** Builds the parts of a CVE's response that are read from its record and KEV listing. */
export function describeCve(cve: CveRow, record: CveRecord | null): CveDescription {
  const notes = parseKevNotes(cve.kevNotes ?? "");
  const ownProducts = listOwnProducts(cve, record);
  const weaknessIds = uniq(
    compact([cve.weaknessId, ...(record?.weaknessIds ?? []), ...cve.kevWeaknessIds]),
  );
  const weaknesses = weaknessIds.map(toWeakness);
  const headline =
    cve.headline ??
    buildHeadline({
      title: null,
      description: cve.description || (cve.kevDescription ?? ""),
      weaknessId: weaknessIds[0] ?? null,
      product: selectHeadlineProduct(ownProducts, getAffectedProducts(cve)[0]),
      isWordPressExtension: false,
    });
  const noteReferences = notes.links.map((link) => ({ ...link, tags: [] }));
  return {
    title: cve.isRejected ? null : headline || null,
    weakness: weaknesses[0] ?? null,
    weaknesses,
    references: groupReferences([...noteReferences, ...(record?.references ?? [])], ownProducts),
    solution: record?.solutions.join("\n\n") || null,
    workaround: record?.workarounds.join("\n\n") || null,
    kevLinks: notes.links.filter(({ url }) => !url.startsWith(NVD_URL_PREFIX)).map(toLabelledLink),
    kevRemark: notes.remark,
  };
}

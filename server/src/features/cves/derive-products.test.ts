import { expect, it } from "vitest";

import { buildEmptyCve } from "./derive-cve.ts";
import { deriveProducts } from "./derive-products.ts";

const deriveIds = (affectedProducts) =>
  deriveProducts({ ...buildEmptyCve("CVE-2027-1001"), affectedProducts }, null).map(({ id }) => id);

it("does not give WordPress a plug-in's CVE that has no record yet", () => {
  const affectedProducts = [
    { vendor: "Acme", product: "Gallery", versions: ["< 2.0"] },
    { vendor: "WordPress", product: "WordPress", versions: [] },
  ];
  expect(deriveIds(affectedProducts)).toEqual(["acme.gallery"]);
});

it("gives WordPress its own CVE that has no record yet", () => {
  const affectedProducts = [{ vendor: "WordPress", product: "WordPress", versions: ["< 7.0"] }];
  expect(deriveIds(affectedProducts)).toEqual(["wordpress"]);
});

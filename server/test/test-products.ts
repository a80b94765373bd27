import type { CveRecord } from "../src/features/cves/cve-record.ts";
import { CURATED_PRODUCTS } from "../src/features/products/curated-products.ts";
import { saveTestRecord } from "./test-records.ts";
import type { TestServer } from "./test-server.ts";
import type { TestUser } from "./test-users.ts";

export const FORTIOS = { id: "fortios", name: "FortiOS" };
export const JENKINS = { id: "jenkins", name: "Jenkins" };

export const CURATED_IDS = CURATED_PRODUCTS.map(({ id }) => id);

/** Stores a CVE of one product, whose affected versions run from `from` to before `fixedIn`. */
export function saveProductCve(
  server: TestServer,
  {
    vendor = "Fortinet",
    product = "FortiOS",
    from = "7.4.0",
    fixedIn = "7.4.3",
    ...fields
  }: Partial<CveRecord & Record<"vendor" | "product" | "from" | "fixedIn", string>> = {},
) {
  const versions = [{ version: from, lessThan: fixedIn, status: "affected" }];
  const affected = [{ vendor, product, defaultStatus: "unaffected", versions }];
  return saveTestRecord(server, { affected, ...fields });
}

export function followProducts(user: TestUser, productIds: string[]) {
  return user.api.post("/me/products").send({ products: productIds.map((id) => ({ id })) });
}

export async function getFollowList(user: TestUser) {
  return (await user.api.get("/me/products").expect(200)).body;
}

export async function listFollowedIds(user: TestUser): Promise<string[]> {
  return (await getFollowList(user)).items.map(({ id }) => id);
}

/** The items of every page of `path`. */
export async function listAllPages(user: TestUser, path: string, query: object = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await user.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

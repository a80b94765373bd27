import type { Context } from "../src/context.ts";
import type { CurrentUser } from "../src/features/auth/current-user.ts";
import { loadProducts } from "../src/features/follows/load-products.ts";
import { followProducts } from "../src/features/follows/write-follows.ts";

/** The version of each followed product, by its id. */
type Versions = Record<string, string | null>;

export const FREE_FOLLOWS: Versions = {
  "norvane.vpngateway": "10.2.6",
  "halvern.mailserver": null,
  openssl: null,
};

export const PRO_FOLLOWS: Versions = {
  ...FREE_FOLLOWS,
  "sorvex.buildserver": "3.12.4",
  "kestrova.identityserver": "7.1",
  fortios: "7.4.2",
};

export const ORGANISATION_FOLLOWS: Versions = {
  ...PRO_FOLLOWS,
  "tidemarq.filetransfer": "6.8.1",
  "brenwick.firewall": null,
  nginx: null,
  "windows-server": "2022",
};

/** The invented products exist only in sample data, so they are skipped with other data. */
export async function seedFollows(
  context: Context,
  user: CurrentUser,
  versions: Versions,
): Promise<void> {
  const products = await loadProducts(context.db, Object.keys(versions));
  const follows = [...products.keys()].map((id) => ({ productId: id, version: versions[id] }));
  await followProducts(context, user, follows);
}

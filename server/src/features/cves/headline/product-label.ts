import { truncateText } from "../../../lib/plain-text.ts";
import { getVendorName } from "../../products/name-index.ts";
import { toNameKey } from "../../products/name-key.ts";
import type { ResolvedProduct } from "../../products/resolve-product.ts";
import type { AffectedProduct } from "../tables.ts";

const MAX_LABEL_LENGTH = 60;
/** A description names its product at the start. */
const MAX_SEARCH_LENGTH = 400;

/** Product names that are ambiguous without their vendor. */
const GENERIC_NAME_PATTERN =
  /^(?:admin|agent|api|app|application|backend|blog|cli|client|cms|community|console|core|crm|dashboard|desktop|engine|erp|firmware|framework|frontend|gateway|kernel|manager|panel|platform|plugin|portal|registry|router|sdk|server|studio|ui|web)$/i;

/** A directory's listing adds a slogan: "Gallery – The Fastest Way to Show Photos". */
const SLOGAN_PATTERN = /\s[-–—|]\s.*|:\s.*/;
const PRODUCT_RANGE_PATTERN = / [a-z]+s$/;
const DOMAIN_PATTERN = /^[a-z\d-]+(?:\.[a-z]{2,})+$/;
const WORDPRESS_EXTENSION_PATTERN = /WordPress (?:plugin|theme)|(?:plugin|theme) for WordPress/i;
const URL_PATTERN = /https?:\/\/(?:www\.)?([^\s/]+)\S*/gi;

const WORD_PATTERN = /[\p{L}\p{N}]+[+#]*/gu;

/** Finds `name` in `text` ignoring case and separators: "Craft CMS" for "craftcms". */
function findSpelling(name: string, text: string): string | undefined {
  const nameKey = name.toLowerCase().match(WORD_PATTERN)?.join("") ?? "";
  let startIndex = 0;
  let key = "";
  for (const { 0: word, index } of text.slice(0, MAX_SEARCH_LENGTH).matchAll(WORD_PATTERN)) {
    if (!nameKey.startsWith(key + word.toLowerCase())) key = "";
    if (key === "") startIndex = index;
    key += word.toLowerCase();
    if (key === nameKey) return text.slice(startIndex, index + word.length);
  }
  return undefined;
}

function removeUrls(name: string): string {
  return name.replace(URL_PATTERN, "$1").trim();
}

/** Adds the vendor where the description does, or where the name alone would not identify it. */
function formatUncuratedName(name: string, vendor: string, description: string): string {
  const nameKey = toNameKey(name);
  const vendorKey = toNameKey(vendor);
  const spelling = findSpelling(name, description);
  const isGeneric = GENERIC_NAME_PATTERN.test(name);
  const shouldOmitVendor =
    nameKey.startsWith(vendorKey) ||
    (DOMAIN_PATTERN.test(vendor) && !isGeneric) ||
    `${vendor} ${name}`.length > MAX_LABEL_LENGTH;
  if (shouldOmitVendor) return spelling ?? name;

  const isIdentified = spelling !== undefined && !isGeneric;
  if (vendorKey.includes(nameKey)) {
    return isIdentified ? spelling : (findSpelling(vendor, description) ?? vendor);
  }
  // A lower-case account name is not the vendor's display name.
  const fullSpelling = findSpelling(`${vendor} ${name}`, description);
  if (isIdentified) return fullSpelling && /^\S*[A-Z]/.test(fullSpelling) ? fullSpelling : spelling;
  return fullSpelling ?? `${findSpelling(vendor, description) ?? vendor} ${spelling ?? name}`;
}

/**
 * Returns the first of `products`, which the description is about. Where that is a whole range,
 * such as "D-Link routers", it uses the name of `firstModel`.
 */
export function selectHeadlineProduct(
  [product]: ResolvedProduct[],
  firstModel: AffectedProduct | undefined,
): ResolvedProduct | undefined {
  if (!product?.isCurated || !PRODUCT_RANGE_PATTERN.test(product.name) || !firstModel)
    return product;
  return {
    ...product,
    name: firstModel.product,
    vendor: getVendorName(firstModel.vendor),
    isCurated: false,
  };
}

/** The display name of `product`, in the spelling of `description`. */
export function formatProductLabel(
  product: ResolvedProduct,
  description: string,
  isWordPressExtension: boolean,
): string {
  const name = removeUrls(product.name).replace(SLOGAN_PATTERN, "");
  if (product.isCurated) return name;
  if (!isWordPressExtension && !WORDPRESS_EXTENSION_PATTERN.test(description)) {
    const label = formatUncuratedName(name, removeUrls(product.vendor), description);
    return truncateText(label, MAX_LABEL_LENGTH);
  }
  const label = truncateText(name, MAX_LABEL_LENGTH);
  return /wordpress|woocommerce/i.test(label) ? label : `${label} for WordPress`;
}

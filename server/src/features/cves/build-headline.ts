import { cleanText, truncateText } from "../../lib/plain-text.ts";
import { toComparableName } from "./products.ts";
import type { AffectedProduct } from "./tables.ts";
import { getWeaknessName } from "./weaknesses.ts";

const PRODUCT_MAX_LENGTH = 60;
const DESCRIPTION_MAX_LENGTH = 110;

const LEGAL_SUFFIX = /(,? (inc|ltd|llc|co|corp|corporation|gmbh|ag|spa|s\.r\.l|limited)\.?)+$/i;

/** Every kernel record starts with this sentence; the commit's subject follows it. */
const KERNEL_PREAMBLE = /^In the Linux kernel, the following vulnerability has been resolved:\s*/;

interface HeadlineParts {
  /** With its line breaks. */
  rawDescription: string;
  weaknessId: string | null;
  products: AffectedProduct[];
  isWordPressExtension: boolean;
}

/** One of several editions is named by its product line: "Windows" for "Windows 10 Version 1607". */
function findProductLine({ vendor, product }: AffectedProduct, productCount: number): string {
  const line = product.replace(/ \d.*/, "");
  return productCount === 1 || line === vendor ? product : line;
}

/** Leaves out a vendor that repeats the product: "Apache Software Foundation Apache Tomcat". */
function formatProduct(first: AffectedProduct, productCount: number): string {
  const product = findProductLine(first, productCount);
  const vendor = first.vendor.replace(LEGAL_SUFFIX, "");
  const [vendorStart = ""] = vendor.split(" ");
  const isVendorRedundant =
    toComparableName(product).startsWith(toComparableName(vendorStart)) ||
    toComparableName(vendor).includes(toComparableName(product));
  return truncateText(isVendorRedundant ? product : `${vendor} ${product}`, PRODUCT_MAX_LENGTH);
}

/** NVD's records have no title. Builds "OpenSSL: out-of-bounds write" where it can. */
export function buildHeadline(parts: HeadlineParts): string {
  const { rawDescription, weaknessId, products } = parts;
  const [firstProduct] = products;
  const weaknessName = weaknessId && getWeaknessName(weaknessId);
  if (firstProduct && weaknessName) {
    const product = formatProduct(firstProduct, products.length);
    const needsPlatform = parts.isWordPressExtension && !/wordpress|woocommerce/i.test(product);
    return `${product}${needsPlatform ? " for WordPress" : ""}: ${weaknessName}`;
  }
  const [paragraph = ""] = rawDescription
    .trim()
    .replace(KERNEL_PREAMBLE, "Linux kernel: ")
    .split("\n\n");
  return truncateText(cleanText(paragraph), DESCRIPTION_MAX_LENGTH).replace(/\.$/, "");
}

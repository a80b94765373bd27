import { compact, uniqBy } from "es-toolkit";

import { splitCpeName } from "./cpe-name.ts";
import { type CuratedProduct } from "./curated-products.ts";
import {
  findByName,
  findByPrefix,
  getVendorName,
  isCuratedVendor,
  toVendorKey,
} from "./name-index.ts";
import { isPlaceholder, removeParentheses, removePrefix, toNameKey } from "./name-key.ts";
import { buildGroupPattern, isPluginHost, PRODUCT_TERMS } from "./product-terms.ts";

/** A product as a record names it. An element of `affected` is assignable to it. */
export interface ProductName {
  vendor?: string;
  product?: string;
  packageName?: string;
  collectionURL?: string;
}

export interface ResolvedProduct {
  id: string;
  name: string;
  /** "" when the record names none. */
  vendor: string;
  isCurated: boolean;
  /** The part of the name that is a version: "2019" for "Windows Server 2019". */
  release?: string;
}

/** Bounds the run time of the patterns. The rest of a name is ignored. */
const MAX_NAME_LENGTH = 300;
const ID_PARTS_PATTERN = /^(.{0,60}).*(\..{0,130}).*$/u;

const CATCH_ALL_PATTERN = /^(?:multiple|various|all)\b.*s$/i;
const RELEASE_PATTERN = /^(.+?),? (?:versions? |v(?=\d))?(\d.*|subscription edition.*)$/i;
const VERSION_PATTERN = /^\d\S*$/;
const LIST_SEPARATOR_PATTERN = /\s*(?:,? and |,(?! version)|[;&/])\s*/i;
const PLUGIN_PATTERN = new RegExp(buildGroupPattern("plugin"), "i");

/** The qualifiers that can be added to a product's name, in order of removal. */
const QUALIFIER_PATTERNS = [
  / [–—|] .*$/,
  / (?:for|on|installed on) (?:windows|mac|macos|linux|android|ios|x64|x86|arm64|32-bit|64-bit)\b.*$/i,
  / (?:software|firmware)$/i,
];
const PLUGIN_SUFFIX_PATTERN =
  / (?:plug-?in|extension|module|theme)(?: for (?:wordpress|joomla!?))?$/i;
const HOST_SUFFIX_PATTERN = / for (\S+)$/;
const TRAILING_VERSION_PATTERN = / (?:version |v)?(\d+(?:\.[\dx]+)+)$/i;

export function toResolvedProduct({ id, name, vendor }: CuratedProduct): ResolvedProduct {
  return { id, name, vendor, isCurated: true };
}

function removeQualifiers(name: string): string {
  return QUALIFIER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ""),
    removeParentheses(name),
  );
}

/** `name` is a product's name, followed by a release or by more words if the product allows them. */
function findCurated(vendorKey: string, name: string): ResolvedProduct | undefined {
  const [, baseName = "", release = ""] = RELEASE_PATTERN.exec(name) ?? [];
  // Without a vendor, "WordPress 2 Step Verification" is another product.
  const isRelease = release !== "" && (vendorKey !== "" || VERSION_PATTERN.test(release));
  const baseProduct = isRelease ? findByName(vendorKey, baseName) : undefined;
  const product = findByName(vendorKey, name) ?? baseProduct ?? findByPrefix(vendorKey, name);
  if (product === undefined) return undefined;
  if (!isRelease || product !== (baseProduct ?? findByPrefix(vendorKey, baseName))) {
    return toResolvedProduct(product);
  }
  return { ...toResolvedProduct(product), release: release.replace(/,? version\b/i, "") };
}

function findListedProducts(vendorKey: string, name: string): ResolvedProduct[] {
  const wholeProduct = findCurated(vendorKey, name);
  const names = name.split(LIST_SEPARATOR_PATTERN);
  if (names.length === 1 || findByName(vendorKey, name)) return compact([wholeProduct]);
  const products = names.map((part) => findCurated(vendorKey, removeQualifiers(part)));
  // Without a vendor, "WordPress & WooCommerce Affiliates" is one name.
  if (vendorKey === "" && products.includes(undefined)) return [];
  return uniqBy(compact([...products, wholeProduct]), ({ id }) => id);
}

/** "VMware" for "VMware Cloud Foundation". The name of a plug-in often starts with its host's. */
function findLeadingVendor(name: string): string {
  const words = name.split(" ").slice(0, -1);
  const vendor = [3, 2, 1].map((count) => words.slice(0, count).join(" ")).find(isCuratedVendor);
  return vendor === undefined || isPluginHost(toVendorKey(vendor)) ? "" : vendor;
}

function buildUncurated(vendor: string, name: string): ResolvedProduct {
  const [versionText = "", release] = TRAILING_VERSION_PATTERN.exec(name) ?? [];
  const baseName = name.slice(0, name.length - versionText.length);
  const vendorKey = toVendorKey(vendor);
  const nameKey = removePrefix(toNameKey(baseName.replace(PLUGIN_SUFFIX_PATTERN, "")), vendorKey);
  // CPE gives a project without a vendor its own name as the vendor.
  const id = `${vendorKey || nameKey}.${nameKey}`.replace(ID_PARTS_PATTERN, "$1$2");
  return { id, name: baseName, vendor, isCurated: false, ...(release && { release }) };
}

/** A name from a host's registry is the host or one of its plug-ins, never another product. */
function resolveHostedName(vendor: string, name: string, hostId: string): ResolvedProduct {
  const vendorKey = toVendorKey(vendor);
  const product = findByName(vendorKey, name) ?? findByPrefix(vendorKey, name);
  if (product && (product.hostId ?? product.id) === hostId) return toResolvedProduct(product);
  // Under its own vendor, Cloudflare's plug-in "Cloudflare" would have an id that is absorbed.
  const needsHostAsVendor = vendor === "" || product !== undefined;
  return buildUncurated(needsHostAsVendor ? getVendorName(hostId) : vendor, name);
}

function resolveName(vendorText: string, productText: string, hostName: string): ResolvedProduct[] {
  const name = removeQualifiers(productText.slice(0, MAX_NAME_LENGTH).trim());
  if (isPlaceholder(name)) return [];
  const statedVendor = isPlaceholder(vendorText) ? "" : vendorText.slice(0, MAX_NAME_LENGTH);
  const hostId = [hostName, HOST_SUFFIX_PATTERN.exec(name)?.[1] ?? ""]
    .map(toNameKey)
    .find(isPluginHost);
  if (hostId !== undefined) return [resolveHostedName(getVendorName(statedVendor), name, hostId)];

  const vendor = getVendorName(statedVendor || findLeadingVendor(name));
  const vendorKey = toVendorKey(vendor);
  const products = findListedProducts(vendorKey, name).filter(
    // "Jenkins 360 FireLine Plugin" is not a release of Jenkins.
    ({ release = "" }) => !PLUGIN_PATTERN.test(release),
  );
  if (products.length > 0) return products;
  const isVendorName = toVendorKey(name) === vendorKey && isCuratedVendor(vendor);
  return isVendorName || CATCH_ALL_PATTERN.test(name) ? [] : [buildUncurated(vendor, name)];
}

export function selectProductName({ product = "", packageName = "" }: ProductName): string {
  return isPlaceholder(product) ? packageName : product;
}

/** One name can be several products ("ASA and FTD") or none ("n/a", "Multiple Products"). */
export function resolveProduct(name: ProductName): ResolvedProduct[] {
  const host = PRODUCT_TERMS.pluginHosts.find(({ collectionUrlPattern }) =>
    collectionUrlPattern.test(name.collectionURL ?? ""),
  );
  return resolveName(name.vendor ?? "", selectProductName(name), host?.id ?? "");
}

function capitalizeWords(field: string = ""): string {
  return field.replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase());
}

/** `criteria` is a CPE 2.3 name. */
export function resolveCpe(criteria: string): ResolvedProduct[] {
  const fields = splitCpeName(criteria);
  return resolveName(capitalizeWords(fields[3]), capitalizeWords(fields[4]), fields[10] ?? "");
}

/** The curated product that has replaced an uncurated `productId`, if there is one. */
export function findAbsorbingProductId(productId: string): string | undefined {
  const [vendor = "", nameKey] = productId.split(".");
  if (nameKey === undefined) return undefined;
  const vendorKey = toVendorKey(vendor);
  return (findByName(vendorKey, nameKey) ?? findByPrefix(vendorKey, nameKey))?.id;
}

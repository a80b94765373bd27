import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import { findCuratedProduct } from "../../products/curated-products.ts";
import { toNameKey } from "../../products/name-key.ts";
import type { ResolvedProduct } from "../../products/resolve-product.ts";
import { findDescribedWeakness, getWeaknessName } from "../weaknesses.ts";
import { cleanCnaTitle } from "./cna-title.ts";
import { formatProductLabel } from "./product-label.ts";

const MAX_SENTENCE_LENGTH = 110;

/** Every kernel record starts with this sentence; the commit's subject follows it. */
const KERNEL_PREAMBLE = /^In the Linux kernel, the following vulnerability has been resolved:\s*/;

/**
 * Microsoft's wording, which names the component whereas `affected` lists the products that contain
 * it.
 */
const COMPONENT_PATTERN =
  / in (?:[a-z-]+ )*((?:(?! in ).){2,60}) allows an (?:un)?authorized attacker/;

/** The name before the first version: "An issue was discovered in Acme Gateway before 2.1". */
const SUBJECT_PATTERN =
  /(?:^(?:In )?|\b(?:in|of) (?:the )?)((?:(?!(?:in|of|an?|is|was|has|the|allows?|and|to)\b)[^\s,;]+ ){1,5}?)(?:versions? |before |through |prior to |up to |<=? ?)*v?\.?\d+(?:\.\d|\b)/i;

/** A distribution lists itself as the product, and an older record names the package only in its description. */
const PACKAGE_PATTERN =
  /^An? (?:[\w-]+ ){1,4}was (?:found|discovered|identified) in (?:the )?([\w.+-]*\w(?: [A-Z][\w-]*)*)(?=[.,] |'s| package)/;

const VERSION_RANGE_PATTERN =
  /(?: versions?)?(?:(?: from)? v?\d[\w.-]*)? (?:before|through|prior to) v?\d[\w.-]*\w/;

/** Apple starts with how and where a flaw was fixed. */
const FIX_NOTE_PATTERN = /\b(?:was addressed|is fixed) (?:with|by|in|through)\b/;

interface HeadlineParts {
  /** The CNA's. */
  title: string | null;
  /** With its line breaks. */
  description: string;
  weaknessId: string | null;
  product: ResolvedProduct | undefined;
  /** The first package name in `affected`. */
  packageName?: string;
  isWordPressExtension: boolean;
}

function isProductNamed(text: string, { id, name }: ResolvedProduct, label: string): boolean {
  const textKey = toNameKey(text);
  const names = [name, label, ...(findCuratedProduct(id)?.aliases ?? [])];
  const [labelStart = ""] = label.split(" ");
  return (
    names.some((candidate) => textKey.includes(toNameKey(candidate))) ||
    textKey.startsWith(toNameKey(labelStart))
  );
}

function getFirstSentence(description: string): string {
  const [paragraph = ""] = description.split("\n\n");
  const sentences = cleanText(paragraph.replace(/https?:\/\/\S+/g, "")).split(
    /(?<=[a-z]{3})\. (?=[A-Z])/,
  );
  const sentence = sentences.find((text) => !FIX_NOTE_PATTERN.test(text)) ?? sentences[0] ?? "";
  return sentence.replace(/\.$/, "");
}

function formatFirstSentence(description: string): string {
  const sentence = getFirstSentence(description).replace(VERSION_RANGE_PATTERN, "");
  return truncateText(sentence, MAX_SENTENCE_LENGTH);
}

function formatWithComponent(
  label: string,
  vendor: string,
  flaw: string,
  description: string,
): string {
  // The pattern takes quadratic time on a text that lacks its ending.
  const hasComponentPhrase = description.includes("authorized attacker");
  const component = hasComponentPhrase ? COMPONENT_PATTERN.exec(description)?.[1] : undefined;
  if (component === undefined || label.includes(component)) return `${label}: ${flaw}`;
  const names = [...label.split(" "), vendor];
  const includesProductName = component.split(" ").some((word) => names.includes(word));
  return includesProductName ? `${component}: ${flaw}` : `${label}: ${flaw} in ${component}`;
}

/**
 * Builds a short title that names the product: the CNA's where it describes the flaw, else
 * "OpenSSL: out-of-bounds write", else the description's first sentence.
 */
export function buildHeadline(parts: HeadlineParts): string {
  const description = parts.description.trim();
  if (KERNEL_PREAMBLE.test(description)) {
    return `Linux kernel: ${formatFirstSentence(description.replace(KERNEL_PREAMBLE, ""))}`;
  }

  const title = parts.title === null ? null : cleanCnaTitle(parts.title);
  const flaw =
    (parts.weaknessId && getWeaknessName(parts.weaknessId)) ?? findDescribedWeakness(description);
  const { product } = parts;
  if (product === undefined) {
    const subject = SUBJECT_PATTERN.exec(getFirstSentence(description))?.[1]?.trim();
    return title ?? (subject && flaw ? `${subject}: ${flaw}` : formatFirstSentence(description));
  }

  const isDistribution = findCuratedProduct(product.id)?.isDistribution ?? false;
  const label =
    (isDistribution ? (parts.packageName ?? PACKAGE_PATTERN.exec(description)?.[1]) : undefined) ??
    formatProductLabel(product, description, parts.isWordPressExtension);
  if (title === null && flaw) return formatWithComponent(label, product.vendor, flaw, description);
  const text = title ?? formatFirstSentence(description);
  if (text === "") return label;
  return isProductNamed(text, product, label) ? text : `${label}: ${text}`;
}

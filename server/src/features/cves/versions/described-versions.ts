import { escapeRegExp } from "es-toolkit";

const AFFECTED_PREFIX_PATTERN =
  /(?:through|thru|up to(?:,? and including,?)?|<=|≤) ?(?:versions? )?v?$/;
const AFFECTED_SUFFIX_PATTERN =
  /^,? (?:and|or) (?:earlier|prior|below|before|older|lower)\b(?! to| v?\d)/;
const FIXED_PREFIX_PATTERN =
  /(?:before|prior to|than|<|(?:fixed|patched|resolved|addressed) in|(?:upgrad|updat)\w+ to) ?(?:versions? )?v?$/;

const CONTEXT_LENGTH = 40;

/** Whether `description` calls `version` affected ("through 4.2.0") and nowhere a fix. */
export function isDescribedAsAffected(description: string, version: string): boolean {
  const bareVersion = version.replace(/^v/i, "");
  if (!description.includes(bareVersion)) return false;
  const pattern = new RegExp(`(?<![\\d.])${escapeRegExp(bareVersion)}(?![\\w-]|\\.\\w)`, "g");
  const readContext = (start: number, end: number): string =>
    description.slice(Math.max(start, 0), end).replace(/\s+/g, " ").toLowerCase();
  const mentions = [...description.matchAll(pattern)].map(({ index }) => ({
    prefix: readContext(index - CONTEXT_LENGTH, index),
    suffix: readContext(index + bareVersion.length, index + bareVersion.length + CONTEXT_LENGTH),
  }));
  return (
    mentions.some(
      ({ prefix, suffix }) =>
        AFFECTED_PREFIX_PATTERN.test(prefix) || AFFECTED_SUFFIX_PATTERN.test(suffix),
    ) && !mentions.some(({ prefix }) => FIXED_PREFIX_PATTERN.test(prefix))
  );
}

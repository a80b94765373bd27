import { compact } from "es-toolkit";

/**
 * Returns the fields of a CPE 2.3 name, unescaped and with spaces for underscores:
 * `cpe:2.3:part:vendor:product:version:update:…`, with `target_sw` at index 10.
 */
export function splitCpeName(criteria: string): string[] {
  const text = criteria.replaceAll("_", " ");
  // Few names have an escape sequence, and a record can list thousands of names.
  if (!text.includes("\\")) return compact(text.split(":"));
  return (text.match(/(?:\\.|[^:])+/g) ?? []).map((field) => field.replace(/\\(.)/g, "$1"));
}

import { escape } from "es-toolkit";

/** Markup that is safe to embed, because `html` escaped every value in it. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null;

function toMarkup(value: HtmlValue | undefined): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(toMarkup).join("");
  return typeof value === "object" ? value.markup : escape(String(value));
}

/** Template tag that escapes each interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join("") };
}

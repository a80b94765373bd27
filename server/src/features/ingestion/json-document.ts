import { z } from "zod";

import { cleanText } from "../../lib/plain-text.ts";

/** Unlike `Buffer.toString`, it removes a byte order mark. */
const UTF8_DECODER = new TextDecoder();

/** A string from a publisher, sanitised for storage and collapsed to one line. */
export const publishedTextSchema = z.string().transform(cleanText);

export function parseJson(body: Buffer, documentName: string): unknown {
  try {
    return JSON.parse(UTF8_DECODER.decode(body));
  } catch (error) {
    throw new Error(`${documentName} is not JSON, or is cut off`, { cause: error });
  }
}

/** Throws an error that names `documentName` and the first field that does not match `schema`. */
export function parseJsonDocument<Document>(
  body: Buffer,
  schema: z.ZodType<Document>,
  documentName: string,
): Document {
  const result = schema.safeParse(parseJson(body, documentName));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${documentName} is invalid at "${issue?.path.join(".")}": ${issue?.message}`);
}

/**
 * Returns the elements that match `schema`, so that a malformed element does not discard the
 * others.
 */
export function parseValidElements<Element>(
  elements: unknown[],
  schema: z.ZodType<Element>,
): Element[] {
  return elements.flatMap((element) => {
    const result = schema.safeParse(element);
    return result.success ? [result.data] : [];
  });
}

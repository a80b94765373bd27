import { setImmediate } from "node:timers/promises";

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
const PLACEHOLDER = Buffer.from("null");

export type ByteStream = AsyncIterable<Buffer> | Iterable<Buffer>;

/** A nested object or array, or, as the last part, the document with `null` instead of each. */
interface JsonPart {
  kind: "element" | "envelope";
  bytes: Buffer;
}

/** Returns the offset of the quote that ends a string, or an offset past the end of `chunk`. */
function findClosingQuote(chunk: Buffer, startOffset: number): number {
  const { length } = chunk;
  let offset = startOffset;
  while (offset < length && chunk[offset] !== QUOTE) offset += chunk[offset] === BACKSLASH ? 2 : 1;
  return offset;
}

/** Returns a function that finds, in each chunk, the offsets where an element starts or ends. */
function createBoundaryScanner(elementDepth: number): (chunk: Buffer) => number[] {
  const state = { depth: 0, isInString: false, startOffset: 0 };
  return (chunk) => {
    const offsets: number[] = [];
    let { depth, isInString, startOffset: offset } = state;
    const { length } = chunk;
    for (; offset < length; offset += 1) {
      if (isInString) offset = findClosingQuote(chunk, offset);
      if (offset >= length) break;
      const byte = chunk[offset];
      if (byte === QUOTE) isInString = !isInString;
      else if (byte === OPENING_BRACE || byte === OPENING_BRACKET) {
        if (depth === elementDepth) offsets.push(offset);
        depth += 1;
      } else if (byte === CLOSING_BRACE || byte === CLOSING_BRACKET) {
        depth -= 1;
        if (depth === elementDepth) offsets.push(offset + 1);
      }
    }
    // An escape sequence can continue in the next chunk.
    Object.assign(state, { depth, isInString, startOffset: offset - length });
    return offsets;
  };
}

/**
 * Splits a JSON document into the objects and arrays that are nested `elementDepth` deep, so that
 * `JSON.parse` never blocks on a large one. It validates nothing: parse the envelope to check that
 * the document was complete.
 */
export async function* splitJsonDocument(
  chunks: ByteStream,
  elementDepth: number,
): AsyncGenerator<JsonPart> {
  const findBoundaries = createBoundaryScanner(elementDepth);
  const envelopeSlices: Buffer[] = [];
  let elementSlices: Buffer[] | null = null;

  for await (const chunk of chunks) {
    let start = 0;
    for (const end of findBoundaries(chunk)) {
      const slice = chunk.subarray(start, end);
      start = end;
      if (elementSlices === null) {
        // A copy, because a slice would keep its whole chunk in memory.
        envelopeSlices.push(Buffer.from(slice), PLACEHOLDER);
        elementSlices = [];
      } else {
        yield { kind: "element", bytes: Buffer.concat([...elementSlices, slice]) };
        elementSlices = null;
      }
    }
    (elementSlices ?? envelopeSlices).push(chunk.subarray(start));
    await setImmediate();
  }
  yield { kind: "envelope", bytes: Buffer.concat(envelopeSlices) };
}

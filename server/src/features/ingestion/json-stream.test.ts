import { chunk } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { splitJsonDocument } from "./json-stream.ts";

const ELEMENTS = [{ text: 'A "quoted" ]} é \\' }, [{ nested: [] }], {}];
const DOCUMENT = JSON.stringify({ before: "{[", list: [...ELEMENTS, 7], after: 1 });

async function splitText(text: string, chunkSize: number) {
  const chunks = chunk([...Buffer.from(text)], chunkSize).map((bytes) => Buffer.from(bytes));
  const parts = [];
  for await (const { bytes } of splitJsonDocument(chunks, 2)) parts.push(bytes.toString());
  return parts;
}

describe("splitJsonDocument", () => {
  it.each([1, 2, 7, 1000])(
    "yields each element and the envelope from chunks of %i",
    async (size) => {
      const parts = await splitText(DOCUMENT, size);

      expect(parts.map((part) => JSON.parse(part))).toEqual([
        ...ELEMENTS,
        { before: "{[", list: [null, null, null, 7], after: 1 },
      ]);
    },
  );

  it("yields the complete elements of a truncated document, and an envelope that is not JSON", async () => {
    expect(await splitText('{"list":[{"a":1},{"b"', 4)).toEqual(['{"a":1}', '{"list":[null,null']);
  });
});

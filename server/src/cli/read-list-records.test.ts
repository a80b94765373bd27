import { describe, expect, it } from "vitest";

import { buildChangeLog, buildListDocument } from "../../dev/cve-list.ts";
import { buildCveRecord } from "../../test/test-records.ts";
import { readListRecords } from "./read-list-records.ts";

const RECORD = buildCveRecord({ id: "CVE-2027-0001" });
const MISSING_RECORD = buildCveRecord({ id: "CVE-2027-2000" });

const toBuffer = (document: object) => Buffer.from(JSON.stringify(document));

async function readRelative(relativePath: string) {
  if (relativePath !== "2027/0xxx/CVE-2027-0001.json") throw new Error("HTTP 404");
  return toBuffer(buildListDocument(RECORD));
}

describe("readListRecords", () => {
  it("reads a single record", async () => {
    const { records } = await readListRecords(toBuffer(buildListDocument(RECORD)), readRelative);

    expect(records).toEqual([RECORD]);
  });

  it("reads the records that a log names, and warns of a missing one", async () => {
    const log = buildChangeLog([{ fetchTime: new Date(), new: [RECORD, MISSING_RECORD] }]);

    expect(await readListRecords(toBuffer(log), readRelative)).toEqual({
      records: [RECORD],
      warnings: ["CVE-2027-2000: HTTP 404"],
    });
  });

  it("fails when no record of the log is readable", async () => {
    const log = buildChangeLog([{ fetchTime: new Date(), new: [MISSING_RECORD] }]);

    await expect(readListRecords(toBuffer(log), readRelative)).rejects.toThrow("HTTP 404");
  });
});

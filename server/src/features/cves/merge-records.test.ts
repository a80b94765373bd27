import { describe, expect, it } from "vitest";

import { buildCveRecord } from "../../../test/test-records.ts";
import { type CveRecord, NVD_SCORER } from "./cve-record.ts";
import { mergeRecords } from "./merge-records.ts";

const HOURS_LATER = "2027-01-09T18:00:00.000Z";

function mergeCopies(listFields: Partial<CveRecord>, nvdFields: Partial<CveRecord>) {
  return mergeRecords({ cve_list: buildCveRecord(listFields), nvd: buildCveRecord(nvdFields) });
}

function buildMetric(scorer: string, score: number) {
  return { scorer, score, version: "3.1", vector: "CVSS:3.1/AV:N" };
}

describe("mergeRecords", () => {
  it("takes the description and `affected` from the CVE List, even when NVD's copy is later", () => {
    const listFields = { description: "List", affected: [{ product: "A", versions: [] }] };
    const nvdFields = { description: "NVD", affected: [{ product: "B", versions: [] }] };

    expect(mergeCopies(listFields, { ...nvdFields, modifiedAt: HOURS_LATER })).toMatchObject(
      listFields,
    );
  });

  it("takes them from NVD when its copy is later by more than the change log spans", () => {
    const nvdFields = { description: "NVD", modifiedAt: "2027-03-01T00:00:00.000Z" };

    expect(mergeCopies({ description: "List", title: "Title" }, nvdFields)).toMatchObject({
      description: "NVD",
      title: "Title",
    });
  });

  it("adds only NVD's own score to those of the CVE List", () => {
    const record = mergeCopies(
      { metrics: [buildMetric("acme", 5)] },
      { metrics: [buildMetric("cna@acme.example", 9), buildMetric(NVD_SCORER, 7)] },
    );

    expect(record?.metrics.map(({ score }) => score)).toEqual([7, 5]);
  });

  it("takes the scores that NVD relays when the CVE List's copy has none", () => {
    const metrics = [buildMetric("cna@acme.example", 9)];

    expect(mergeCopies({}, { metrics })).toMatchObject({ metrics });
  });

  it("adds NVD's tags to a reference", () => {
    const url = "https://acme.example/1";
    const record = mergeCopies(
      { references: [{ url, name: "Fix", tags: ["patch"] }] },
      { references: [{ url, tags: ["patch", "exploit"] }] },
    );

    expect(record?.references).toEqual([{ url, name: "Fix", tags: ["patch", "exploit"] }]);
  });

  it("takes the newer SSVC assessment", () => {
    const ssvc = { exploitation: "poc", assessedAt: HOURS_LATER } as const;
    const earlierSsvc = { exploitation: "none", assessedAt: "2027-01-09T12:00:00.000Z" } as const;

    expect(mergeCopies({ ssvc: earlierSsvc }, { ssvc })).toMatchObject({ ssvc });
  });

  it("takes the earlier publication time", () => {
    expect(mergeCopies({ publishedAt: HOURS_LATER }, {})?.publishedAt).toBe(
      "2027-01-09T12:00:00.000Z",
    );
  });

  it.each([
    ["the CVE List rejects it", { isRejected: true }, { modifiedAt: HOURS_LATER }, true],
    ["NVD rejects it later", {}, { isRejected: true, modifiedAt: HOURS_LATER }, true],
    ["the CVE List restores it later", { modifiedAt: HOURS_LATER }, { isRejected: true }, false],
  ])("decides rejection when %s", (_name, listFields, nvdFields, isRejected) => {
    expect(mergeCopies(listFields, nvdFields)).toMatchObject({ isRejected });
  });
});

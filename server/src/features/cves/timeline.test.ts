import { describe, expect, it } from "vitest";

import { storeTestEntries } from "../../../test/test-items.ts";
import { buildCveRecord, saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { saveCves, saveRecords } from "../ingestion/save-cves.ts";
import { NVD_SCORER } from "./cve-record.ts";

const server = setUpTestServer();

const CVE_ID = "CVE-2027-0001";
const NOW = "2027-01-10T12:00:00.000Z";
const OLD = { publishedAt: "2019-05-14T00:00:00.000Z" };
const EXPLOIT_LINK = { references: [{ url: "https://www.code.example/poc", tags: ["exploit"] }] };

function withScore(score: number) {
  return { metrics: [{ scorer: NVD_SCORER, version: "3.1", vector: "CVSS:3.1/AV:N", score }] };
}

function withSsvc(exploitation: "none" | "poc" | "active", day: string) {
  return { ssvc: { exploitation, assessedAt: `${day}T00:00:00.000Z` } };
}

async function listEvents() {
  const { api } = await createTestUser(server);
  return (await api.get(`/cves/${CVE_ID}/timeline`).expect(200)).body.events;
}

it("lists the events newest first", async () => {
  await saveTestRecord(server, { publishedAt: "2027-01-02T09:00:00.000Z", ...withScore(9.8) });
  const listing = { id: CVE_ID, kev: true, kevDateAdded: "2027-01-09" };
  await saveCves(server.context, [listing], { shouldAlert: false });
  const epssChange = { previousScore: 0.1, score: 0.7, scoreDate: "2027-01-05" };
  await storeTestEntries(server, [{ kind: "epss_increase", cveIds: [CVE_ID], epssChange }]);

  expect(await listEvents()).toMatchObject([
    { kind: "kev_listing", date: "2027-01-09", isFirstSeen: false },
    { kind: "epss_increase", date: "2027-01-05", previousScore: 0.1, score: 0.7 },
    { kind: "published", date: "2027-01-02T09:00:00.000Z", score: 9.8 },
  ]);
});

it("is empty for an id without a record", async () => {
  expect(await listEvents()).toEqual([]);
});

it("a score change is first seen, and the publication keeps the earlier score", async () => {
  await saveTestRecord(server, withScore(7.5));
  await saveTestRecord(server, withScore(9.8));

  expect(await listEvents()).toMatchObject([
    {
      kind: "score_change",
      date: NOW,
      isFirstSeen: true,
      previousScore: 7.5,
      score: 9.8,
      label: "NVD",
    },
    { kind: "published", score: 7.5 },
  ]);
});

describe("an exploit reference", () => {
  const UNDATED_EVENTS = [{ kind: "published" }, { kind: "exploit_reference", date: null }];

  it("is first seen when a stored record gains it", async () => {
    await saveTestRecord(server, OLD);
    await saveTestRecord(server, { ...OLD, ...EXPLOIT_LINK });

    expect((await listEvents())[0]).toMatchObject({ date: NOW, label: "code.example" });
  });

  it("is undated in a source's first copy of an old CVE", async () => {
    await saveTestRecord(server, OLD, "cve_list");
    await saveTestRecord(server, { ...OLD, ...EXPLOIT_LINK }, "nvd");

    expect(await listEvents()).toMatchObject(UNDATED_EVENTS);
  });

  it("is undated after a first import", async () => {
    const records = [buildCveRecord(EXPLOIT_LINK)];
    await saveRecords(server.context, "nvd", records, { shouldAlert: false });

    expect(await listEvents()).toMatchObject(UNDATED_EVENTS);
  });
});

describe("CISA's assessments", () => {
  it("each level keeps its first date", async () => {
    await saveTestRecord(server, { ...OLD, ...withSsvc("poc", "2026-12-01") });
    await saveTestRecord(server, { ...OLD, ...withSsvc("poc", "2026-12-20") });
    await saveTestRecord(server, { ...OLD, ...withSsvc("active", "2027-01-08") });

    expect(await listEvents()).toMatchObject([
      { kind: "ssvc_active", date: "2027-01-08T00:00:00.000Z" },
      { kind: "ssvc_poc", date: "2026-12-01T00:00:00.000Z" },
      { kind: "published" },
    ]);
  });

  it("one that follows the KEV listing has no event", async () => {
    await saveTestRecord(server, { ...OLD, ...withSsvc("active", "2027-01-08") });
    const listing = { id: CVE_ID, kev: true, kevDateAdded: "2021-11-03" };
    await saveCves(server.context, [listing], { shouldAlert: false });

    expect(await listEvents()).toMatchObject([{ kind: "kev_listing" }, { kind: "published" }]);
  });

  it("a withdrawn level has no event", async () => {
    await saveTestRecord(server, withSsvc("poc", "2027-01-09"));
    await saveTestRecord(server, withSsvc("none", "2027-01-10"));

    expect(await listEvents()).toMatchObject([{ kind: "published" }]);
  });
});

/** A router for each kind of capture. Each serves what was published by the time of `clock`. */
import { gzipSync } from "node:zlib";

import { Router } from "express";

import { getRecordPath } from "../../src/features/ingestion/cve-list/change-log.ts";
import type { Clock } from "../../src/lib/clock.ts";
import { toUtcDate } from "../../src/lib/utc-date.ts";
import { buildChangeLog } from "../cve-list.ts";
import { buildNvdPage, selectNvdPage } from "../nvd-api.ts";
import type { KevListing, ListDocument, NvdElement } from "./read-captures.ts";
import { getShiftMs, parseUtcTime, shiftIsoText } from "./shift-dates.ts";

/** A capture holds only a record's last state, which is served from its publication on. */
export function createNvdRouter(elements: NvdElement[], clock: Clock): Router {
  const records = elements.map((element) => ({
    element,
    id: element.cve.id,
    published: parseUtcTime(element.cve.published),
    lastModified: parseUtcTime(element.cve.lastModified),
  }));
  return Router().use((request, response) => {
    const query = new URLSearchParams(request.url.split("?")[1]);
    const publishedRecords = records.filter(({ published }) => published <= clock.now());
    const { page, startIndex, totalResults } = selectNvdPage(publishedRecords, query);
    const vulnerabilities = page.map(({ element }) => element);
    response.json(buildNvdPage(vulnerabilities, startIndex, totalResults));
  });
}

export function createKevRouter(listings: KevListing[], clock: Clock): Router {
  return Router().use((_request, response) => {
    const today = toUtcDate(clock.now());
    const vulnerabilities = listings.filter(({ dateAdded }) => dateAdded <= today);
    response.json({ count: vulnerabilities.length, vulnerabilities });
  });
}

export function createCveListRouter(documents: ListDocument[], clock: Clock): Router {
  const records = documents
    .map((document) => {
      const { cveId, datePublished, dateUpdated } = document.cveMetadata;
      const fetchTime = parseUtcTime(datePublished ?? dateUpdated);
      return { document, id: cveId, modifiedAt: fetchTime.toISOString(), fetchTime };
    })
    .toSorted((first, second) => first.fetchTime.getTime() - second.fetchTime.getTime());
  return Router()
    .get("/deltaLog.json", (_request, response) => {
      const batches = records
        .filter(({ fetchTime }) => fetchTime <= clock.now())
        .map((record) => ({ fetchTime: record.fetchTime, new: [record] }));
      response.json(buildChangeLog([{ fetchTime: new Date(0) }, ...batches]));
    })
    .use((request, response) => {
      const record = records.find(({ id }) => request.path === `/${getRecordPath(id)}`);
      if (record === undefined) response.sendStatus(404);
      else response.json(record.document);
    });
}

/** The newest file gets the date of `endTime`. The oldest is the current one until its date. */
export function createEpssRouter(
  textsByDate: Map<string, string>,
  endTime: Date,
  clock: Clock,
): Router {
  const capturedDates = [...textsByDate.keys()].toSorted();
  const shiftMs = getShiftMs(new Date(capturedDates.at(-1) ?? endTime), endTime);
  const textsByShiftedDate = new Map(
    [...textsByDate].map(([date, text]) => [shiftIsoText(date, shiftMs), text]),
  );
  const [oldestDate = "", ...laterDates] = [...textsByShiftedDate.keys()].toSorted();

  function buildFile(fileDate: string, scoreDate: string): Buffer | null {
    const text = textsByShiftedDate.get(fileDate)?.replace(/(?<=score_date:)[\d-]{10}/, scoreDate);
    return text === undefined ? null : gzipSync(text, { level: 1 });
  }

  return Router().get("/epss_scores-:name.csv.gz", (request, response) => {
    const today = toUtcDate(clock.now());
    const currentDate = laterDates.findLast((date) => date <= today) ?? oldestDate;
    const fileDate = request.params.name === "current" ? currentDate : String(request.params.name);
    if (response.set("ETag", `"${fileDate}"`).req.fresh) return void response.sendStatus(304);
    const file = buildFile(fileDate, fileDate <= today ? fileDate : today);
    if (file === null) response.sendStatus(404);
    else response.type("application/gzip").send(file);
  });
}

import { once } from "node:events";

import { addMilliseconds } from "date-fns/addMilliseconds";
import { max } from "date-fns/max";
import { subHours } from "date-fns/subHours";
import express, { type RequestHandler } from "express";

import { loadCatalogue } from "../../src/features/sources/catalogue.ts";
import type { SourceDefinition } from "../../src/features/sources/source-definition.ts";
import { getListeningPort } from "../../src/http/listening-port.ts";
import type { Clock } from "../../src/lib/clock.ts";
import { type Captures, readCaptures } from "./read-captures.ts";
import { createReplayClock, type ReplayClock } from "./replay-clock.ts";
import { createFeedReplay } from "./replay-feed.ts";
import {
  createCveListRouter,
  createEpssRouter,
  createKevRouter,
  createNvdRouter,
} from "./replay-routes.ts";
import { getShiftMs, parseUtcTime, shiftJsonDates } from "./shift-dates.ts";

export interface ReplayHost {
  /** The built-in sources that have a capture, with their URLs on this host. */
  catalogue: SourceDefinition[];
  clock: ReplayClock;
  ignoredPaths: string[];
  close(): Promise<void>;
}

export interface ReplayOptions {
  /** The clock starts this many days before the end. */
  dayCount: number;
  /** The captured time at which the replay ends. Every source then keeps its offset from it. */
  capturedEndTime?: Date;
}

interface Timeline {
  /** The time at which the shifted captures end, within the day before the real time. */
  endTime: Date;
  /** Null when each feed ends in the day before the real time. */
  feedShiftMs: number | null;
}

function findLastRecordTime({ nvdElements, kevListings }: Captures): Date | undefined {
  const times = [
    ...nvdElements.map(({ cve }) => cve.published),
    ...kevListings.map(({ dateAdded }) => dateAdded),
  ].map(parseUtcTime);
  return times.length === 0 ? undefined : max(times);
}

/** NVD, KEV and the CVE List use the same offset. */
function shiftRecords(captures: Captures, shiftMs: number): Captures {
  const { nvdElements, kevListings, listDocuments } = captures;
  return { ...captures, ...shiftJsonDates({ nvdElements, kevListings, listDocuments }, shiftMs) };
}

/** Returns null for a source without a capture. */
function createHandler(
  source: SourceDefinition,
  captures: Captures,
  { endTime, feedShiftMs }: Timeline,
  clock: Clock,
): RequestHandler | null {
  const { nvdElements, kevListings, listDocuments, epssFilesByDate, metasploitIndex } = captures;
  switch (source.parserId) {
    case "nvd":
      return nvdElements.length > 0 ? createNvdRouter(nvdElements, clock) : null;
    case "kev":
      return kevListings.length > 0 ? createKevRouter(kevListings, clock) : null;
    case "cve_list":
      return listDocuments.length > 0 ? createCveListRouter(listDocuments, clock) : null;
    case "epss":
      return epssFilesByDate.size > 0 ? createEpssRouter(epssFilesByDate, endTime, clock) : null;
    case "feed": {
      const body = captures.feedsBySourceId.get(source.id);
      if (body === undefined) return null;
      const getDocument = createFeedReplay(body, source.timeZone, new Date(), feedShiftMs);
      return (_request, response) => void response.type("text").send(getDocument(clock.now()));
    }
    case "metasploit":
      return metasploitIndex && ((_request, response) => void response.send(metasploitIndex));
  }
}

/** Serves `directory` on 127.0.0.1. */
export async function startReplayHost(
  directory: string,
  { dayCount, capturedEndTime }: ReplayOptions,
): Promise<ReplayHost> {
  const sources = loadCatalogue(undefined);
  const feedIds = sources.filter(({ parserId }) => parserId === "feed").map(({ id }) => id);
  const now = new Date();
  const originalCaptures = readCaptures(directory, feedIds);
  const lastTime = capturedEndTime ?? findLastRecordTime(originalCaptures) ?? now;
  const shiftMs = getShiftMs(lastTime, now);
  const captures = shiftRecords(originalCaptures, shiftMs);
  const endTime = addMilliseconds(lastTime, shiftMs);
  const timeline = { endTime, feedShiftMs: capturedEndTime ? shiftMs : null };
  const isAtRealTime = dayCount === 0 && capturedEndTime === undefined;
  const clock = createReplayClock(isAtRealTime ? now : subHours(endTime, dayCount * 24));

  const app = express();
  const capturedSources = sources.filter((source) => {
    const handler = createHandler(source, captures, timeline, clock);
    if (handler !== null) app.use(`/${source.id}`, handler);
    return handler !== null;
  });
  if (capturedSources.length === 0) throw new Error(`Directory ${directory} holds no capture`);

  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${getListeningPort(server)}`;
  return {
    catalogue: capturedSources.map((source) => ({
      ...source,
      // The CVE List's records and the dated EPSS files are relative to the source's file name.
      url: `${origin}/${source.id}/${new URL(source.url).pathname.split("/").at(-1)}`,
      mirrorUrl: undefined,
      requestIntervalSeconds: 0,
    })),
    clock,
    ignoredPaths: captures.ignoredPaths,
    async close() {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}

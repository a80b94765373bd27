import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { kebabCase, range, sortBy } from "es-toolkit";
import express, { type Express } from "express";

import { loadCatalogue } from "../../src/features/sources/catalogue.ts";
import type { SourceDefinition } from "../../src/features/sources/source-definition.ts";
import { getListeningPort } from "../../src/http/listening-port.ts";
import type { Severity } from "../../src/lib/severity.ts";
import type { KevListing } from "../kev-catalogue.ts";
import { buildNvdResponse } from "../nvd-api.ts";
import type { SampleArticle } from "./data/featured-articles.ts";
import { buildSampleEpssFile, EPSS_HISTORY_DAY_COUNT } from "./epss-files.ts";
import { buildFeedDocument, type FeedEntry } from "./feed-documents.ts";
import {
  buildPublishedListing,
  buildSampleKevCatalogue,
  type PublishedListing,
} from "./kev-catalogue.ts";
import { buildSampleModuleIndex } from "./module-index.ts";
import { listSampleNvdRecords } from "./nvd-records.ts";
import { SAMPLE_ARTICLES } from "./sample-articles.ts";
import { createSampleCveList, type SampleCveList } from "./sample-cve-list.ts";
import { getSampleDate, getSampleTime } from "./sample-time.ts";

/** Always returns 500, so that the Sources screen has a delayed source. */
export const FAILING_SOURCE_ID = "hkcert";

const DEFAULT_SOURCE_ID = "bleepingcomputer";
const PATHS_BY_PARSER_ID = {
  nvd: "/nvd/rest/json/cves/2.0",
  cve_list: "/cve-list/deltaLog.json",
  kev: "/kev/known_exploited_vulnerabilities.json",
  epss: "/epss/epss_scores-current.csv.gz",
  metasploit: "/metasploit/modules_metadata_base.json",
};

interface PublishedItem {
  title: string;
  summary?: string;
  severity?: Severity;
  sourceId?: string;
}

export interface SampleHost {
  /** The built-in catalogue, with every URL on this host. */
  catalogue: SourceDefinition[];
  /** Adds an entry to a feed, which that source's next poll ingests. */
  publishItem(item: PublishedItem): { sourceId: string; url: string };
  publishCve: SampleCveList["publishCve"];
  /** Adds a listing to the KEV catalogue, which its next poll ingests. */
  publishKevListing(listing: PublishedListing): void;
  close(): Promise<void>;
}

type SourcedEntry = FeedEntry & { sourceIds: string[] };

function buildEntry(article: SampleArticle, slug: string, now: Date): SourcedEntry {
  const { sourceIds, title, cveIds = [], severity } = article;
  const summary = `${article.summary} Sample data.`.trim();
  return {
    sourceIds,
    title,
    summary,
    url: `https://samples.example/${slug}`,
    content: [summary, ...cveIds, severity ? `Stated severity: ${severity}` : ""].join(" "),
    publishedAt: getSampleTime(now, article.ageDays),
  };
}

function toSampleSource(source: SourceDefinition, origin: string): SourceDefinition {
  if (source.parserId !== "feed") {
    return {
      ...source,
      url: origin + PATHS_BY_PARSER_ID[source.parserId],
      requestIntervalSeconds: 0,
    };
  }
  return {
    ...source,
    url: `${origin}/feeds/${source.id}`,
    severityPattern: String.raw`Stated severity: (\w+)\s*$`,
    boilerplatePattern: undefined,
    isGeneralFeed: false,
  };
}

function createApp(sources: SourceDefinition[], entries: SourcedEntry[], now: Date): Express {
  const app = express();
  app.get(`/feeds/${FAILING_SOURCE_ID}`, (_request, response) => response.sendStatus(500));
  for (const source of sources) {
    app.get(`/feeds/${source.id}`, (_request, response) => {
      const ownEntries = entries.filter((entry) => entry.sourceIds.includes(source.id));
      const newestFirst = sortBy(ownEntries, ["publishedAt"]).toReversed();
      const { contentType, body } = buildFeedDocument(source, newestFirst);
      response.type(contentType).send(body);
    });
  }

  app.get(PATHS_BY_PARSER_ID.nvd, (request, response) =>
    response.json(
      buildNvdResponse(listSampleNvdRecords(now), new URLSearchParams(request.url.split("?")[1])),
    ),
  );
  app.get(PATHS_BY_PARSER_ID.metasploit, (_request, response) =>
    response.json(buildSampleModuleIndex()),
  );
  app.get(PATHS_BY_PARSER_ID.epss, (_request, response) =>
    response.redirect(`epss_scores-${getSampleDate(now, 0)}.csv.gz`),
  );
  for (const ageDays of range(EPSS_HISTORY_DAY_COUNT + 1)) {
    app.get(`/epss/epss_scores-${getSampleDate(now, ageDays)}.csv.gz`, (_request, response) =>
      response.type("application/gzip").send(buildSampleEpssFile(now, ageDays)),
    );
  }
  return app;
}

/** Serves every source of the catalogue on 127.0.0.1, with samples dated relative to `now`. */
export async function startSampleHost({ port = 0, now = new Date() } = {}): Promise<SampleHost> {
  const sources = loadCatalogue(undefined);
  const entries = SAMPLE_ARTICLES.map((article) =>
    buildEntry(article, kebabCase(article.title), now),
  );
  const { router, publishCve } = createSampleCveList(now);
  const addedListings: KevListing[] = [];
  const server = createApp(sources, entries, now)
    .get(PATHS_BY_PARSER_ID.kev, (_request, response) =>
      response.json(buildSampleKevCatalogue(now, addedListings)),
    )
    .use("/cve-list", router)
    .listen(port, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${getListeningPort(server)}`;

  return {
    catalogue: sources.map((source) => toSampleSource(source, origin)),
    publishItem({ title, summary = "", severity, sourceId = DEFAULT_SOURCE_ID }) {
      const isFeed = sources.some(({ id, parserId }) => id === sourceId && parserId === "feed");
      if (!isFeed || sourceId === FAILING_SOURCE_ID) {
        throw new Error(`sourceId "${sourceId}" is not a working feed`);
      }
      const article = { sourceIds: [sourceId], title, summary, severity, ageDays: 0 };
      const entry = buildEntry(article, randomUUID(), new Date());
      entries.push(entry);
      return { sourceId, url: entry.url };
    },
    publishCve,
    publishKevListing: (listing) =>
      void addedListings.push(buildPublishedListing(listing, new Date())),
    async close() {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}

import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import { buildRelayConfig } from "../../dev/relay-config.ts";
import type { setUpLoopbackHost } from "../loopback-host.ts";
import { buildRss, buildRssItem } from "../test-feeds.ts";
import { type ServerProcess, startServerProcess } from "./server-process.ts";
import { createTestDatabase } from "./test-database.ts";
import { waitUntil } from "./wait-until.ts";

export const ACCOUNT = { email: "analyst@example.com", password: "correct horse", timezone: "UTC" };
export const DEVICE_TOKEN = "analyst-device-token";

/** Each has its own CVE, so each is pushed however the stories are grouped. */
const TITLES = [1001, 1002, 1003].map((number) => `OpenSSL advisory CVE-2027-${number}`);

/** The result of `waitForOutcome` when each article was stored, alerted and pushed exactly once. */
export const DELIVERED_ONCE = {
  itemTitles: TITLES,
  alertTitles: TITLES,
  deliveryStatuses: TITLES.map(() => "sent"),
  pushedTitles: TITLES,
};

async function writeSourcesFile(sources: object[]) {
  const directory = await mkdtemp(path.join(tmpdir(), "sevline-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, "sources.json");
  await writeFile(filePath, JSON.stringify(sources));
  return filePath;
}

function buildArticle(title: string) {
  const link = `https://news.example/${encodeURI(title)}`;
  return buildRssItem({ title, link, description: "Severity: Critical", pubDate: undefined });
}

/**
 * A database, a Gorush-format relay and sources that are polled each second, for one test. Each
 * element of `sourceFields` is a source; without a `url` it reads the feed of `publishArticles`.
 */
export async function createInstallation(
  host: ReturnType<typeof setUpLoopbackHost>,
  sourceFields: object[] = [{}],
) {
  const database = await createTestDatabase();
  const feedUrl = host.serve("/feed", { body: buildRss() });
  const sources = sourceFields.map((fields, index) => ({
    id: `source-${index}`,
    name: `Source ${index}`,
    type: "industry",
    feedKind: "rss",
    url: feedUrl,
    pollIntervalSeconds: 1,
    ...fields,
  }));

  host.serve("/api/config", { body: buildRelayConfig() });
  const pushedTitles: string[] = [];
  /** The relay accepts each request once `gate` resolves. */
  function serveRelay(gate?: Promise<unknown>) {
    return host.serve("/api/push", async ({ body }) => {
      await gate;
      const { notifications }: { notifications: { message: string }[] } = JSON.parse(body);
      pushedTitles.push(...notifications.map(({ message }) => message.split("\n")[0]!));
      return { body: { success: "ok", counts: notifications.length, logs: [] } };
    });
  }

  const environment = {
    DATABASE_URL: database.url,
    APP_SECRET: "test-secret-test-secret-test-secret",
    PUBLIC_URL: "https://sevline.example",
    CONTACT_EMAIL: "support@sevline.example",
    SOURCES_FILE: await writeSourcesFile(sources),
    PUSH_RELAY_URL: serveRelay(),
    OUTBOUND_ALLOWED_HOSTS: "127.0.0.1",
  };

  /**
   * Signs up a user whose rule matches the articles, once first imports no longer suppress alerts.
   */
  async function createSubscriber({ api }: ServerProcess) {
    const { body } = await api.post("/auth/signup").send(ACCOUNT).expect(201);
    const post = (route: string) => api.post(route).auth(body.accessToken, { type: "bearer" });
    await post("/devices").send({ token: DEVICE_TOKEN, platform: "ios" }).expect(204);
    await post("/rules")
      .send({ name: "OpenSSL", keywords: ["openssl"] })
      .expect(201);
    await waitUntil(() =>
      database.selectValues("select id from sources where last_success_at is null"),
    ).toEqual([]);
  }

  /** Waits until there are alerts and no matching or push job is left, and returns the outcome. */
  async function waitForOutcome() {
    const { selectValues } = database;
    await waitUntil(() =>
      selectValues(`
        select exists (select from alerts) and not exists (
          select from pgboss.job
          where name in ('assign-stories', 'match-items', 'create-alerts', 'deliver-pushes') and state < 'completed'
        )`),
    ).toEqual([true]);
    return {
      itemTitles: await selectValues("select title from items order by title"),
      alertTitles: await selectValues(
        "select title from alerts join items on items.id = item_id order by title",
      ),
      deliveryStatuses: await selectValues("select status from alert_deliveries"),
      pushedTitles: pushedTitles.toSorted(),
    };
  }

  return {
    database,
    serveRelay,
    createSubscriber,
    waitForOutcome,
    countRelayRequests: () => host.requests.filter(({ method }) => method === "POST").length,
    publishArticles: () => host.serve("/feed", { body: buildRss(...TITLES.map(buildArticle)) }),
    startServer: (overrides: Record<string, string> = {}) =>
      startServerProcess({ ...environment, ...overrides }),
  };
}

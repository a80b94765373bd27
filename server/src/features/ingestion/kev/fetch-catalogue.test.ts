import { beforeEach, describe, expect, it } from "vitest";

import { buildKevCatalogue } from "../../../../dev/kev-catalogue.ts";
import { setUpLoopbackHost } from "../../../../test/loopback-host.ts";
import { listStoredItems } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { loadCatalogue } from "../../sources/catalogue.ts";
import { pollSource } from "../poll-source.ts";
import { getMirrorUrl } from "./fetch-catalogue.ts";

const server = setUpTestServer();
const host = setUpLoopbackHost();

const FIRST = { cveID: "CVE-2024-0001" };
const SECOND = { cveID: "CVE-2024-0002" };
const body = buildKevCatalogue([FIRST]);

const pollKev = () => pollSource(server.context, "cisa-kev");

describe("a KEV source with a mirror", () => {
  beforeEach(async () => {
    const urls = { url: host.getUrl("/kev"), mirrorUrl: host.getUrl("/mirror") };
    await server.setSources([buildSource({ id: "cisa-kev", parserId: "kev", ...urls })]);
  });

  it("does not read the mirror while its own URL works", async () => {
    host.serve("/kev", { body });

    await pollKev();

    expect(host.requests.map(({ url }) => url.pathname)).toEqual(["/kev"]);
  });

  it.each([
    ["a 403", { status: 403 }],
    ["a block page", { body: "<html>Access denied</html>" }],
  ])("reads the mirror after %s", async (_name, reply) => {
    host.serve("/kev", reply);
    host.serve("/mirror", { body });

    expect(await pollKev()).toMatchObject({ status: "ok", counts: { stored: 1 } });
  });

  it("names both causes when the mirror fails too", async () => {
    host.serve("/kev", { status: 403 });

    expect(await pollKev()).toEqual({ status: "failed", cause: "HTTP 403; mirror: HTTP 404" });
  });

  it("sends validators only to the URL that issued them", async () => {
    host.serve("/kev", { status: 403 });
    host.serve("/mirror", { body, headers: { etag: '"mirror"' } });
    await pollKev();

    await pollKev();

    const etags = host.requests.slice(2).map(({ headers }) => headers["if-none-match"]);
    expect(etags).toEqual([undefined, '"mirror"']);
  });

  it("withdraws nothing when the mirror is outdated", async () => {
    const newerCatalogue = buildKevCatalogue([FIRST, SECOND]);
    host.serve("/kev", { body: { ...newerCatalogue, dateReleased: "2027-01-09T16:00:17.7836Z" } });
    await pollKev();
    host.serve("/kev", { status: 403 });
    host.serve("/mirror", { body: { ...body, dateReleased: "2027-01-08T16:00:17.7836Z" } });

    await pollKev();

    expect(await listStoredItems(server)).toMatchObject([{ kev: true }, { kev: true }]);
  });
});

describe("getMirrorUrl", () => {
  const source = loadCatalogue(undefined).find(({ parserId }) => parserId === "kev")!;

  it("returns CISA's mirror for the built-in source", () => {
    expect(getMirrorUrl(source)).toContain("/cisagov/kev-data/");
  });

  it.each(["127.0.0.1:8080", "localhost", "[::1]"])(
    "returns no real host for a URL on %s",
    (hostname) => {
      expect(getMirrorUrl({ ...source, url: `http://${hostname}/kev.json` })).toBeNull();
    },
  );
});

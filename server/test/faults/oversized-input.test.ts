import { once } from "node:events";
import { request, type ServerResponse } from "node:http";
import { pipeline, Readable } from "node:stream";
import { gzipSync } from "node:zlib";

import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { createInstallation } from "./installation.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

const MEMORY_CAP = { NODE_OPTIONS: "--max-old-space-size=192" };
const MEGABYTE = Buffer.alloc(1_000_000, " ".repeat(99) + "\n");

/** Concatenated gzip members decompress as one stream. */
function buildGzipBomb(megabyteCount: number, header = "") {
  const member = gzipSync(MEGABYTE);
  return Buffer.concat([gzipSync(header), ...range(megabyteCount).map(() => member)]);
}

function* generateEndlessBody() {
  while (true) yield MEGABYTE;
}

function sendEndlessBody(_request: unknown, response: ServerResponse) {
  pipeline(Readable.from(generateEndlessBody()), response, () => {});
}

const GZIP_BOMB = { headers: { "content-encoding": "gzip" }, body: buildGzipBomb(2000) };
const EPSS_BOMB = {
  body: buildGzipBomb(2000, "#model_version:v4,score_date:2025-01-01\ncve,epss,percentile\n"),
};

test.each([
  ["an unbounded feed", "feed", sendEndlessBody, "Response exceeds 20 MB"],
  ["a gzip bomb as a feed", "feed", GZIP_BOMB, "Response exceeds 20 MB"],
  ["a gzip bomb as an NVD page", "nvd", GZIP_BOMB, "Response exceeds 200 MB"],
  ["a gzip bomb as an EPSS file", "epss", EPSS_BOMB, "EPSS file exceeds 50 MB after decompression"],
])("%s is rejected under a memory cap", async (_name, parserId, reply, expectedError) => {
  const source = { parserId, url: host.serve("/oversized", reply), pollIntervalSeconds: 900 };
  const { database, startServer } = await createInstallation(host, [source]);

  await startServer(MEMORY_CAP);

  await waitUntil(() => database.selectValues("select last_error from sources")).toEqual([
    expectedError,
  ]);
});

test.each([
  ["a gigabyte before it is uploaded", { "content-length": "1000000000" }, Buffer.from("{")],
  ["a gzip bomb", { "content-encoding": "gzip" }, buildGzipBomb(20)],
])("the API rejects %s", async (_name, headers, body) => {
  const installation = await createInstallation(host);
  const { port } = await installation.startServer({ ...MEMORY_CAP, SERVER_ROLE: "api" });

  const upload = request(`http://127.0.0.1:${port}/auth/signin`, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
  }).end(body);
  const [response] = await once(upload, "response");
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

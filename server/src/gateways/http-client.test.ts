import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";

import { describe, expect, it } from "vitest";

import { setUpLoopbackHost } from "../../test/loopback-host.ts";
import { createHttpClient } from "./http-client.ts";

const host = setUpLoopbackHost();
const otherHost = setUpLoopbackHost();
const config = { CONTACT_EMAIL: "support@sevline.example", OUTBOUND_ALLOWED_HOSTS: ["127.0.0.1"] };
const client = createHttpClient(config);
const strictConfig = { ...config, OUTBOUND_ALLOWED_HOSTS: [] };

describe("fetchDocument", () => {
  it("returns the body and the validators", async () => {
    const url = host.serve("/feed", { body: "content", headers: { etag: 'W/"1"' } });

    expect(await client.fetchDocument(url)).toMatchObject({
      body: Buffer.from("content"),
      validators: { etag: 'W/"1"', lastModified: null },
    });
  });

  it("names the contact address in the User-Agent", async () => {
    await client.fetchDocument(host.serve("/feed", {}));

    expect(host.requests[0]?.headers["user-agent"]).toContain("support@sevline.example");
  });

  it("sends the validators unmodified and returns null for 304", async () => {
    const validators = { etag: 'W/"1"', lastModified: "Sun, 10 Jan 2027 09:00:00 GMT" };
    const url = host.serve("/feed", { status: 304 });

    expect(await client.fetchDocument(url, { validators })).toBeNull();
    expect(host.requests[0]?.headers).toMatchObject({
      "if-none-match": validators.etag,
      "if-modified-since": validators.lastModified,
    });
  });

  it("returns the URL after a redirect", async () => {
    const newUrl = host.serve("/new", { body: "content" });
    const url = host.serve("/old", { status: 301, headers: { location: newUrl } });

    expect(await client.fetchDocument(url)).toMatchObject({ url: newUrl });
  });

  it("accepts feeds, JSON and any other type", async () => {
    await client.fetchDocument(host.serve("/feed", {}));

    expect(host.requests[0]?.headers.accept).toMatch(/^application\/rss\+xml.*json.*\*\/\*/);
  });

  it("keeps the caller's headers on a redirect within the origin", async () => {
    const url = host.serve("/old", { status: 302, headers: { location: host.serve("/new", {}) } });

    await client.fetchDocument(url, { headers: { apiKey: "secret" } });

    expect(host.requests.map(({ headers }) => headers.apikey)).toEqual(["secret", "secret"]);
  });

  it("drops the caller's headers on a redirect to another origin", async () => {
    const location = otherHost.serve("/new", {});
    const url = host.serve("/old", { status: 302, headers: { location } });

    await client.fetchDocument(url, { headers: { apiKey: "secret", "X-Token": "secret" } });

    expect(otherHost.requests).toHaveLength(1);
    expect(JSON.stringify(otherHost.requests)).not.toContain("secret");
  });

  it("reads a response with 100 KB of headers", async () => {
    const headers = { "content-security-policy": "a".repeat(100_000) };

    expect(
      await client.fetchDocument(host.serve("/feed", { body: "content", headers })),
    ).toMatchObject({
      body: Buffer.from("content"),
    });
  });

  it("rejects a response with 300 KB of headers", async () => {
    const url = host.serve("/feed", {
      headers: { "content-security-policy": "a".repeat(300_000) },
    });

    await expect(client.fetchDocument(url)).rejects.toThrow("Response headers are too large");
  });

  it.each([
    ["120", 120],
    ["Sun, 10 Jan 2027 09:05:00 GMT", 300],
    ["soon", null],
  ])("reads Retry-After %s as %s seconds", async (retryAfter, retryAfterSeconds) => {
    const headers = { "retry-after": retryAfter, date: "Sun, 10 Jan 2027 09:00:00 GMT" };
    const url = host.serve("/feed", { status: 429, headers });

    await expect(client.fetchDocument(url)).rejects.toMatchObject({
      message: "HTTP 429",
      retryAfterSeconds,
    });
  });

  it("times out when the body stalls", async () => {
    const url = host.serve("/feed", (_, response) => void response.write("start"));

    await expect(client.fetchDocument(url, { timeoutMs: 200 })).rejects.toThrow("Timed out");
  });

  it("fails when the connection closes before the end of the body", async () => {
    const url = host.serve("/feed", (_, response) => {
      response.write("start", () => response.destroy());
    });

    await expect(client.fetchDocument(url)).rejects.toThrow("Connection closed");
  });

  it("applies the size limit after decompression", async () => {
    const body = gzipSync(Buffer.alloc(21_000_000));
    const url = host.serve("/feed", { body, headers: { "content-encoding": "gzip" } });

    await expect(client.fetchDocument(url)).rejects.toThrow("Response exceeds 20 MB");
  });

  it("rejects a private address that is not allowed", async () => {
    const url = host.serve("/feed", {});

    await expect(createHttpClient(strictConfig).fetchDocument(url)).rejects.toThrow("Private");
    expect(host.requests).toEqual([]);
  });

  it("rejects a redirect from an allowed host to a private one", async () => {
    const location = host.serve("/internal", {}).replace("127.0.0.1", "localhost");
    const url = host.serve("/feed", { status: 302, headers: { location } });

    await expect(client.fetchDocument(url)).rejects.toThrow("Private address refused");
    expect(host.requests).toHaveLength(1);
  });
});

describe("streamDocument", () => {
  it("yields the body", async () => {
    const document = await client.streamDocument(host.serve("/scores", { body: "a,b" }));

    expect(await text(document!.body)).toBe("a,b");
  });
});

describe("postJson", () => {
  it("sends the value as JSON", async () => {
    await client.postJson(host.serve("/hook", {}), { text: "hello" });

    expect(host.requests).toMatchObject([{ method: "POST", body: '{"text":"hello"}' }]);
  });

  it("returns an error status with its body and retry time", async () => {
    const url = host.serve("/hook", { status: 429, body: "busy", headers: { "retry-after": "7" } });

    expect(await client.postJson(url, {})).toEqual({
      status: 429,
      body: "busy",
      retryAfterSeconds: 7,
    });
  });

  it("follows no redirect", async () => {
    const url = host.serve("/hook", { status: 307, headers: { location: "/other" } });

    expect(await client.postJson(url, {})).toMatchObject({ status: 307 });
  });

  it("rejects a private address", async () => {
    const url = host.serve("/hook", {});

    await expect(createHttpClient(strictConfig).postJson(url, {})).rejects.toThrow("Private");
  });
});

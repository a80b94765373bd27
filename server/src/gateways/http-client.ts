import { once, setMaxListeners } from "node:events";
import type { IncomingHttpHeaders } from "node:http";
import { addAbortSignal } from "node:stream";
import { buffer } from "node:stream/consumers";

import got, { type Request, type Response } from "got";
import { globalHttpAgent, globalHttpsAgent } from "request-filtering-agent";

import type { FetchConfig } from "../config.ts";
import { DownloadCancelledError, HttpError, toHttpError } from "./http-error.ts";

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_BYTES = 20_000_000;
/** Node's default of 16 KB is less than some publishers' Content-Security-Policy. */
const MAX_HEADER_BYTES = 256 * 1024;
/** Some hosts reject a request without it. A URL with several formats should return its feed. */
const ACCEPT =
  "application/rss+xml, application/atom+xml, application/xml;q=0.9, application/json;q=0.9, */*;q=0.8";
const FILTERING_AGENTS = { http: globalHttpAgent, https: globalHttpsAgent };

/** The `ETag` and `Last-Modified` of a response. A `SourceRow` is assignable to it. */
export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

interface RequestOptions {
  /** They can be credentials, so a redirect to another origin drops them. */
  headers?: Record<string, string | undefined>;
  /** Covers redirects and reading the whole body. */
  timeoutMs?: number;
  /** Applies after `Content-Encoding` is decoded. */
  maxBytes?: number;
}

interface FetchOptions extends RequestOptions {
  /** Makes the request conditional. */
  validators?: Validators;
}

export interface HttpDocument<Body = Buffer> {
  body: Body;
  /** The URL after redirects. */
  url: string;
  contentType: string | null;
  validators: Validators;
}

export interface PostResult {
  status: number;
  body: string;
  retryAfterSeconds: number | null;
}

/** Every method throws an `HttpError` on a network failure, a timeout or an oversized body. */
export interface HttpClient {
  /** Returns null for 304 Not Modified, and throws for any other status outside 2xx. */
  fetchDocument(url: string, options?: FetchOptions): Promise<HttpDocument | null>;
  /** Like `fetchDocument`, but the body is read on demand. */
  streamDocument(
    url: string,
    options?: FetchOptions,
  ): Promise<HttpDocument<AsyncIterable<Buffer>> | null>;
  /** Follows no redirect and returns every status. */
  postJson(url: string, json: unknown, options?: RequestOptions): Promise<PostResult>;
  /** Makes every current and later download throw a `DownloadCancelledError`. Posts continue. */
  cancelDownloads(): void;
}

function parseRetryAfter({ "retry-after": retryAfter, date }: IncomingHttpHeaders): number | null {
  if (retryAfter === undefined) return null;
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter);
  const responseTime = date === undefined ? Date.now() : Date.parse(date);
  const seconds = Math.ceil((Date.parse(retryAfter) - responseTime) / 1000);
  return Number.isNaN(seconds) ? null : Math.max(seconds, 0);
}

async function* readBody(
  request: Request,
  maxBytes: number,
  convertError: (error: unknown) => Error,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    for await (const chunk of request as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new HttpError(`Response exceeds ${maxBytes / 1e6} MB`, request.response?.statusCode);
      }
      yield chunk;
    }
  } catch (error) {
    throw convertError(error);
  }
}

export function createHttpClient({
  CONTACT_EMAIL,
  OUTBOUND_ALLOWED_HOSTS,
}: FetchConfig): HttpClient {
  const userAgent = CONTACT_EMAIL ? `Sevline/1.0 (${CONTACT_EMAIL})` : "Sevline/1.0";
  const allowedHosts = new Set(OUTBOUND_ALLOWED_HOSTS.map((host) => host.toLowerCase()));

  const cancellation = new AbortController();
  // Each download adds a listener while it runs.
  setMaxListeners(Infinity, cancellation.signal);

  async function sendRequest(
    url: string,
    {
      headers = {},
      validators,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      maxBytes = DEFAULT_MAX_BYTES,
    }: FetchOptions,
    json?: unknown,
  ): Promise<{ request: Request; response: Response; body: AsyncIterable<Buffer> }> {
    const isPost = json !== undefined;
    const convertError = (error: unknown): Error =>
      !isPost && cancellation.signal.aborted
        ? new DownloadCancelledError()
        : toHttpError(error, timeoutMs);
    try {
      const request = got.stream(url, {
        method: isPost ? "POST" : "GET",
        json,
        headers: {
          "user-agent": userAgent,
          accept: isPost ? "*/*" : ACCEPT,
          "if-none-match": validators?.etag ?? undefined,
          "if-modified-since": validators?.lastModified ?? undefined,
          ...headers,
        },
        maxHeaderSize: MAX_HEADER_BYTES,
        followRedirect: !isPost,
        throwHttpErrors: false,
        signal: AbortSignal.timeout(timeoutMs),
        hooks: {
          beforeRedirect: [
            (options) => {
              if ((options.url as URL).origin === new URL(url).origin) return;
              for (const name of Object.keys(headers)) delete options.headers[name.toLowerCase()];
            },
          ],
          // Runs again for each redirect.
          beforeRequest: [
            (options) => {
              const { hostname, host } = options.url as URL;
              const isAllowed = allowedHosts.has(hostname) || allowedHosts.has(host);
              options.agent = isAllowed ? { http: undefined, https: undefined } : FILTERING_AGENTS;
            },
          ],
        },
      });
      // Without a listener, an error before the body is read would end the process.
      request.on("error", () => {});
      if (!isPost) addAbortSignal(cancellation.signal, request);
      const [response] = (await once(request, "response")) as [Response];
      return { request, response, body: readBody(request, maxBytes, convertError) };
    } catch (error) {
      throw convertError(error);
    }
  }

  const streamDocument: HttpClient["streamDocument"] = async (url, options = {}) => {
    const { request, response, body } = await sendRequest(url, options);
    const { statusCode, headers } = response;
    if (statusCode >= 300) {
      request.destroy();
      if (statusCode === 304) return null;
      throw new HttpError(`HTTP ${statusCode}`, statusCode, parseRetryAfter(headers), headers);
    }
    return {
      body,
      url: response.url,
      contentType: headers["content-type"] ?? null,
      validators: { etag: headers.etag ?? null, lastModified: headers["last-modified"] ?? null },
    };
  };

  return {
    streamDocument,
    cancelDownloads: () => cancellation.abort(),
    async fetchDocument(url, options) {
      const document = await streamDocument(url, options);
      return document && { ...document, body: await buffer(document.body) };
    },
    async postJson(url, json, options = {}) {
      const { response, body } = await sendRequest(url, options, json);
      return {
        status: response.statusCode,
        body: (await buffer(body)).toString(),
        retryAfterSeconds: parseRetryAfter(response.headers),
      };
    },
  };
}

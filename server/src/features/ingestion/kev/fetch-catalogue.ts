import type { Context } from "../../../context.ts";
import type { Validators } from "../../../gateways/http-client.ts";
import { DownloadCancelledError, HttpError } from "../../../gateways/http-error.ts";
import { getErrorMessage } from "../../../lib/error-message.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { type KevCatalogue, parseKevCatalogue } from "./parse-kev-catalogue.ts";

const LOOPBACK_HOST_PATTERN = /^(?:127(?:\.\d+){3}|\[::1\]|(?:.+\.)?localhost)$/;

/** Validators with the URL that issued them. They are not valid for another host. */
interface UrlValidators {
  url: string;
  validators: Validators;
}

type FetchedCatalogue = UrlValidators & { catalogue: KevCatalogue };

function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}

/** A copy of the sources file whose `url` points at a local fake must contact no real host. */
export function getMirrorUrl({ url, mirrorUrl }: SourceDefinition): string | null {
  if (mirrorUrl === undefined) return null;
  return isLoopbackUrl(url) && !isLoopbackUrl(mirrorUrl) ? null : mirrorUrl;
}

async function fetchFromUrl(
  { gateways, clock }: Context,
  url: string,
  previous: UrlValidators,
): Promise<FetchedCatalogue | null> {
  const validators = url === previous.url ? previous.validators : undefined;
  const document = await gateways.http.fetchDocument(url, { validators });
  if (document === null) return null;
  const catalogue = parseKevCatalogue(document.body, clock.now());
  return { url, validators: document.validators, catalogue };
}

/**
 * Reads the source's `url`, or its mirror when `url` returns no catalogue. Null means unchanged.
 */
export async function fetchCatalogue(
  context: Context,
  source: SourceDefinition,
  previous: UrlValidators,
): Promise<FetchedCatalogue | null> {
  try {
    return await fetchFromUrl(context, source.url, previous);
  } catch (error) {
    const mirrorUrl = getMirrorUrl(source);
    if (mirrorUrl === null || error instanceof DownloadCancelledError) throw error;
    context.logger.warn({ sourceId: source.id, error }, "KEV request failed; reading the mirror");

    return fetchFromUrl(context, mirrorUrl, previous).catch((mirrorError: unknown) => {
      if (mirrorError instanceof DownloadCancelledError) throw mirrorError;
      const message = `${getErrorMessage(error)}; mirror: ${getErrorMessage(mirrorError)}`;
      const { status = null, retryAfterSeconds = null } = error instanceof HttpError ? error : {};
      throw new HttpError(message, status, retryAfterSeconds);
    });
  }
}

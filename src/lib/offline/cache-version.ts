/** The storage layout. Adding a response field needs no new version: see `upgrade-responses.ts`. */
export const CACHE_VERSION = "1";

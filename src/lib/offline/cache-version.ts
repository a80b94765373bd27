/** The storage layout. A response that gains a field keeps it: see `upgrade-responses.ts`. */
export const CACHE_VERSION = "1";

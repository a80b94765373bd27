/** Increase it when a cached response changes shape. A cache of another version is discarded. */
export const CACHE_VERSION = "1";

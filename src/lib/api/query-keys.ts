/** Every query key. A key starts with its resource, so that a prefix invalidates related queries. */
export const queryKeys = {
  me: ["me"],
  digest: ["digest"],
  sources: ["sources"],
} as const;

/** Every PostgreSQL advisory lock key that the server takes. */
export const ADVISORY_LOCK_KEYS = {
  migrations: 7_100_001,
  itemWrites: 7_100_002,
  storyAssignment: 7_100_003,
  epssImports: 7_100_010,
  billingEvents: 7_100_014,
} as const;

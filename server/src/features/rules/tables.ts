import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { MIN_EXPLOITATION_LEVELS } from "../../lib/exploitation.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { users } from "../auth/tables.ts";
import { teams } from "../orgs/tables.ts";

export const CHANNELS = ["push", "email", "slack", "teams"] as const;

export type Channel = (typeof CHANNELS)[number];

export const alertRules = pgTable(
  "alert_rules",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** With `orgTeamId`, it is the admin who routed the rule, and null once they are not one. */
    ownerId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** A rule with a team belongs to the team's organisation; any other rule is personal. */
    orgTeamId: uuid().references(() => teams.id, { onDelete: "set null" }),
    name: text().notNull(),
    keywords: text().array().notNull().default([]),
    excludeKeywords: text().array().notNull().default([]),
    /** Restricts `keywords`, but not `excludeKeywords`, to the affected products. */
    productsOnly: boolean().notNull().default(false),
    productIds: text().array().notNull().default([]),
    /** Adds the products that the owner follows, or the team's organisation, to `productIds`. */
    includesFollowedProducts: boolean().notNull().default(false),
    sourceIds: text().array().notNull().default([]),
    severities: text({ enum: SEVERITIES }).array().notNull().default([]),
    minEpss: doublePrecision(),
    minExploitation: text({ enum: MIN_EXPLOITATION_LEVELS }),
    kevOnly: boolean().notNull().default(false),
    frameworks: text().array().notNull().default([]),
    channels: text({ enum: CHANNELS }).array().notNull().default(["push"]),
    enabled: boolean().notNull().default(true),
    /** The plan's limit disabled the rule, and enables it again when the plan is restored. */
    isPausedByPlan: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
    /** Orders rules that have the same `createdAt`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [index().on(table.ownerId), index().on(table.orgTeamId)],
);

export type RuleRow = typeof alertRules.$inferSelect;

/** The vendor and product names in `cves`, aggregated by a job for keyword suggestions. */
export const keywordSuggestions = pgTable(
  "keyword_suggestions",
  {
    /** The folded form of `name`. */
    term: text().primaryKey(),
    name: text().notNull(),
    cveCount: integer().notNull(),
  },
  (table) => [index().on(table.term.op("text_pattern_ops"))],
);

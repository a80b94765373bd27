import { randomUUID } from "node:crypto";

import { addYears, subDays } from "date-fns";

import type { Context } from "../src/context.ts";
import { createUser } from "../src/features/auth/credentials.ts";
import type { CurrentUser } from "../src/features/auth/current-user.ts";
import { users } from "../src/features/auth/tables.ts";
import { applyBillingEvent } from "../src/features/billing/apply-event.ts";
import { updateDigest } from "../src/features/digests/settings.ts";
import type { Tier } from "../src/features/entitlements/tier-limits.ts";
import { pinFramework } from "../src/features/frameworks/pins.ts";
import type { RuleInput } from "../src/features/rules/schemas.ts";
import { createRule } from "../src/features/rules/write-rules.ts";
import { createSavedSearch } from "../src/features/search/saved-searches.ts";
import { searchFiltersSchema } from "../src/features/search/schemas.ts";
import type { ChatMocks } from "./chat-mocks.ts";
import { withClockAt } from "./seed-alerts.ts";
import { FREE_FOLLOWS, ORGANISATION_FOLLOWS, PRO_FOLLOWS, seedFollows } from "./seed-follows.ts";
import { seedOrganisation } from "./seed-organisation.ts";
import testLogins from "./test-logins.json" with { type: "json" };

const ACCOUNT_AGE_DAYS = 20;
const PINNED_FRAMEWORK_IDS = ["pci-dss", "iso-27001", "hipaa"];

const PRO_RULES: RuleInput[] = [
  {
    name: "Edge devices",
    keywords: ["gateway", "firewall", '"vpn"'],
    severities: ["critical", "high"],
  },
  { name: "OpenSSL", keywords: ["openssl"], severities: ["critical"] },
  { name: "My products", includesFollowedProducts: true, severities: ["critical", "high"] },
  { name: "Card data", frameworks: ["pci-dss"], enabled: false },
  { name: "Exploited now", kevOnly: true, severities: ["critical"] },
];

const SAVED_SEARCHES = [
  { name: "Ransomware this month", query: "ransomware", filters: { days: 30 } },
  { name: "Likely to be exploited", query: "", filters: { minEpss: 0.1, sort: "epss" } },
  { name: "Health data", query: "", filters: { framework: ["hipaa"] } },
];

async function createTestLogin(context: Context, label: string, tier: Tier): Promise<CurrentUser> {
  const login = testLogins.find((candidate) => candidate.label === label);
  if (login === undefined) throw new Error(`test-logins.json has no label "${label}"`);
  const { id } = await createUser(context, { ...login, timezone: "UTC" });

  if (tier !== "free") {
    await applyBillingEvent(context, {
      eventId: randomUUID(),
      userId: id,
      storeAccountId: id,
      product: tier === "pro" ? "pro_yearly" : "enterprise",
      state: "active",
      occurredAt: context.clock.now(),
      expiresAt: addYears(context.clock.now(), 1),
      seats: tier === "enterprise" ? 10 : null,
    });
    for (const frameworkId of PINNED_FRAMEWORK_IDS) await pinFramework(context.db, id, frameworkId);
  }
  return { id, tier, sessionId: randomUUID() };
}

async function seedProData(context: Context, user: CurrentUser): Promise<void> {
  for (const rule of PRO_RULES) await createRule(context, user, rule);
  for (const { filters, ...search } of SAVED_SEARCHES) {
    await createSavedSearch(context, user, {
      ...search,
      filters: searchFiltersSchema.parse(filters),
    });
  }
}

/** Creates the test logins and their data in a database that has no users. */
export async function seedAccounts(context: Context, chatMocks: ChatMocks): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;

  const pastContext = withClockAt(context, subDays(context.clock.now(), ACCOUNT_AGE_DAYS));
  const freeUser = await createTestLogin(pastContext, "Free", "free");
  const proUser = await createTestLogin(pastContext, "Pro", "pro");
  const admin = await createTestLogin(pastContext, "Enterprise admin", "enterprise");
  // The member's tier comes from the organisation.
  const member = await createTestLogin(pastContext, "Enterprise member", "free");

  await createRule(pastContext, freeUser, { name: "VPN gateways", keywords: ['"vpn"'] });
  await seedProData(pastContext, proUser);
  await updateDigest(context, proUser.id, { frequency: "daily" });
  await context.db.update(users).set({ isEmailConfirmed: true, hasSeenProductPicker: true });
  await seedOrganisation(pastContext, admin, member.id, chatMocks);
  await seedFollows(pastContext, freeUser, FREE_FOLLOWS);
  await seedFollows(pastContext, proUser, PRO_FOLLOWS);
  await seedFollows(pastContext, admin, ORGANISATION_FOLLOWS);
}

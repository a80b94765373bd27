import { compact, sumBy } from "es-toolkit";
import { z } from "zod";

import { SEVERITY_LABELS, type Severity } from "../../lib/severity.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import type { StorySignals } from "../items/cards/schemas.ts";

export const reasonSchema = z
  .object({
    kind: z.enum([
      "followed_product",
      "kev",
      "exploitation",
      "severity",
      "framework",
      "topic",
      "publishers",
    ]),
    label: z.string(),
  })
  .meta({ id: "BriefingReason" });

export type Reason = z.infer<typeof reasonSchema>;

export interface Candidate {
  storyId: string;
  severity: Severity;
  updatedAtMs: number;
  signals: StorySignals;
  /** It affects a product that the reader follows. */
  isFollowed: boolean;
}

export interface RankingOptions {
  periodStart: Date;
  pinnedFrameworkIds: string[];
}

type RankingFactor = Reason & { points: number };

const SEVERITY_POINTS = { critical: 20, high: 12, medium: 5, low: 1 };

/** A minor flaw in a followed product ranks above other news, and below a newly exploited flaw. */
const FOLLOWED_POINTS = { critical: 80, high: 80, medium: 45, low: 45, unknown: 45 };

const EXPLOITATION_FACTORS = {
  newListing: { kind: "kev", label: "KEV", points: 45 },
  attacks: { kind: "exploitation", label: "Exploited", points: 40 },
  reportedAttacks: { kind: "exploitation", label: "Attacks reported", points: 40 },
  oldListingWithAttackNews: { kind: "kev", label: "Already in KEV", points: 35 },
  // An advisory that mentions an old listing does not report a new attack.
  oldListing: { kind: "kev", label: "Already in KEV", points: 20 },
  // A round-up, whose listings are separate stories.
  mentionedListing: { kind: "kev", label: "KEV", points: 20 },
  weaponized: { kind: "exploitation", label: "Weaponized", points: 12 },
  poc: { kind: "exploitation", label: "Proof of concept", points: 4 },
} satisfies Record<string, RankingFactor>;

const POINTS_PER_FURTHER_PUBLISHER = 7;
const MAX_PUBLISHER_POINTS = 35;
const FRAMEWORK_POINTS = 15;

function getListingFactor(
  { kevListedAtMs, attackNewsAtMs }: StorySignals,
  periodStart: Date,
): RankingFactor {
  if (kevListedAtMs === null) return EXPLOITATION_FACTORS.mentionedListing;
  if (kevListedAtMs >= periodStart.getTime()) return EXPLOITATION_FACTORS.newListing;
  return attackNewsAtMs !== null && attackNewsAtMs >= periodStart.getTime()
    ? EXPLOITATION_FACTORS.oldListingWithAttackNews
    : EXPLOITATION_FACTORS.oldListing;
}

function findExploitationFactor(signals: StorySignals, periodStart: Date): RankingFactor | null {
  const { kev, exploitation, isReportedExploited } = signals;
  if (kev) return getListingFactor(signals, periodStart);
  if (exploitation === "active") return EXPLOITATION_FACTORS.attacks;
  if (isReportedExploited) return EXPLOITATION_FACTORS.reportedAttacks;
  return exploitation === "none" ? null : EXPLOITATION_FACTORS[exploitation];
}

/**
 * KEV listed the story's flaw within the period, or it is reported as exploited and not listed yet.
 */
export function isNewlyExploited(signals: StorySignals, periodStart: Date): boolean {
  const factor = findExploitationFactor(signals, periodStart);
  return factor !== null && factor.points >= EXPLOITATION_FACTORS.reportedAttacks.points;
}

function findFrameworkFactor(
  { frameworks }: StorySignals,
  pinnedIds: string[],
): RankingFactor | null {
  const pinnedId = frameworks.find((id) => pinnedIds.includes(id));
  const framework = pinnedId && FRAMEWORKS.find(({ id }) => id === pinnedId);
  if (!framework) return null;
  return { kind: "framework", label: framework.shortName, points: FRAMEWORK_POINTS };
}

function buildPublisherFactor({ publisherCount }: StorySignals): RankingFactor {
  const furtherCount = Math.max(publisherCount - 1, 0);
  return {
    kind: "publishers",
    label: furtherCount === 0 ? "1 publisher" : `${publisherCount} publishers`,
    points: Math.min(furtherCount * POINTS_PER_FURTHER_PUBLISHER, MAX_PUBLISHER_POINTS),
  };
}

function listFactors(
  { severity, signals, isFollowed }: Candidate,
  { periodStart, pinnedFrameworkIds }: RankingOptions,
): RankingFactor[] {
  const optionalFactors: (RankingFactor | false | null)[] = [
    isFollowed && {
      kind: "followed_product",
      label: "You run this",
      points: FOLLOWED_POINTS[severity],
    },
    findExploitationFactor(signals, periodStart),
    severity !== "unknown" && {
      kind: "severity",
      label: SEVERITY_LABELS[severity],
      points: SEVERITY_POINTS[severity],
    },
    findFrameworkFactor(signals, pinnedFrameworkIds),
  ];
  const factors = compact(optionalFactors);
  const isPublisherCountShown = signals.publisherCount > 1 || factors.length === 0;
  return isPublisherCountShown ? [...factors, buildPublisherFactor(signals)] : factors;
}

/** The reasons for the story's rank, the most user-specific first. There is always at least one. */
export function listReasons(candidate: Candidate, options: RankingOptions): Reason[] {
  return listFactors(candidate, options).map(({ kind, label }) => ({ kind, label }));
}

/** Orders by the sum of each story's points, and equal sums newest first. */
export function rankStories(candidates: Candidate[], options: RankingOptions): Candidate[] {
  return candidates
    .map((story) => ({ story, total: sumBy(listFactors(story, options), ({ points }) => points) }))
    .toSorted(
      (first, second) =>
        second.total - first.total ||
        second.story.updatedAtMs - first.story.updatedAtMs ||
        (first.story.storyId < second.story.storyId ? 1 : -1),
    )
    .map(({ story }) => story);
}

import { differenceInHours } from "date-fns/differenceInHours";
import { partition } from "es-toolkit";
import { z } from "zod";

/**
 * A publisher withdraws a few entries a year. A file that lacks more than this may be incomplete.
 */
const MAX_IMMEDIATE_COUNT = 25;
/** A file that lacks a larger share is almost certainly incomplete. */
const MAX_PLAUSIBLE_SHARE = 0.1;

/** For each id whose withdrawal is deferred, the time since which its entry has been missing. */
export const missingSinceSchema = z.record(z.string(), z.coerce.date()).default({});

type MissingSince = z.output<typeof missingSinceSchema>;

interface WithdrawalPlan {
  withdrawnIds: string[];
  /** The missing entries whose withdrawal is still deferred. */
  missingSince: MissingSince;
}

function getConfirmationHours(missingCount: number, storedCount: number): number {
  if (missingCount <= MAX_IMMEDIATE_COUNT) return 0;
  return missingCount <= storedCount * MAX_PLAUSIBLE_SHARE ? 24 : 7 * 24;
}

/**
 * The more of `storedIds` a catalogue lacks, the longer they must be missing before they are
 * withdrawn.
 */
export function planWithdrawals(
  storedIds: Set<string>,
  listedIds: Set<string>,
  missingSince: MissingSince,
  now: Date,
): WithdrawalPlan {
  const missingEntries = [...storedIds]
    .filter((id) => !listedIds.has(id))
    .map((id) => [id, missingSince[id] ?? now] as const);
  const confirmationHours = getConfirmationHours(missingEntries.length, storedIds.size);
  const [confirmed, deferred] = partition(
    missingEntries,
    ([, since]) => differenceInHours(now, since) >= confirmationHours,
  );
  return { withdrawnIds: confirmed.map(([id]) => id), missingSince: Object.fromEntries(deferred) };
}

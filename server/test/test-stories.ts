import { groupBy } from "es-toolkit";

/** Three publishers' reports of one breach. */
export const BREACH_REPORTS = [
  {
    title: "Harborline discloses breach of 4.2 million passenger records",
    summary: "Ferry operator Harborline says that intruders copied its booking database.",
  },
  {
    title: "Hackers Steal 4.2 Million Records From Ferry Operator Harborline",
    summary: "Passenger names and bookings were taken from Harborline last week.",
  },
  {
    title: "Harborline ferry passengers warned after booking database theft",
    summary: "The company wrote to 4.2 million passengers about the breach.",
  },
] as const;

/** The ids of each story's items, sorted. */
export function listGroups(members: { id: string; storyId: string }[]): string[][] {
  return Object.values(groupBy(members, ({ storyId }) => storyId))
    .map((story) => story.map(({ id }) => id).toSorted())
    .toSorted((first, second) => first.join().localeCompare(second.join()));
}

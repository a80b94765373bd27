import { omit } from "es-toolkit";

import { FRAMEWORK_DATA, type FrameworkDefinition } from "./framework-data.ts";
import { type FrameworkMatch, matchTypeSchema } from "./schemas.ts";

function listMatchTypes({
  scope,
  matchesKevListings,
}: FrameworkDefinition): FrameworkMatch["matchType"][] {
  const isPossible = { direct: true, scope: scope.length > 0, control: matchesKevListings };
  return matchTypeSchema.options.filter((matchType) => isPossible[matchType]);
}

/** The frameworks as users see them, in display order and without their match rules. */
export const FRAMEWORKS = FRAMEWORK_DATA.frameworks.map((framework) => ({
  ...omit(framework, ["matchesKevListings", "direct", "scope"]),
  matchTypes: listMatchTypes(framework),
  controls: framework.controls.map(({ id, title, topics }) => ({ id, title, topic: topics[0] })),
}));

export const FRAMEWORK_IDS = FRAMEWORKS.map((framework) => framework.id);

import { omit } from "es-toolkit";

import { FRAMEWORK_DATA } from "./framework-data.ts";

/** The frameworks as users see them, in display order and without their match rules. */
export const FRAMEWORKS = FRAMEWORK_DATA.frameworks.map((framework) => ({
  ...omit(framework, ["matchesKevListings", "direct", "scope"]),
  controls: framework.controls.map(({ id, title, topics }) => ({ id, title, topic: topics[0] })),
}));

export const FRAMEWORK_IDS = FRAMEWORKS.map((framework) => framework.id);

import type { components } from "@/lib/api/schema";

/** The server's named schemas, for example `Schemas["Me"]`. */
export type Schemas = components["schemas"];

export type Me = Schemas["Me"];
export type Tier = Schemas["Tier"];
export type FeatureId = Schemas["FeatureId"];
export type Problem = Schemas["Problem"];

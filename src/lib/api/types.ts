import type { components } from "@/lib/api/schema";

/** The server's named schemas, for example `Schemas["Me"]`. */
export type Schemas = components["schemas"];

export type Me = Schemas["Me"];
export type Tier = Schemas["Tier"];
export type FeatureId = Schemas["FeatureId"];
export type Alert = Schemas["Alert"];
export type Problem = Schemas["Problem"];
export type Organisation = Schemas["Organisation"];
export type Team = Schemas["Team"];
export type TeamWebhook = Schemas["TeamWebhook"];
export type AlertRule = Schemas["AlertRule"];
export type WebhookChannel = Schemas["WebhookChannel"];
export type OrgMember = Schemas["OrgMember"];
export type OrgInvite = Schemas["OrgInvite"];
export type OrgRole = Schemas["OrgRole"];
export type Framework = Schemas["Framework"];
export type MatchType = Schemas["MatchType"];
export type Resolution = Schemas["Resolution"];
export type Acknowledgement = Schemas["Acknowledgement"];
export type ComplianceItem = Schemas["ComplianceItem"];
export type ComplianceCounts = Schemas["ComplianceCounts"];
export type ComplianceDashboard = Schemas["ComplianceDashboard"];
export type Exploitation = Schemas["Exploitation"];
export type MinExploitation = Exclude<Exploitation, "none">;
export type Severity = Schemas["Severity"];
export type ItemSummary = Schemas["ItemSummary"];
export type ItemDetail = Schemas["ItemDetail"];
export type FeedView = Schemas["FeedView"];
export type Cve = Schemas["Cve"];
export type EpssTrend = Schemas["EpssTrend"];
export type OfflineItem = Schemas["OfflineItem"];

ALTER TABLE "team_webhooks" ADD COLUMN "connected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "team_webhooks" ADD COLUMN "stopped_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "team_webhooks" SET
	"connected_at" = coalesce("last_attempt_at", "next_post_at"),
	"stopped_at" = CASE WHEN "is_disabled" THEN "last_attempt_at" END;--> statement-breakpoint
ALTER TABLE "team_webhooks" ALTER COLUMN "connected_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD COLUMN "rule_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD COLUMN "is_dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint

-- A post belongs to the rule that it names, and to the other matching rules that have its channel.
UPDATE "webhook_deliveries" AS "posts" SET "rule_ids" = array(
	SELECT "alert_rules"."id" FROM "alerts" JOIN "alert_rules" ON "alert_rules"."id" = "rule_id"
	WHERE "alerts"."org_team_id" = "posts"."team_id" AND "item_id" = "posts"."item_id"
		AND ("rule_name" = "posts"."rule_name" OR "posts"."channel" = ANY("channels"))
	GROUP BY "alert_rules"."id" ORDER BY bool_or("rule_name" = "posts"."rule_name") DESC
);--> statement-breakpoint
CREATE INDEX "webhook_deliveries_first_rule_index" ON "webhook_deliveries" USING btree (("rule_ids"[1]));--> statement-breakpoint

-- An author was an admin and received each alert of their rule. If no admin has the alert of a
-- deleted rule, its author is gone.
UPDATE "alerts" AS "orphans" SET "rule_name" = 'Deleted rule', "match_reason" = 'Matched a team’s rule'
WHERE "rule_id" IS NULL AND "org_team_id" IS NOT NULL AND NOT EXISTS (
	SELECT FROM "alerts" JOIN "org_members" USING ("user_id")
	WHERE "role" = 'admin' AND ("org_team_id", "item_id", "rule_name")
		= ("orphans"."org_team_id", "orphans"."item_id", "orphans"."rule_name")
);--> statement-breakpoint
UPDATE "webhook_deliveries" AS "posts" SET "rule_name" = 'Deleted rule', "match_reason" = 'Matched a team’s rule'
WHERE NOT EXISTS (
	SELECT FROM "alerts"
	WHERE ("org_team_id", "item_id", "rule_name") = ("posts"."team_id", "posts"."item_id", "posts"."rule_name")
);

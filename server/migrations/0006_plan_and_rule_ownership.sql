ALTER TABLE "entitlements" DROP CONSTRAINT "entitlements_user_id_product_pk";--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "store_account_hash" text;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "org_id" uuid;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "buyer_id_hash" text;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_storeAccountHash_product_unique" UNIQUE("store_account_hash","product");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_org_id_index" ON "entitlements" USING btree ("org_id");--> statement-breakpoint
ALTER TABLE "billing_events" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_rules" ALTER COLUMN "owner_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD COLUMN "is_paused_by_plan" boolean DEFAULT false NOT NULL;--> statement-breakpoint

-- The holder's Enterprise entitlement becomes the organisation's.
UPDATE "entitlements" SET "org_id" = "organisations"."id" FROM "organisations"
WHERE "organisations"."entitlement_holder_id" = "entitlements"."user_id" AND "product" = 'enterprise';--> statement-breakpoint

-- A user's only trial names the store account of their Pro subscription.
UPDATE "entitlements" SET "store_account_hash" = "trials"."store_account_hash"
FROM (
	SELECT "user_id", min("store_account_hash") AS "store_account_hash" FROM "store_trials"
	GROUP BY "user_id" HAVING count(*) = 1
) AS "trials"
WHERE "trials"."user_id" = "entitlements"."user_id" AND "product" <> 'enterprise';--> statement-breakpoint

-- The limit left a Free user the two oldest enabled rules, so it may have disabled any newer one.
WITH "limited_owners" AS (
	SELECT "owner_id", max("sequence_number") AS "last_enabled" FROM "alert_rules" AS "rules"
	WHERE "enabled" AND NOT EXISTS (
		SELECT FROM "entitlements"
		WHERE "state" <> 'expired' AND "expires_at" > now() AND (
			"user_id" = "rules"."owner_id"
			OR "org_id" = (SELECT "org_id" FROM "org_members" WHERE "user_id" = "rules"."owner_id")
		)
	)
	GROUP BY "owner_id" HAVING count(*) = 2
)
UPDATE "alert_rules" SET "is_paused_by_plan" = true FROM "limited_owners"
WHERE "limited_owners"."owner_id" = "alert_rules"."owner_id" AND "sequence_number" > "last_enabled";--> statement-breakpoint

-- A rule whose owner is not an admin of its team alerted only that owner, so it is personal.
UPDATE "alert_rules" SET "org_team_id" = NULL
WHERE "org_team_id" IS NOT NULL AND NOT EXISTS (
	SELECT FROM "teams" JOIN "org_members" ON "org_members"."org_id" = "teams"."org_id"
	WHERE "teams"."id" = "org_team_id" AND "user_id" = "owner_id" AND "role" = 'admin'
);--> statement-breakpoint
UPDATE "alert_rules" SET "channels" = array_remove(array_remove("channels", 'slack'), 'teams')
WHERE "org_team_id" IS NULL AND "channels" && '{slack,teams}';--> statement-breakpoint

ALTER TABLE "organisations" DROP COLUMN "entitlement_holder_id";--> statement-breakpoint
ALTER TABLE "store_trials" DROP COLUMN "user_id";

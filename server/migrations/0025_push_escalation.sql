CREATE TABLE "item_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"severity" text NOT NULL,
	"cve_ids" text[] NOT NULL,
	"exploited_cve_ids" text[] NOT NULL,
	"product_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiet_hours" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"enabled" boolean NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"allows_exploited" boolean NOT NULL
);
--> statement-breakpoint
DROP INDEX "alert_deliveries_item_id_user_id_index";--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD COLUMN "snapshot_id" uuid;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "escalation" text;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD COLUMN "snapshot_id" uuid;--> statement-breakpoint
ALTER TABLE "item_snapshots" ADD CONSTRAINT "item_snapshots_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiet_hours" ADD CONSTRAINT "quiet_hours_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "item_snapshots_item_id_index" ON "item_snapshots" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "alert_deliveries_quiet_hours_index" ON "alert_deliveries" USING btree ("user_id") WHERE "alert_deliveries"."reason_code" = 'quiet_hours';--> statement-breakpoint
CREATE INDEX "alert_deliveries_item_id_user_id_index" ON "alert_deliveries" USING btree ("item_id","user_id") WHERE "alert_deliveries"."snapshot_id" is not null;--> statement-breakpoint
-- Earlier pushes and posts count as reports of their items' present values, so that none repeats.
UPDATE "alert_deliveries" SET "snapshot_id" = "item_id" WHERE "channel" = 'push' AND "status" = 'sent';--> statement-breakpoint
UPDATE "webhook_deliveries" SET "snapshot_id" = "item_id";--> statement-breakpoint
INSERT INTO "item_snapshots" ("id", "item_id", "severity", "cve_ids", "exploited_cve_ids", "product_ids")
SELECT "id", "id", "severity", "cve_ids",
	ARRAY(SELECT "cves"."id" FROM "cves" WHERE "cves"."id" = ANY("items"."cve_ids") AND ("cves"."kev" OR "cves"."exploitation" = 'active')),
	ARRAY(SELECT "product" ->> 'id' FROM jsonb_array_elements("products") AS "product")
FROM "items"
WHERE "id" IN (SELECT "snapshot_id" FROM "alert_deliveries" UNION SELECT "snapshot_id" FROM "webhook_deliveries");

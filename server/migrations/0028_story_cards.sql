CREATE TABLE "story_card_products" (
	"story_id" uuid NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone,
	"severity" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"product_id" text NOT NULL,
	CONSTRAINT "story_card_products_story_id_valid_from_product_id_pk" PRIMARY KEY("story_id","valid_from","product_id")
);
--> statement-breakpoint
CREATE TABLE "story_cards" (
	"story_id" uuid NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone,
	"severity" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"lead_item_id" uuid NOT NULL,
	"is_in_latest" boolean NOT NULL,
	"totals" jsonb,
	"signals" jsonb,
	CONSTRAINT "story_cards_story_id_valid_from_pk" PRIMARY KEY("story_id","valid_from")
);
--> statement-breakpoint
CREATE TABLE "story_snapshots" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "item_products_severity_index";--> statement-breakpoint
DROP INDEX "items_latest_index";--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_promotional" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "story_card_products_newest_index" ON "story_card_products" USING btree ("product_id","updated_at","story_id");--> statement-breakpoint
CREATE INDEX "story_card_products_severity_index" ON "story_card_products" USING btree ("product_id","severity","updated_at","story_id");--> statement-breakpoint
CREATE INDEX "story_cards_latest_index" ON "story_cards" USING btree ("severity","updated_at","story_id") WHERE "story_cards"."is_in_latest";--> statement-breakpoint
ALTER TABLE "item_products" DROP COLUMN "severity";--> statement-breakpoint
INSERT INTO "story_snapshots" ("taken_at") VALUES ('epoch');--> statement-breakpoint
-- Each stored item is a story of its own. Reclassification then applies Latest's new conditions.
INSERT INTO "story_cards" ("story_id", "valid_from", "severity", "updated_at", "lead_item_id", "is_in_latest", "signals")
SELECT DISTINCT ON ("story_id") "story_id", 'epoch', "severity", "published_at", "id", 'latest' = any("feed_views"),
	CASE WHEN "kind" <> 'epss_increase' THEN jsonb_build_object(
		'exploitation', "exploitation",
		'kev', "kev",
		'kevListedAtMs', CASE WHEN "kind" = 'kev_listing' THEN (extract(epoch FROM "published_at") * 1000)::bigint END,
		'isReportedExploited', "cve_ids" <> '{}' AND 'exploited' = any("tags"),
		'publisherCount', CASE WHEN 'all_cves' = any("feed_views") THEN 0 ELSE cardinality("source_ids") END,
		'frameworks', CASE WHEN "kind" = 'kev_listing' THEN '{}' ELSE "frameworks" END
	) END
FROM "items" WHERE NOT "is_hidden";--> statement-breakpoint
INSERT INTO "story_card_products" ("story_id", "valid_from", "severity", "updated_at", "product_id")
SELECT "story_id", "valid_from", "severity", "updated_at", "product_id"
FROM "story_cards" JOIN "item_products" ON "item_id" = "lead_item_id";

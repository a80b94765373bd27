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
DROP INDEX "tasks_cve_id_list_id_index";--> statement-breakpoint
CREATE INDEX "story_card_products_newest_index" ON "story_card_products" USING btree ("product_id","updated_at","story_id");--> statement-breakpoint
CREATE INDEX "story_card_products_severity_index" ON "story_card_products" USING btree ("product_id","severity","updated_at","story_id");--> statement-breakpoint
CREATE INDEX "story_cards_latest_index" ON "story_cards" USING btree ("severity","updated_at","story_id") WHERE "story_cards"."is_in_latest";--> statement-breakpoint
CREATE INDEX "decision_events_change_id_index" ON "decision_events" USING btree ("change_id") WHERE "decision_events"."change_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_cve_id_list_id_status_index" ON "tasks" USING btree ("cve_id","list_id","status");
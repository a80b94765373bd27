CREATE TABLE "framework_items" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"match_keys" text[] NOT NULL,
	"kev_due_date" date,
	"is_flaw" boolean NOT NULL,
	"product_ids" text[] NOT NULL,
	"cve_ids" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "item_frameworks" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "item_frameworks" CASCADE;--> statement-breakpoint
DROP INDEX "items_compliance_index";--> statement-breakpoint
ALTER TABLE "framework_pins" DROP CONSTRAINT "framework_pins_user_id_framework_id_pk";--> statement-breakpoint
ALTER TABLE "framework_pins" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "framework_pins" ADD COLUMN "org_id" uuid;--> statement-breakpoint
ALTER TABLE "framework_pins" ADD COLUMN "list_id" uuid GENERATED ALWAYS AS (coalesce(org_id, user_id)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "framework_items" ADD CONSTRAINT "framework_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "framework_items_published_at_item_id_index" ON "framework_items" USING btree ("published_at","item_id");--> statement-breakpoint
CREATE INDEX "framework_items_kev_due_date_index" ON "framework_items" USING btree ("kev_due_date");--> statement-breakpoint
ALTER TABLE "framework_pins" ADD CONSTRAINT "framework_pins_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "framework_pins_user_id_index" ON "framework_pins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "framework_pins_org_id_index" ON "framework_pins" USING btree ("org_id");--> statement-breakpoint
ALTER TABLE "framework_pins" ADD CONSTRAINT "framework_pins_listId_frameworkId_unique" UNIQUE("list_id","framework_id");--> statement-breakpoint
ALTER TABLE "framework_pins" ADD CONSTRAINT "framework_pins_one_owner" CHECK (num_nonnulls(user_id, org_id) = 1);--> statement-breakpoint
-- The same values as `toFrameworkItemRow`. Reclassification rewrites only the items that it changes.
INSERT INTO "framework_items"
SELECT "id", "published_at",
	ARRAY(SELECT (match->>'id') || '/' || (match->>'matchType') FROM jsonb_array_elements("framework_matches") AS match),
	"kev_due_date",
	"kind" <> 'article' OR (
		("cve_ids" <> '{}' OR "products" <> '[]')
		AND NOT "framework_matches" @> '[{"matchType": "direct"}]'
		AND NOT "tags" && '{data-breach,ransomware}'),
	ARRAY(SELECT product->>'id' FROM jsonb_array_elements("products") AS product),
	"cve_ids"
FROM "items" WHERE "framework_matches" <> '[]' AND NOT "is_hidden" ORDER BY "published_at";--> statement-breakpoint
-- Members keep their own pins for when they leave.
INSERT INTO "framework_pins" ("org_id", "framework_id")
SELECT DISTINCT "org_members"."org_id", "framework_id" FROM "framework_pins" JOIN "org_members" USING ("user_id");--> statement-breakpoint
INSERT INTO "decision_events" ("list_id", "org_id", "item_id", "type", "resolution", "note", "author_id", "is_automatic", "at")
SELECT "org_id", "org_id", "item_id", 'resolved', "resolution", "note", "user_id", false, "at"
FROM "acknowledgements" ORDER BY "at";

CREATE TABLE "cve_products" (
	"cve_id" text NOT NULL,
	"product_id" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"is_exploited" boolean NOT NULL,
	"fixes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "cve_products_cve_id_product_id_pk" PRIMARY KEY("cve_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "followed_products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"org_id" uuid,
	"list_id" uuid GENERATED ALWAYS AS (coalesce(org_id, user_id)) STORED NOT NULL,
	"product_id" text NOT NULL,
	"version" text,
	"added_by_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "followed_products_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "followed_products_listId_productId_unique" UNIQUE("list_id","product_id"),
	CONSTRAINT "followed_products_one_owner" CHECK (num_nonnulls(user_id, org_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"vendor" text NOT NULL,
	"cve_count" integer NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "item_products" (
	"item_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"severity" text NOT NULL,
	"is_news" boolean NOT NULL,
	CONSTRAINT "item_products_item_id_product_id_pk" PRIMARY KEY("item_id","product_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_seen_product_picker" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cves" ADD COLUMN "products" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "products" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD COLUMN "product_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD COLUMN "includes_followed_products" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "followed_products" ADD CONSTRAINT "followed_products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followed_products" ADD CONSTRAINT "followed_products_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followed_products" ADD CONSTRAINT "followed_products_added_by_id_users_id_fk" FOREIGN KEY ("added_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_products" ADD CONSTRAINT "item_products_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cve_products_newest_index" ON "cve_products" USING btree ("product_id","published_at","cve_id","is_exploited");--> statement-breakpoint
CREATE INDEX "followed_products_user_id_index" ON "followed_products" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "followed_products_org_id_index" ON "followed_products" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "followed_products_added_by_id_index" ON "followed_products" USING btree ("added_by_id");--> statement-breakpoint
CREATE INDEX "products_search_vector_index" ON "products" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "item_products_newest_index" ON "item_products" USING btree ("product_id","published_at","item_id","severity","is_news");--> statement-breakpoint
UPDATE "saved_searches" SET "filters" = '{"productId": []}' || "filters";

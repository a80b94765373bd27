CREATE TABLE "story_backlog" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_documents" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigserial NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"document" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "story_backlog" ADD CONSTRAINT "story_backlog_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_documents" ADD CONSTRAINT "story_documents_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "story_backlog_published_at_index" ON "story_backlog" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "story_documents_revision_index" ON "story_documents" USING btree ("revision");--> statement-breakpoint
INSERT INTO "story_backlog" ("item_id", "published_at")
SELECT "id", "published_at" FROM "items"
WHERE "published_at" >= (SELECT max("published_at") FROM "items") - interval '30 days';

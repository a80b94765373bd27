-- A generated column is filled by one table rewrite, which is several times faster than an UPDATE.
ALTER TABLE "items" ADD COLUMN "story_id" uuid GENERATED ALWAYS AS ("id") STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ALTER COLUMN "story_id" DROP EXPRESSION;--> statement-breakpoint
CREATE INDEX "items_story_id_index" ON "items" USING btree ("story_id");

ALTER TABLE "item_entries" ADD COLUMN "title" text;--> statement-breakpoint
UPDATE "item_entries" SET "title" = "items"."title"
FROM "items"
WHERE "items"."id" = "item_id" AND "is_primary" AND "items"."kind" = 'article';

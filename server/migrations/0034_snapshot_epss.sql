ALTER TABLE "item_snapshots" ADD COLUMN "epss" double precision;--> statement-breakpoint
UPDATE "item_snapshots" SET "epss" = "items"."epss" FROM "items" WHERE "items"."id" = "item_id";

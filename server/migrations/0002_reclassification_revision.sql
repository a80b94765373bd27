ALTER TABLE "reclassifications" ADD COLUMN "revision" integer;--> statement-breakpoint
ALTER TABLE "reclassifications" ADD COLUMN "requested_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reclassifications" ADD COLUMN "completed_pass_count" integer;--> statement-breakpoint
UPDATE "reclassifications" SET
	"revision" = 2,
	"requested_at" = now(),
	"completed_pass_count" = CASE WHEN "is_complete" THEN 2 ELSE 0 END,
	"last_item_id" = CASE WHEN NOT "is_complete" THEN "last_item_id" END;--> statement-breakpoint
ALTER TABLE "reclassifications"
	ALTER COLUMN "revision" SET NOT NULL,
	ALTER COLUMN "requested_at" SET NOT NULL,
	ALTER COLUMN "completed_pass_count" SET NOT NULL;--> statement-breakpoint
-- Without this column a running 1.0.0 worker cannot reclassify: its job fails and is retried.
ALTER TABLE "reclassifications" DROP COLUMN "is_complete";

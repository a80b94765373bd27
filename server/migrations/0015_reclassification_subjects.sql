ALTER TABLE "reclassifications" DROP CONSTRAINT "reclassifications_pkey";--> statement-breakpoint
ALTER TABLE "reclassifications" ADD COLUMN "subject" text PRIMARY KEY DEFAULT 'items' NOT NULL;--> statement-breakpoint
ALTER TABLE "reclassifications" ALTER COLUMN "subject" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "reclassifications" RENAME COLUMN "last_item_id" TO "last_id";--> statement-breakpoint
ALTER TABLE "reclassifications" ALTER COLUMN "last_id" SET DATA TYPE text;

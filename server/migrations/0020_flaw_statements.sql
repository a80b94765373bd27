ALTER TABLE "item_entries" ADD COLUMN "flaw_statements" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "flaw_statements" text[] DEFAULT '{}' NOT NULL;
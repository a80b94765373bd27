ALTER TABLE "cves" ADD COLUMN "fixed_version" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "fixed_version" text;
ALTER TABLE "cves" ADD COLUMN "kev_notes" text;--> statement-breakpoint
ALTER TABLE "cves" ADD COLUMN "kev_weakness_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Without validators, the next poll reads the catalogue again and fills the new columns.
UPDATE "sources" SET "etag" = NULL, "last_modified" = NULL WHERE "definition"->>'parserId' = 'kev';

CREATE TABLE "cve_records" (
	"cve_id" text NOT NULL,
	"origin" text NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "cve_records_cve_id_origin_pk" PRIMARY KEY("cve_id","origin")
);
--> statement-breakpoint
ALTER TABLE "cves" ADD COLUMN "headline" text;--> statement-breakpoint
ALTER TABLE "cves" ADD COLUMN "is_awaiting_nvd_copy" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "cves" SET "is_awaiting_nvd_copy" = true WHERE "published_at" IS NOT NULL;

ALTER TABLE "cve_products" ALTER COLUMN "fixes" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "cve_products" ALTER COLUMN "fixes" DROP NOT NULL;--> statement-breakpoint
-- Compressing the many records of 2 to 8 KB would take a third of their insertion time.
ALTER TABLE "cve_records" SET (toast_tuple_target = 8160);

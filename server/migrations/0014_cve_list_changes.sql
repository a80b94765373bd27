CREATE TABLE "cve_list_changes" (
	"cve_id" text PRIMARY KEY NOT NULL,
	"is_new" boolean NOT NULL,
	"modified_at" timestamp (3) with time zone NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone
);

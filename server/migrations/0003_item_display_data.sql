ALTER TABLE "items" ADD COLUMN "headline" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "published_date" date;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "epss_change" jsonb;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "kev_due_dates" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "next_request_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "items" SET "headline" = left("title", -length("cve_ids"[1]) - 3)
WHERE "kind" <> 'article' AND right("title", length("cve_ids"[1]) + 3) = ' (' || "cve_ids"[1] || ')';--> statement-breakpoint
-- The summary has each score to 0.1 points, which is as much as the derived text shows.
UPDATE "items" SET "epss_change" = (
	SELECT jsonb_build_object(
		'previousScore', CASE parts[1] WHEN '<0.1' THEN 0 ELSE parts[1]::numeric / 100 END,
		'score', CASE parts[2] WHEN '>99.9' THEN 1 ELSE parts[2]::numeric / 100 END,
		'scoreDate', parts[3]
	)
	FROM regexp_match("summary", 'rose from (<0\.1|[\d.]+)% to (>99\.9|[\d.]+)% in one day\. Scored on ([\d-]+)\.$') AS parts
	WHERE parts IS NOT NULL
)
WHERE "kind" = 'epss_increase';--> statement-breakpoint
UPDATE "items" SET "kev_due_dates" = ARRAY(
	SELECT DISTINCT "cves"."kev_due_date" FROM "cves"
	WHERE "cves"."id" = ANY("items"."cve_ids") AND "cves"."kev_due_date" IS NOT NULL
	ORDER BY 1
)
WHERE "kev_due_date" IS NOT NULL;--> statement-breakpoint
-- A listing that was dated by its `dateAdded` is the only kind whose date differs from its fetch time.
UPDATE "items" SET "published_date" = ("published_at" AT TIME ZONE 'UTC')::date
WHERE "kind" = 'kev_listing' AND "published_at" <> "fetched_at";

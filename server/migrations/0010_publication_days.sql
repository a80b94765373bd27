ALTER TABLE "sources" ADD COLUMN "publication_days" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Items show only part of what a general feed publishes, so its days come from its next document.
UPDATE "sources" SET "etag" = NULL, "last_modified" = NULL
WHERE ("definition" ->> 'isGeneralFeed')::boolean;--> statement-breakpoint
UPDATE "sources" SET "publication_days" = "days"[greatest(cardinality("days") - 29, 1):]
FROM (
	SELECT "source_id", array_agg("day" ORDER BY "day") AS "days"
	FROM (
		SELECT DISTINCT unnest("source_ids") AS "source_id", ("published_at" AT TIME ZONE 'UTC')::date AS "day"
		FROM "items" WHERE "kind" <> 'epss_increase'
	) AS "source_days"
	GROUP BY "source_id"
) AS "history"
WHERE "history"."source_id" = "sources"."id";

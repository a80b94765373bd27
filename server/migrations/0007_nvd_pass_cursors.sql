-- NVD's single window becomes the window of its pass. The daily pass has no window yet, so it reads
-- every change since the first sync again, and stores the records that an empty page has hidden.
UPDATE "sources" SET "sync_cursor" = jsonb_build_object(
	'firstSyncAt', "sync_cursor"::jsonb -> 'firstSyncAt',
	'windows', jsonb_build_object(
		CASE "sync_cursor"::jsonb ->> 'dateField' WHEN 'pub' THEN 'firstImport' ELSE 'modifications' END,
		("sync_cursor"::jsonb - 'firstSyncAt' - 'dateField') || jsonb_build_object('readAt', "sync_cursor"::jsonb -> 'end')
	)
)::text
WHERE "definition" ->> 'parserId' = 'nvd' AND "sync_cursor" IS NOT NULL;--> statement-breakpoint
-- A KEV listing that was first seen more than 7 days after its `dateAdded` gets that date.
WITH "redated" AS (
	UPDATE "items" SET
		"published_date" = "cves"."kev_date_added",
		"published_at" = "cves"."kev_date_added"::timestamp AT TIME ZONE 'UTC'
	FROM "cves"
	WHERE "items"."kind" = 'kev_listing' AND "cves"."id" = "items"."cve_ids"[1]
		AND "items"."published_date" IS NULL
		AND "items"."fetched_at" > ("cves"."kev_date_added" + 7)::timestamp AT TIME ZONE 'UTC'
	RETURNING "items"."id", "items"."published_at"
), "documents" AS (
	UPDATE "search_documents" SET "published_at" = "redated"."published_at"
	FROM "redated" WHERE "item_id" = "redated"."id"
)
UPDATE "item_frameworks" SET "published_at" = "redated"."published_at"
FROM "redated" WHERE "item_id" = "redated"."id";

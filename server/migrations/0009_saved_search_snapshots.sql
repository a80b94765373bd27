CREATE TABLE "saved_search_snapshots" (
	"saved_search_id" uuid PRIMARY KEY NOT NULL,
	"item_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "saved_search_snapshots" ADD CONSTRAINT "saved_search_snapshots_saved_search_id_saved_searches_id_fk" FOREIGN KEY ("saved_search_id") REFERENCES "public"."saved_searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- The app stored an end left at "today" as the last millisecond of the local day of saving.
UPDATE "saved_searches" SET "filters" = "filters" - 'to'
WHERE "filters"->>'to' LIKE '%:59.999Z'
	AND ("filters"->>'to') COLLATE "C"
		BETWEEN to_char("created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
		AND to_char("created_at" AT TIME ZONE 'UTC' + interval '24 hours', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

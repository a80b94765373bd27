CREATE TABLE "bookmarks" (
	"sequence_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bookmarks_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"item_id" uuid,
	"cve_id" text,
	CONSTRAINT "bookmarks_userId_itemId_unique" UNIQUE("user_id","item_id"),
	CONSTRAINT "bookmarks_userId_cveId_unique" UNIQUE("user_id","cve_id"),
	CONSTRAINT "bookmarks_one_target" CHECK (num_nonnulls("bookmarks"."item_id", "bookmarks"."cve_id") = 1)
);
--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookmarks_item_id_index" ON "bookmarks" USING btree ("item_id");
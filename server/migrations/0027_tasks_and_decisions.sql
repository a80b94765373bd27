CREATE TABLE "decision_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "decision_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"list_id" uuid NOT NULL,
	"task_id" uuid,
	"org_id" uuid,
	"item_id" uuid,
	"change_id" uuid,
	"type" text NOT NULL,
	"reason" text,
	"resolution" text,
	"note" text DEFAULT '' NOT NULL,
	"version" text,
	"assignee_id" uuid,
	"author_id" uuid,
	"is_automatic" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "decision_events_one_subject" CHECK (num_nonnulls(task_id, item_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"org_id" uuid,
	"list_id" uuid GENERATED ALWAYS AS (coalesce(org_id, user_id)) STORED NOT NULL,
	"product_id" text NOT NULL,
	"cve_id" text NOT NULL,
	"status" text NOT NULL,
	"is_manual" boolean NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"assignee_id" uuid,
	"change_id" uuid,
	"resolution" text,
	"note" text NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolved_by_id" uuid,
	"resolved_version" text,
	"priority" text NOT NULL,
	"priority_reason" text NOT NULL,
	"rank" bigint NOT NULL,
	"severity" text NOT NULL,
	"cvss_score" double precision,
	"epss" double precision,
	"exploitation" text NOT NULL,
	"kev" boolean NOT NULL,
	"kev_due_date" date,
	"version_status" text,
	"fixed_version" text,
	CONSTRAINT "tasks_listId_productId_cveId_unique" UNIQUE("list_id","product_id","cve_id"),
	CONSTRAINT "tasks_one_owner" CHECK (num_nonnulls(user_id, org_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "followed_products" ADD COLUMN "version_change_id" uuid;--> statement-breakpoint
ALTER TABLE "followed_products" ADD COLUMN "previous_version" text;--> statement-breakpoint
ALTER TABLE "followed_products" ADD COLUMN "are_tasks_outdated" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "decision_events" ADD CONSTRAINT "decision_events_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_events" ADD CONSTRAINT "decision_events_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_events" ADD CONSTRAINT "decision_events_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_events" ADD CONSTRAINT "decision_events_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_events" ADD CONSTRAINT "decision_events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_resolved_by_id_users_id_fk" FOREIGN KEY ("resolved_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "decision_events_task_id_index" ON "decision_events" USING btree ("task_id") WHERE "decision_events"."task_id" is not null;--> statement-breakpoint
CREATE INDEX "decision_events_item_id_index" ON "decision_events" USING btree ("item_id") WHERE "decision_events"."item_id" is not null;--> statement-breakpoint
CREATE INDEX "decision_events_org_id_index" ON "decision_events" USING btree ("org_id") WHERE "decision_events"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "decision_events_list_id_at_index" ON "decision_events" USING btree ("list_id","at");--> statement-breakpoint
CREATE INDEX "decision_events_assignee_id_index" ON "decision_events" USING btree ("assignee_id") WHERE "decision_events"."assignee_id" is not null;--> statement-breakpoint
CREATE INDEX "decision_events_author_id_index" ON "decision_events" USING btree ("author_id") WHERE "decision_events"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_cve_id_list_id_index" ON "tasks" USING btree ("cve_id","list_id");--> statement-breakpoint
CREATE INDEX "tasks_rank_index" ON "tasks" USING btree ("list_id","status","rank","cve_id");--> statement-breakpoint
CREATE INDEX "tasks_list_id_resolved_at_index" ON "tasks" USING btree ("list_id","resolved_at") WHERE "tasks"."resolved_at" is not null;--> statement-breakpoint
CREATE INDEX "tasks_change_id_index" ON "tasks" USING btree ("change_id") WHERE "tasks"."change_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_user_id_index" ON "tasks" USING btree ("user_id") WHERE "tasks"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_org_id_index" ON "tasks" USING btree ("org_id") WHERE "tasks"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_assignee_id_index" ON "tasks" USING btree ("assignee_id") WHERE "tasks"."assignee_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_resolved_by_id_index" ON "tasks" USING btree ("resolved_by_id") WHERE "tasks"."resolved_by_id" is not null;--> statement-breakpoint
CREATE INDEX "followed_products_product_id_index" ON "followed_products" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "followed_products_outdated_index" ON "followed_products" USING btree ("list_id") WHERE "followed_products"."are_tasks_outdated";
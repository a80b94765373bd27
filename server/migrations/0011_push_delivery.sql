CREATE TABLE "held_pushes" (
	"priority" smallint NOT NULL,
	"user_id" uuid NOT NULL,
	"alert_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_leases" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "alert_deliveries_user_id_status_delivered_at_index";--> statement-breakpoint
CREATE INDEX "held_pushes_priority_user_id_index" ON "held_pushes" USING btree ("priority","user_id");--> statement-breakpoint
CREATE INDEX "alerts_created_at_index" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "alerts_unread_index" ON "alerts" USING btree ("user_id") WHERE not "alerts"."read";
DROP INDEX "tasks_cve_id_list_id_index";--> statement-breakpoint
CREATE INDEX "decision_events_change_id_index" ON "decision_events" USING btree ("change_id") WHERE "decision_events"."change_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_cve_id_list_id_status_index" ON "tasks" USING btree ("cve_id","list_id","status");
CREATE TABLE "idempotent_requests" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"encrypted_response" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "idempotent_requests" ADD CONSTRAINT "idempotent_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotent_requests_user_id_index" ON "idempotent_requests" USING btree ("user_id");
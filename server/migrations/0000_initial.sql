CREATE TABLE "alert_deliveries" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason_code" text,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "alert_deliveries_alert_id_channel_pk" PRIMARY KEY("alert_id","channel")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rule_id" uuid,
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"org_team_id" uuid,
	"rule_name" text NOT NULL,
	"match_reason" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_itemId_userId_ruleId_unique" UNIQUE("item_id","user_id","rule_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backup_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "backup_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_reset_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "totp_credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"is_confirmed" boolean DEFAULT false NOT NULL,
	"last_accepted_step" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"timezone" text NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "billing_events" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_trials" (
	"store_account_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "acknowledgements" (
	"org_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"user_id" uuid,
	"resolution" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "acknowledgements_org_id_item_id_pk" PRIMARY KEY("org_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "cves" (
	"id" text PRIMARY KEY NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"is_rejected" boolean DEFAULT false NOT NULL,
	"cvss_score" double precision,
	"cvss_vector" text,
	"cvss_version" text,
	"cvss_scorer" text,
	"weakness_id" text,
	"affected_products" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"published_at" timestamp (3) with time zone,
	"nvd_checked_at" timestamp (3) with time zone,
	"kev" boolean DEFAULT false NOT NULL,
	"kev_date_added" date,
	"kev_due_date" date,
	"kev_required_action" text,
	"kev_ransomware" text,
	"kev_description" text,
	"kev_product" jsonb
);
--> statement-breakpoint
CREATE TABLE "digest_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"frequency" text NOT NULL,
	"hour" integer NOT NULL,
	"weekday" integer NOT NULL,
	"next_send_at" timestamp (3) with time zone,
	"last_scheduled_at" timestamp (3) with time zone,
	"covered_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"product" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"seats" integer,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlements_user_id_product_pk" PRIMARY KEY("user_id","product")
);
--> statement-breakpoint
CREATE TABLE "epss_days" (
	"score_date" date PRIMARY KEY NOT NULL,
	"model_version" text NOT NULL,
	"row_count" integer NOT NULL,
	"is_rescoring_items" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "epss_history" (
	"cve_id" text NOT NULL,
	"score_date" date NOT NULL,
	"score" double precision,
	CONSTRAINT "epss_history_cve_id_score_date_pk" PRIMARY KEY("cve_id","score_date")
);
--> statement-breakpoint
CREATE TABLE "epss_increases" (
	"window_days" integer NOT NULL,
	"cve_id" text NOT NULL,
	"increase" double precision NOT NULL,
	CONSTRAINT "epss_increases_window_days_cve_id_pk" PRIMARY KEY("window_days","cve_id")
);
--> statement-breakpoint
CREATE TABLE "epss_scores" (
	"cve_id" text PRIMARY KEY NOT NULL,
	"score" double precision NOT NULL,
	"percentile" double precision NOT NULL,
	"score_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "framework_pins" (
	"user_id" uuid NOT NULL,
	"framework_id" text NOT NULL,
	CONSTRAINT "framework_pins_user_id_framework_id_pk" PRIMARY KEY("user_id","framework_id")
);
--> statement-breakpoint
CREATE TABLE "item_frameworks" (
	"item_id" uuid NOT NULL,
	"framework_id" text NOT NULL,
	"match_type" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_frameworks_item_id_framework_id_pk" PRIMARY KEY("item_id","framework_id")
);
--> statement-breakpoint
CREATE TABLE "item_cves" (
	"cve_id" text NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "item_cves_cve_id_item_id_pk" PRIMARY KEY("cve_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "item_entries" (
	"source_id" text NOT NULL,
	"external_id_hash" text NOT NULL,
	"item_id" uuid NOT NULL,
	"is_primary" boolean NOT NULL,
	"fingerprint" text NOT NULL,
	"content_hash" text NOT NULL,
	"url_hash" text NOT NULL,
	"url" text NOT NULL,
	"cve_ids" text[] NOT NULL,
	"stated_severity" text,
	CONSTRAINT "item_entries_external_id_hash_source_id_pk" PRIMARY KEY("external_id_hash","source_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"source_id" text NOT NULL,
	"source_ids" text[] DEFAULT '{}' NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"url" text NOT NULL,
	"content_hash" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"cve_ids" text[] DEFAULT '{}' NOT NULL,
	"stated_severity" text,
	"stating_source_id" text,
	"severity" text NOT NULL,
	"severity_basis" text DEFAULT '' NOT NULL,
	"cvss_score" double precision,
	"epss" double precision,
	"kev" boolean DEFAULT false NOT NULL,
	"kev_due_date" date,
	"product_names" text[] DEFAULT '{}' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"frameworks" text[] DEFAULT '{}' NOT NULL,
	"framework_matches" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"feed_views" text[] DEFAULT '{}' NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reclassifications" (
	"version" text PRIMARY KEY NOT NULL,
	"last_item_id" uuid,
	"is_complete" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "org_invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"code_hash" text NOT NULL,
	"mail_status" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "org_invites_orgId_email_unique" UNIQUE("org_id","email")
);
--> statement-breakpoint
CREATE TABLE "org_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"entitlement_holder_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organisations_entitlementHolderId_unique" UNIQUE("entitlement_holder_id")
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "team_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "team_webhooks" (
	"team_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"encrypted_url" text NOT NULL,
	"is_disabled" boolean DEFAULT false NOT NULL,
	"next_post_at" timestamp (3) with time zone NOT NULL,
	"last_attempt_at" timestamp (3) with time zone,
	"last_error" text,
	CONSTRAINT "team_webhooks_team_id_channel_pk" PRIMARY KEY("team_id","channel")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"rule_name" text NOT NULL,
	"match_reason" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"error" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "webhook_deliveries_teamId_itemId_channel_unique" UNIQUE("team_id","item_id","channel")
);
--> statement-breakpoint
CREATE TABLE "alert_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"org_team_id" uuid,
	"name" text NOT NULL,
	"keywords" text[] DEFAULT '{}' NOT NULL,
	"exclude_keywords" text[] DEFAULT '{}' NOT NULL,
	"products_only" boolean DEFAULT false NOT NULL,
	"source_ids" text[] DEFAULT '{}' NOT NULL,
	"severities" text[] DEFAULT '{}' NOT NULL,
	"min_epss" double precision,
	"kev_only" boolean DEFAULT false NOT NULL,
	"frameworks" text[] DEFAULT '{}' NOT NULL,
	"channels" text[] DEFAULT '{"push"}' NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alert_rules_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "keyword_suggestions" (
	"term" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"cve_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"query" text NOT NULL,
	"filters" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_run_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"epss_rank" double precision NOT NULL,
	"severity_rank" smallint NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" text PRIMARY KEY NOT NULL,
	"definition" jsonb NOT NULL,
	"active" boolean NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"last_fetched_at" timestamp (3) with time zone,
	"last_success_at" timestamp (3) with time zone,
	"last_error" text,
	"consecutive_failure_count" integer DEFAULT 0 NOT NULL,
	"etag" text,
	"last_modified" text,
	"sync_cursor" text
);
--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_rule_id_alert_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."alert_rules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_org_team_id_teams_id_fk" FOREIGN KEY ("org_team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_codes" ADD CONSTRAINT "backup_codes_user_id_totp_credentials_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."totp_credentials"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "totp_credentials" ADD CONSTRAINT "totp_credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billing_events" ADD CONSTRAINT "billing_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_trials" ADD CONSTRAINT "store_trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_settings" ADD CONSTRAINT "digest_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "framework_pins" ADD CONSTRAINT "framework_pins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_frameworks" ADD CONSTRAINT "item_frameworks_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_cves" ADD CONSTRAINT "item_cves_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_entries" ADD CONSTRAINT "item_entries_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_entries" ADD CONSTRAINT "item_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invites" ADD CONSTRAINT "org_invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisations" ADD CONSTRAINT "organisations_entitlement_holder_id_users_id_fk" FOREIGN KEY ("entitlement_holder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_org_members_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."org_members"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_webhooks" ADD CONSTRAINT "team_webhooks_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_deliveries_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_deliveries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_org_team_id_teams_id_fk" FOREIGN KEY ("org_team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_deliveries_user_id_status_delivered_at_index" ON "alert_deliveries" USING btree ("user_id","status","delivered_at");--> statement-breakpoint
CREATE INDEX "alert_deliveries_item_id_user_id_index" ON "alert_deliveries" USING btree ("item_id","user_id") WHERE "alert_deliveries"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_id_index" ON "alerts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_rule_id_created_at_index" ON "alerts" USING btree ("rule_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_org_team_id_index" ON "alerts" USING btree ("org_team_id") WHERE "alerts"."org_team_id" is not null;--> statement-breakpoint
CREATE INDEX "devices_session_id_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "billing_events_user_id_index" ON "billing_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "acknowledgements_item_id_index" ON "acknowledgements" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "acknowledgements_user_id_index" ON "acknowledgements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "digest_settings_next_send_at_index" ON "digest_settings" USING btree ("next_send_at");--> statement-breakpoint
CREATE INDEX "epss_history_score_date_index" ON "epss_history" USING btree ("score_date");--> statement-breakpoint
CREATE INDEX "item_frameworks_list_index" ON "item_frameworks" USING btree ("framework_id","published_at","item_id","match_type");--> statement-breakpoint
CREATE INDEX "item_entries_item_id_index" ON "item_entries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "item_entries_content_hash_index" ON "item_entries" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "item_entries_url_hash_index" ON "item_entries" USING btree ("url_hash");--> statement-breakpoint
CREATE INDEX "items_published_at_id_index" ON "items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "items_compliance_index" ON "items" USING btree ("published_at","id","frameworks","kev_due_date") WHERE "items"."frameworks" <> '{}' and not "items"."is_hidden";--> statement-breakpoint
CREATE INDEX "items_latest_index" ON "items" USING btree ("severity","published_at","id") WHERE 'latest' = any(feed_views);--> statement-breakpoint
CREATE INDEX "items_all_cves_index" ON "items" USING btree ("severity","published_at","id") WHERE 'all_cves' = any(feed_views);--> statement-breakpoint
CREATE INDEX "items_exploited_index" ON "items" USING btree ("severity","published_at","id") WHERE 'exploited' = any(feed_views);--> statement-breakpoint
CREATE INDEX "items_rising_epss_index" ON "items" USING btree ("severity","published_at","id") WHERE 'rising_epss' = any(feed_views);--> statement-breakpoint
CREATE INDEX "items_regulatory_index" ON "items" USING btree ("severity","published_at","id") WHERE 'regulatory' = any(feed_views);--> statement-breakpoint
CREATE INDEX "org_invites_email_index" ON "org_invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "org_members_org_id_index" ON "org_members" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_org_id_name_index" ON "teams" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "webhook_deliveries_team_id_created_at_index" ON "webhook_deliveries" USING btree ("team_id","created_at");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_item_id_index" ON "webhook_deliveries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_team_id_channel_next_attempt_at_index" ON "webhook_deliveries" USING btree ("team_id","channel","next_attempt_at") WHERE "webhook_deliveries"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "alert_rules_owner_id_index" ON "alert_rules" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "alert_rules_org_team_id_index" ON "alert_rules" USING btree ("org_team_id");--> statement-breakpoint
CREATE INDEX "keyword_suggestions_term_index" ON "keyword_suggestions" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "saved_searches_user_id_index" ON "saved_searches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_documents_search_vector_index" ON "search_documents" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "search_documents_published_at_item_id_index" ON "search_documents" USING btree ("published_at","item_id");--> statement-breakpoint
CREATE INDEX "search_documents_severity_rank_published_at_item_id_index" ON "search_documents" USING btree ("severity_rank","published_at","item_id");--> statement-breakpoint
CREATE INDEX "search_documents_epss_rank_published_at_item_id_index" ON "search_documents" USING btree ("epss_rank","published_at","item_id");--> statement-breakpoint
CREATE INDEX "search_documents_fetched_at_index" ON "search_documents" USING btree ("fetched_at");
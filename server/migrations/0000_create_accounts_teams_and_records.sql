CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	"password_reset_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"email" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"password_hash" text,
	"is_email_verified" boolean NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"job_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"status" text NOT NULL,
	"emergency_plan" text NOT NULL,
	"hospital" text NOT NULL,
	"rescue_climber_id" uuid,
	"weather" text NOT NULL,
	"hazard_free_categories" text[] NOT NULL,
	"rescue_climber_name" text,
	"signed_by" uuid,
	"signed_by_name" text,
	"signed_at" timestamp(3) with time zone,
	CONSTRAINT "assessments_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "briefing_acknowledgements" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"assessment_id" text NOT NULL,
	"member_id" uuid,
	"name" text NOT NULL,
	"signature_path" text,
	"acknowledged_at" timestamp(3) with time zone NOT NULL,
	"recorded_by" uuid NOT NULL,
	CONSTRAINT "briefing_acknowledgements_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "hazard_reports" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"job_id" uuid NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"likelihood" integer NOT NULL,
	"severity" integer NOT NULL,
	"controls" text NOT NULL,
	"reported_by" uuid NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "hazard_reports_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "hazards" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"job_id" uuid NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"likelihood" integer NOT NULL,
	"severity" integer NOT NULL,
	"controls" text NOT NULL,
	"assessment_id" text NOT NULL,
	"residual_likelihood" integer,
	"residual_severity" integer,
	"saved_by" uuid NOT NULL,
	"saved_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "hazards_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "gear_inspections" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"gear_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"result" text NOT NULL,
	"notes" text NOT NULL,
	"inspector_id" uuid,
	"inspector_name" text,
	"resolved_failure_ids" uuid[] NOT NULL,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "gear_inspections_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"serial" text,
	"manufacturer" text,
	"purchase_date" date,
	"first_use_date" date,
	"retire_by_date" date,
	"inspection_interval_days" integer NOT NULL,
	"service_interval_days" integer,
	"working_load_limit" text,
	"kit_name" text,
	"issued_to_id" uuid,
	"notes" text,
	"photo_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"retired_at" timestamp(3) with time zone,
	CONSTRAINT "gear_items_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "gear_services" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"gear_id" uuid NOT NULL,
	"date" date NOT NULL,
	"serviced_by" text NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "gear_services_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start" timestamp(3) with time zone NOT NULL,
	"end" timestamp(3) with time zone NOT NULL,
	"reminder_minutes" integer,
	"crew_member_ids" uuid[] NOT NULL,
	CONSTRAINT "appointments_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text,
	"notes" text,
	CONSTRAINT "clients_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid,
	"client_id" uuid NOT NULL,
	"issue_date" date NOT NULL,
	"lines" jsonb NOT NULL,
	"tax_rate_pct" numeric NOT NULL,
	"notes" text,
	"number" text NOT NULL,
	"currency" text NOT NULL,
	"client_name" text NOT NULL,
	"client_address" text,
	"subtotal" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"total" numeric NOT NULL,
	CONSTRAINT "invoices_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"site_address" text NOT NULL,
	"site_lat" double precision,
	"site_lng" double precision,
	"quoted_amount" numeric,
	"status" text NOT NULL,
	"tree_protection" jsonb,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "jobs_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "site_photos" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"caption" text NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"added_by" uuid NOT NULL,
	CONSTRAINT "site_photos_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"title" text NOT NULL,
	"assignee_id" uuid,
	"due_at" timestamp(3) with time zone,
	"reminder_minutes" integer,
	"done" boolean NOT NULL,
	"done_at" timestamp(3) with time zone,
	CONSTRAINT "tasks_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_mutations_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "database_epoch" (
	"epoch" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photos_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"invoice_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"entity" text NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "tombstones_team_id_entity_id_pk" PRIMARY KEY("team_id","entity","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"can_sign_assessments" boolean NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "members_team_id_id_pk" PRIMARY KEY("team_id","id"),
	CONSTRAINT "members_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "team_details" (
	"team_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"tax_rate_pct" numeric NOT NULL,
	"address" text,
	"phone" text,
	"email" text,
	"tax_number" text,
	"payment_details" text,
	"emergency_number" text,
	"invite_code" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "team_details_team_id_id_pk" PRIMARY KEY("team_id","id"),
	CONSTRAINT "team_details_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefing_acknowledgements" ADD CONSTRAINT "briefing_acknowledgements_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefing_acknowledgements" ADD CONSTRAINT "briefing_acknowledgements_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazard_reports" ADD CONSTRAINT "hazard_reports_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazard_reports" ADD CONSTRAINT "hazard_reports_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_inspections" ADD CONSTRAINT "gear_inspections_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_inspections" ADD CONSTRAINT "gear_inspections_gear_fk" FOREIGN KEY ("gear_id","team_id") REFERENCES "public"."gear_items"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_services" ADD CONSTRAINT "gear_services_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_services" ADD CONSTRAINT "gear_services_gear_fk" FOREIGN KEY ("gear_id","team_id") REFERENCES "public"."gear_items"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_fk" FOREIGN KEY ("client_id","team_id") REFERENCES "public"."clients"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_client_fk" FOREIGN KEY ("client_id","team_id") REFERENCES "public"."clients"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_photos" ADD CONSTRAINT "site_photos_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_photos" ADD CONSTRAINT "site_photos_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_job_fk" FOREIGN KEY ("job_id","team_id") REFERENCES "public"."jobs"("id","team_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_details" ADD CONSTRAINT "team_details_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assessments_team_id_version_index" ON "assessments" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "assessments_job_index" ON "assessments" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "briefing_acknowledgements_team_id_version_index" ON "briefing_acknowledgements" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "briefing_acknowledgements_job_index" ON "briefing_acknowledgements" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "hazard_reports_team_id_version_index" ON "hazard_reports" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "hazard_reports_job_index" ON "hazard_reports" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "hazards_team_id_version_index" ON "hazards" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "hazards_job_index" ON "hazards" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "gear_inspections_team_id_version_index" ON "gear_inspections" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "gear_inspections_gear_index" ON "gear_inspections" USING btree ("gear_id","team_id");--> statement-breakpoint
CREATE INDEX "gear_items_team_id_version_index" ON "gear_items" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "gear_items_photo_id_index" ON "gear_items" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "gear_services_team_id_version_index" ON "gear_services" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "gear_services_gear_index" ON "gear_services" USING btree ("gear_id","team_id");--> statement-breakpoint
CREATE INDEX "appointments_team_id_version_index" ON "appointments" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "appointments_job_index" ON "appointments" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "clients_team_id_version_index" ON "clients" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "invoices_team_id_version_index" ON "invoices" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "invoices_job_index" ON "invoices" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "invoices_client_index" ON "invoices" USING btree ("client_id","team_id");--> statement-breakpoint
CREATE INDEX "jobs_team_id_version_index" ON "jobs" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "jobs_client_index" ON "jobs" USING btree ("client_id","team_id");--> statement-breakpoint
CREATE INDEX "site_photos_team_id_version_index" ON "site_photos" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "site_photos_job_index" ON "site_photos" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "site_photos_photo_id_index" ON "site_photos" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "tasks_team_id_version_index" ON "tasks" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "tasks_job_index" ON "tasks" USING btree ("job_id","team_id");--> statement-breakpoint
CREATE INDEX "tombstones_team_id_version_index" ON "tombstones" USING btree ("team_id","version");--> statement-breakpoint
CREATE INDEX "members_team_id_version_index" ON "members" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "team_details_team_id_version_index" ON "team_details" USING btree ("team_id","version") WHERE version > 0;--> statement-breakpoint
INSERT INTO "database_epoch" ("epoch") VALUES (gen_random_uuid());

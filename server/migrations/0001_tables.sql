CREATE TYPE "public"."membership_role" AS ENUM('resident', 'manager');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active', 'suspended', 'removed');--> statement-breakpoint
CREATE TYPE "public"."event_result" AS ENUM('opened', 'denied', 'failed');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('app_open', 'resident_scan', 'guest_scan', 'denied_scan', 'manual', 'command_failed');--> statement-breakpoint
CREATE TYPE "public"."open_command_state" AS ENUM('pending', 'acked', 'failed', 'timed_out');--> statement-breakpoint
CREATE TYPE "public"."pass_status" AS ENUM('active', 'expired', 'exhausted', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."wallet_platform" AS ENUM('apple', 'google', 'none');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"phone" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "communities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"default_pass_hours" integer DEFAULT 24 NOT NULL,
	"max_pass_uses" integer DEFAULT 50 NOT NULL,
	"residents_see_all" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "communities_default_pass_hours_range" CHECK ("communities"."default_pass_hours" between 1 and 720),
	CONSTRAINT "communities_max_pass_uses_range" CHECK ("communities"."max_pass_uses" between 1 and 50)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"invited_name" text,
	"sort_name" text DEFAULT '' NOT NULL,
	"invited_by" uuid,
	"unit" text NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_email_lower_case" CHECK ("memberships"."email" = lower("memberships"."email")),
	CONSTRAINT "memberships_joined_has_user" CHECK ("memberships"."status" in ('invited', 'removed') or "memberships"."user_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"day" date NOT NULL,
	"event_name" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "usage_counters_day_event_name_pk" PRIMARY KEY("day","event_name")
);
--> statement-breakpoint
CREATE TABLE "gate_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"gate_id" uuid NOT NULL,
	"type" "event_type" NOT NULL,
	"result" "event_result" NOT NULL,
	"reason" text,
	"actor_user_id" uuid,
	"membership_id" uuid,
	"unit" text,
	"pass_id" uuid,
	"remaining_uses" integer,
	"controller_id" uuid,
	"idempotency_key" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "gate_events_result_matches_type" CHECK (("gate_events"."type" = 'denied_scan') = ("gate_events"."result" = 'denied') and ("gate_events"."type" = 'command_failed') = ("gate_events"."result" = 'failed'))
);
--> statement-breakpoint
CREATE TABLE "controllers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gate_id" uuid,
	"pairing_code" text,
	"pairing_code_expires_at" timestamp (3) with time zone,
	"secret_hash" text NOT NULL,
	"connection_id" uuid,
	"last_seen_at" timestamp (3) with time zone,
	"offline_alerted_at" timestamp (3) with time zone,
	"firmware_version" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "controllers_gate_id_unique" UNIQUE("gate_id"),
	CONSTRAINT "controllers_pairing_code_unique" UNIQUE("pairing_code"),
	CONSTRAINT "controllers_secret_hash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "controllers_paired_has_no_code" CHECK ("controllers"."gate_id" is null or "controllers"."pairing_code" is null)
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL,
	"open_seconds" integer DEFAULT 5 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "gates_open_seconds_range" CHECK ("gates"."open_seconds" between 3 and 60)
);
--> statement-breakpoint
CREATE TABLE "open_commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gate_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"state" "open_command_state" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ack_at" timestamp (3) with time zone,
	"acknowledgement_id" uuid
);
--> statement-breakpoint
CREATE TABLE "guest_passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"guest_name" text NOT NULL,
	"note" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"max_uses" integer,
	"used_count" integer DEFAULT 0 NOT NULL,
	"schedule" jsonb,
	"token" text NOT NULL,
	"status" "pass_status" DEFAULT 'active' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"revoked_by" uuid,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "guest_passes_token_unique" UNIQUE("token"),
	CONSTRAINT "guest_passes_guest_name_length" CHECK (char_length("guest_passes"."guest_name") between 1 and 60),
	CONSTRAINT "guest_passes_window" CHECK ("guest_passes"."expires_at" > "guest_passes"."starts_at" and "guest_passes"."expires_at" - "guest_passes"."starts_at" <= interval '720 hours'),
	CONSTRAINT "guest_passes_max_uses_range" CHECK ("guest_passes"."max_uses" between 1 and 50),
	CONSTRAINT "guest_passes_used_count_range" CHECK ("guest_passes"."used_count" >= 0 and "guest_passes"."used_count" <= "guest_passes"."max_uses"),
	CONSTRAINT "guest_passes_token_length" CHECK (char_length("guest_passes"."token") = 32)
);
--> statement-breakpoint
CREATE TABLE "resident_passes" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	"wallet_serial" text,
	"wallet_platform" "wallet_platform" DEFAULT 'none' NOT NULL,
	"download_token_hash" text,
	"download_expires_at" timestamp (3) with time zone,
	CONSTRAINT "resident_passes_wallet_serial_unique" UNIQUE("wallet_serial"),
	CONSTRAINT "resident_passes_download_token_hash_unique" UNIQUE("download_token_hash")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"own_opens" boolean DEFAULT true NOT NULL,
	"guest_entries" boolean DEFAULT true NOT NULL,
	"all_events" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"expo_token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_throttles" (
	"subject_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"notified_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_pass_id_guest_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."guest_passes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_events" ADD CONSTRAINT "gate_events_controller_id_controllers_id_fk" FOREIGN KEY ("controller_id") REFERENCES "public"."controllers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "controllers" ADD CONSTRAINT "controllers_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_commands" ADD CONSTRAINT "open_commands_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_commands" ADD CONSTRAINT "open_commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_commands" ADD CONSTRAINT "open_commands_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_revoked_by_users_id_fk" FOREIGN KEY ("revoked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_passes" ADD CONSTRAINT "resident_passes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_current_email_unique" ON "memberships" USING btree ("community_id","email") WHERE "memberships"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "memberships_community_index" ON "memberships" USING btree ("community_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "memberships_status_index" ON "memberships" USING btree ("community_id","status","sort_name","id");--> statement-breakpoint
CREATE INDEX "memberships_search_index" ON "memberships" USING gin ("sort_name" gin_trgm_ops,"email" gin_trgm_ops,"unit" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "memberships_manager_index" ON "memberships" USING btree ("community_id") WHERE "memberships"."role" = 'manager' and "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_email_index" ON "memberships" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "gate_events_idempotency_unique" ON "gate_events" USING btree ("controller_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "gate_events_community_index" ON "gate_events" USING btree ("community_id","at","id");--> statement-breakpoint
CREATE INDEX "gate_events_type_index" ON "gate_events" USING btree ("community_id","type","at","id");--> statement-breakpoint
CREATE INDEX "gate_events_gate_index" ON "gate_events" USING btree ("gate_id","at","id");--> statement-breakpoint
CREATE INDEX "gate_events_membership_index" ON "gate_events" USING btree ("membership_id","at","id");--> statement-breakpoint
CREATE INDEX "gate_events_pass_index" ON "gate_events" USING btree ("pass_id","at","id");--> statement-breakpoint
CREATE INDEX "gate_events_actor_index" ON "gate_events" USING btree ("actor_user_id");--> statement-breakpoint
CREATE INDEX "gates_community_index" ON "gates" USING btree ("community_id");--> statement-breakpoint
CREATE INDEX "open_commands_user_index" ON "open_commands" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "open_commands_pending_index" ON "open_commands" USING btree ("created_at") WHERE "open_commands"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "guest_passes_membership_index" ON "guest_passes" USING btree ("membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "guest_passes_community_index" ON "guest_passes" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "guest_passes_status_index" ON "guest_passes" USING btree ("community_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "guest_passes_guest_name_index" ON "guest_passes" USING gin ("guest_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "guest_passes_creator_index" ON "guest_passes" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "guest_passes_expiry_index" ON "guest_passes" USING btree ("expires_at") WHERE "guest_passes"."status" = 'active';--> statement-breakpoint
CREATE INDEX "push_devices_user_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_devices_session_index" ON "push_devices" USING btree ("session_id");
CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1;--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"network_hash" text NOT NULL,
	"failed_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text NOT NULL,
	"company" text NOT NULL,
	"role" text NOT NULL,
	"customer_role" text DEFAULT 'driver' NOT NULL,
	"default_plate" text,
	"default_equipment" text,
	"language" text DEFAULT 'en' NOT NULL,
	"notify_prefs" jsonb DEFAULT '{"waitlist":true,"bookingStatus":true,"reminders":true}'::jsonb NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "booking_events" (
	"booking_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "booking_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event" text NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "booking_events_booking_id_sequence_pk" PRIMARY KEY("booking_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_no" text NOT NULL,
	"checkout_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"space_no" integer,
	"plate" text NOT NULL,
	"equipment" text NOT NULL,
	"power" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"recurrence" jsonb,
	"series_id" uuid,
	"status" text NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"daily_cap_cents" integer NOT NULL,
	"tax_rate_percent" double precision NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"tax_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"payment_id" uuid NOT NULL,
	"owed_cents" integer DEFAULT 0 NOT NULL,
	"needs_payment_method" boolean DEFAULT false NOT NULL,
	"reject_reason" text,
	"cancel_deadline" timestamp (3) with time zone NOT NULL,
	"driver_name" text,
	"reference" text,
	"search_text" text DEFAULT '' NOT NULL,
	"extends_booking_id" uuid,
	"waitlist_entry_id" uuid,
	"checked_in_at" timestamp (3) with time zone,
	"checked_out_at" timestamp (3) with time zone,
	"left_early" boolean DEFAULT false NOT NULL,
	"needs_start_reminder" boolean DEFAULT true NOT NULL,
	"needs_end_reminder" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_total" CHECK ("bookings"."total_cents" = "bookings"."subtotal_cents" + "bookings"."tax_cents"),
	CONSTRAINT "bookings_owed_range" CHECK ("bookings"."owed_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "camera_snapshots" (
	"camera_id" uuid PRIMARY KEY NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"digest" text GENERATED ALWAYS AS (left(encode(sha256(image), 'hex'), 16)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"kind" text NOT NULL,
	"terminal_id" uuid,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "cameras_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "capacity_days" (
	"day" integer NOT NULL,
	"zone_id" uuid NOT NULL,
	"counts" integer[] NOT NULL,
	"peak" integer NOT NULL,
	"spaces" integer NOT NULL,
	CONSTRAINT "capacity_days_day_zone_id_pk" PRIMARY KEY("day","zone_id"),
	CONSTRAINT "capacity_days_within_spaces" CHECK ("capacity_days"."peak" <= "capacity_days"."spaces")
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"key_hash" text,
	"terminal_id" uuid,
	"mapping" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"last_delivery_at" timestamp (3) with time zone,
	"last_accepted_count" integer DEFAULT 0 NOT NULL,
	"last_rejected_count" integer DEFAULT 0 NOT NULL,
	"last_error_at" timestamp (3) with time zone,
	"last_error_message" text DEFAULT '' NOT NULL,
	"is_failing" boolean DEFAULT false NOT NULL,
	CONSTRAINT "feeds_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "gate_visits" (
	"terminal_id" uuid NOT NULL,
	"code" text NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"gate_in_at" timestamp (3) with time zone NOT NULL,
	"gate_out_at" timestamp (3) with time zone,
	CONSTRAINT "gate_visits_terminal_id_gate_in_at_code_pk" PRIMARY KEY("terminal_id","gate_in_at","code")
);
--> statement-breakpoint
CREATE TABLE "roster_drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"phone" text
);
--> statement-breakpoint
CREATE TABLE "roster_trucks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"equipment" text NOT NULL,
	"driver_id" uuid
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"payload" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"emailed_at" timestamp (3) with time zone,
	"pushed_session_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_devices_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_methods_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"label" text NOT NULL,
	"last4" text NOT NULL,
	"provider_ref" text NOT NULL,
	"is_default" boolean NOT NULL,
	"consent" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_shares" (
	"payment_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"amount_cents" integer NOT NULL,
	"tax_cents" integer NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payment_shares_payment_id_booking_id_pk" PRIMARY KEY("payment_id","booking_id"),
	CONSTRAINT "payment_shares_refund_range" CHECK ("payment_shares"."refunded_cents" between 0 and "payment_shares"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_no" text DEFAULT 'DS-' || nextval('order_numbers') NOT NULL,
	"checkout_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"is_request" boolean NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"outcome" text,
	"refusal" jsonb,
	"status" text NOT NULL,
	"operation" text,
	"operation_started_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"processor_payment_id" text,
	"amount_cents" integer NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"deferred_refund_cents" integer DEFAULT 0 NOT NULL,
	"method_type" text,
	"method_label" text,
	"method_last4" text,
	"method_ref" text,
	"method_retention" text,
	"consent" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"charged_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	CONSTRAINT "payments_processorPaymentId_unique" UNIQUE("processor_payment_id"),
	CONSTRAINT "payments_refund_range" CHECK ("payments"."refunded_cents" + "payments"."deferred_refund_cents" between 0 and "payments"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "refund_shares" (
	"refund_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	CONSTRAINT "refund_shares_refund_id_booking_id_pk" PRIMARY KEY("refund_id","booking_id")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" text NOT NULL,
	"processor_refund_id" text NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"issued_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_processorRefundId_unique" UNIQUE("processor_refund_id")
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_label" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terminal_readings" (
	"terminal_id" uuid NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	"pregate_wait_min" integer,
	"turn_time_min" integer,
	CONSTRAINT "terminal_readings_terminal_id_observed_at_pk" PRIMARY KEY("terminal_id","observed_at")
);
--> statement-breakpoint
CREATE TABLE "terminals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"code" text,
	"lat" double precision,
	"lon" double precision,
	"gate_hours" jsonb,
	"busy_above_min" integer DEFAULT 60 NOT NULL,
	"severe_above_min" integer DEFAULT 120 NOT NULL,
	"notice_text" text DEFAULT '' NOT NULL,
	"notice_text_es" text DEFAULT '' NOT NULL,
	"notice_status" text,
	"notice_expires_at" timestamp (3) with time zone,
	"readings_revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "terminals_name_unique" UNIQUE("search_name"),
	CONSTRAINT "terminals_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "road_segments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"geometry" jsonb NOT NULL,
	"speed_kph" double precision,
	"free_flow_kph" double precision,
	"observed_at" timestamp (3) with time zone,
	CONSTRAINT "road_segments_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "vessel_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"voyage" text NOT NULL,
	"terminal_id" uuid NOT NULL,
	"berth" text,
	"eta" timestamp (3) with time zone,
	"etd" timestamp (3) with time zone,
	"ata" timestamp (3) with time zone,
	"atd" timestamp (3) with time zone,
	"has_ata_field" boolean NOT NULL,
	"has_atd_field" boolean NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vessel_calls_natural_key" UNIQUE("search_name","voyage","terminal_id")
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"zone_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"equipment" text NOT NULL,
	"power" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"offered_zone_id" uuid,
	"auto_book" jsonb,
	"booking_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_observations" (
	"observed_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"temp_c" double precision,
	"condition" text,
	"wind_kph" double precision,
	"visibility_km" double precision
);
--> statement-breakpoint
CREATE TABLE "zone_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"zone_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"spaces" integer NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"polygon" jsonb NOT NULL,
	"sizes" text[] NOT NULL,
	"power" text[] NOT NULL,
	"total_spaces" integer NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"daily_cap_cents" integer NOT NULL,
	"mode" text NOT NULL,
	"cancel_window_hours" integer NOT NULL,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"rules" text DEFAULT '' NOT NULL,
	"rules_es" text DEFAULT '' NOT NULL,
	"retired_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_events" ADD CONSTRAINT "booking_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_snapshots" ADD CONSTRAINT "camera_snapshots_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "capacity_days" ADD CONSTRAINT "capacity_days_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_visits" ADD CONSTRAINT "gate_visits_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_drivers" ADD CONSTRAINT "roster_drivers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_trucks" ADD CONSTRAINT "roster_trucks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_trucks" ADD CONSTRAINT "roster_trucks_driver_id_roster_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."roster_drivers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_shares" ADD CONSTRAINT "payment_shares_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refund_shares" ADD CONSTRAINT "refund_shares_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refund_shares" ADD CONSTRAINT "refund_shares_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminal_readings" ADD CONSTRAINT "terminal_readings_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessel_calls" ADD CONSTRAINT "vessel_calls_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_offered_zone_id_zones_id_fk" FOREIGN KEY ("offered_zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_closures" ADD CONSTRAINT "zone_closures_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_codes_expiry" ON "one_time_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("id") WHERE "users"."role" = 'staff';--> statement-breakpoint
CREATE INDEX "bookings_user_start" ON "bookings" USING btree ("user_id","start","id","status","plate","order_no","search_text");--> statement-breakpoint
CREATE INDEX "bookings_user_past" ON "bookings" USING btree ("user_id","start","id") WHERE "bookings"."status" in ('completed', 'cancelled');--> statement-breakpoint
CREATE INDEX "bookings_user_status" ON "bookings" USING btree ("user_id","status","start","id");--> statement-breakpoint
CREATE INDEX "bookings_order" ON "bookings" USING btree ("order_no");--> statement-breakpoint
CREATE INDEX "bookings_plate" ON "bookings" USING btree ("plate","end");--> statement-breakpoint
CREATE INDEX "bookings_booked" ON "bookings" USING btree ("start","id") WHERE "bookings"."status" in ('confirmed', 'active');--> statement-breakpoint
CREATE INDEX "bookings_expected" ON "bookings" USING btree ("start","id") WHERE "bookings"."status" in ('confirmed', 'active') and "bookings"."checked_in_at" is null;--> statement-breakpoint
CREATE INDEX "bookings_unconfirmed" ON "bookings" USING btree ("status","start") WHERE "bookings"."status" in ('held', 'pending_approval');--> statement-breakpoint
CREATE INDEX "bookings_on_site" ON "bookings" USING btree ("status","end","id") WHERE "bookings"."checked_in_at" is not null and "bookings"."checked_out_at" is null;--> statement-breakpoint
CREATE INDEX "bookings_owed" ON "bookings" USING btree ("start","id") WHERE "bookings"."owed_cents" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_space_in_use" ON "bookings" USING btree ("zone_id","space_no") WHERE "bookings"."status" = 'active' or ("bookings"."checked_in_at" is not null and "bookings"."checked_out_at" is null);--> statement-breakpoint
CREATE INDEX "cameras_terminal" ON "cameras" USING btree ("terminal_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feeds_command_kind" ON "feeds" USING btree ("kind") WHERE "feeds"."key_hash" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "roster_drivers_user_name" ON "roster_drivers" USING btree ("user_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "roster_trucks_user_plate" ON "roster_trucks" USING btree ("user_id","plate");--> statement-breakpoint
CREATE INDEX "roster_trucks_driver" ON "roster_trucks" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "notices_user" ON "notices" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","sequence") WHERE "notices"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notices_created" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_methods_user_ref" ON "payment_methods" USING btree ("user_id","provider_ref");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_methods_one_default" ON "payment_methods" USING btree ("user_id") WHERE "payment_methods"."is_default";--> statement-breakpoint
CREATE INDEX "payment_shares_booking" ON "payment_shares" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payments_user" ON "payments" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "payments_idempotency_key" ON "payments" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "payments_user_charged" ON "payments" USING btree ("user_id","charged_at");--> statement-breakpoint
CREATE INDEX "payments_user_returned" ON "payments" USING btree ("user_id","returned_at") WHERE "payments"."returned_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_order" ON "payments" USING btree ("order_no");--> statement-breakpoint
CREATE INDEX "payments_due" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_payment" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "refunds_user_issued" ON "refunds" USING btree ("user_id","issued_at");--> statement-breakpoint
CREATE INDEX "refunds_due" ON "refunds" USING btree ("next_check_at") WHERE "refunds"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "staff_actions_subject" ON "staff_actions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "terminal_readings_observed_at" ON "terminal_readings" USING btree ("observed_at");--> statement-breakpoint
CREATE INDEX "vessel_calls_last_event" ON "vessel_calls" USING btree (greatest("eta", "etd", "ata"));--> statement-breakpoint
CREATE INDEX "vessel_calls_observed_at" ON "vessel_calls" USING btree ("observed_at");--> statement-breakpoint
CREATE INDEX "waitlist_entries_user" ON "waitlist_entries" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "waitlist_entries_waiting" ON "waitlist_entries" USING btree ("start") WHERE "waitlist_entries"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "waitlist_entries_due" ON "waitlist_entries" USING btree ("expires_at") WHERE "waitlist_entries"."status" in ('waiting', 'offered');--> statement-breakpoint
CREATE INDEX "zone_closures_zone_end" ON "zone_closures" USING btree ("zone_id","end");
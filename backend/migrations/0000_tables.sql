CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text NOT NULL,
	"via" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"used_by" text,
	"resend_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_phone_hash_via_pk" PRIMARY KEY("phone_hash","via")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid,
	"staff_id" uuid,
	"refresh_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"caller" text NOT NULL,
	"route" text NOT NULL,
	"key" text NOT NULL,
	"status" smallint DEFAULT 0 NOT NULL,
	"record_id" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_caller_route_key_pk" PRIMARY KEY("caller","route","key")
);
--> statement-breakpoint
CREATE TABLE "limit_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"key_fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sellers" (
	"seller_name" text NOT NULL,
	"seller_phone" text NOT NULL,
	"pickup_address" text NOT NULL,
	"pickup_area" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sellers_seller_phone_seller_name_pk" PRIMARY KEY("seller_phone","seller_name")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"closed_reason" text,
	"pickup_distance_m" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"missed" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"image_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reject_reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_partnerId_kind_unique" UNIQUE("partner_id","kind")
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"line" integer NOT NULL,
	"type" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"source" text NOT NULL,
	"completes_delivery" boolean DEFAULT false NOT NULL,
	"order_id" uuid,
	"order_code" text,
	"payout_id" uuid,
	"reason" text,
	"author" text,
	"week_start" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_source_unique" UNIQUE("source"),
	CONSTRAINT "ledger_partnerId_line_unique" UNIQUE("partner_id","line")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incentive_progress" (
	"incentive_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"progress" integer NOT NULL,
	"achieved_at" timestamp (3) with time zone,
	CONSTRAINT "incentive_progress_incentive_id_partner_id_pk" PRIMARY KEY("incentive_id","partner_id")
);
--> statement-breakpoint
CREATE TABLE "incentives" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"rule" text NOT NULL,
	"target" integer NOT NULL,
	"bonus" integer NOT NULL,
	"windows" jsonb NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	"stage_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"outcome" text,
	"end_reason" text,
	"ended_at" timestamp (3) with time zone,
	"pickup_code_hash" text,
	"earned" integer DEFAULT 0 NOT NULL,
	"earned_m" integer,
	"return_state" text,
	"returned_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "order_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"partner_id" uuid,
	"staff_name" text,
	"detail" jsonb NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"issue" text,
	"note" text,
	"proposed_amount" integer,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'offered' NOT NULL,
	"category" text NOT NULL,
	"items_count" integer NOT NULL,
	"note" text,
	"seller_name" text NOT NULL,
	"seller_phone" text NOT NULL,
	"pickup_address" text NOT NULL,
	"pickup_area" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"drop_address" text NOT NULL,
	"drop_area" text NOT NULL,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"polyline" jsonb,
	"trip_m" integer NOT NULL,
	"base_pay" integer NOT NULL,
	"per_km" integer NOT NULL,
	"pickup_code_version" integer DEFAULT 1 NOT NULL,
	"pickup_code_hash" text NOT NULL,
	"delivery_otp_version" integer DEFAULT 1 NOT NULL,
	"delivery_otp_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"tracking_hash" text NOT NULL,
	"seller_hash" text NOT NULL,
	"offer_round" integer DEFAULT 0 NOT NULL,
	"next_round_at" timestamp (3) with time zone,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"reoffered_at" timestamp (3) with time zone,
	"end_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_trackingHash_unique" UNIQUE("tracking_hash"),
	CONSTRAINT "orders_sellerHash_unique" UNIQUE("seller_hash")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text,
	"dob" date,
	"vehicle_type" text,
	"vehicle_number" text,
	"pincode" text,
	"status" text DEFAULT 'registering' NOT NULL,
	"status_reason" text,
	"status_changed_at" timestamp (3) with time zone,
	"online" boolean DEFAULT false NOT NULL,
	"offline_reason" text,
	"duty_ended_at" timestamp (3) with time zone,
	"rating" real,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "payout_batches_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"count" integer NOT NULL,
	"total" bigint NOT NULL,
	"created_by" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_batches_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "payout_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"details" jsonb NOT NULL,
	"sealed_account" text,
	"is_default" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "payouts_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"partner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"details" jsonb NOT NULL,
	"sealed_account" text,
	"method_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"automatic" boolean NOT NULL,
	"day" date NOT NULL,
	"held" boolean DEFAULT false NOT NULL,
	"new_destination" boolean DEFAULT false NOT NULL,
	"batch_id" uuid,
	"reference" text,
	"fail_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"processing_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	CONSTRAINT "payout_is_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"restored_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"week_start" date PRIMARY KEY NOT NULL,
	"last_partner_id" uuid,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"name" text PRIMARY KEY NOT NULL,
	"stored" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"username" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"detail" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"disabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_accounts_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_role" text NOT NULL,
	"author" text,
	"body" text NOT NULL,
	"image_id" uuid,
	"order_id" uuid,
	"issue" text,
	"client_id" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "support_messages_partnerId_number_unique" UNIQUE("partner_id","number")
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL,
	"read_number" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"waiting_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"partner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" real NOT NULL,
	"speed" real,
	"mocked" boolean NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pings_partner_id_id_pk" PRIMARY KEY("partner_id","id")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"fix_at" timestamp (3) with time zone,
	"contact_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentive_progress" ADD CONSTRAINT "incentive_progress_incentive_id_incentives_id_fk" FOREIGN KEY ("incentive_id") REFERENCES "public"."incentives"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentive_progress" ADD CONSTRAINT "incentive_progress_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_flags" ADD CONSTRAINT "order_flags_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_flags" ADD CONSTRAINT "order_flags_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_methods" ADD CONSTRAINT "payout_methods_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_partner_id_index" ON "passkeys" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "sessions_partner_id_index" ON "sessions" USING btree ("partner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_phone_a_partner" ON "sessions" USING btree ("partner_id") WHERE replaced_at is null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sellers_used_at_index" ON "sellers" USING btree ("used_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_pending_offer_a_partner" ON "offers" USING btree ("partner_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "missed_offers" ON "offers" USING btree ("partner_id") WHERE missed;--> statement-breakpoint
CREATE INDEX "offers_order_id_index" ON "offers" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "documents_image_id_index" ON "documents" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "ledger_partner_id_week_start_line_index" ON "ledger" USING btree ("partner_id","week_start","line");--> statement-breakpoint
CREATE INDEX "images_partner_id_index" ON "images" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "incentives_ends_at_id_index" ON "incentives" USING btree ("ends_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_winner_an_order" ON "assignments" USING btree ("order_id") WHERE outcome is distinct from 'released';--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_order_a_partner" ON "assignments" USING btree ("partner_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "assignments_order_id_partner_id_index" ON "assignments" USING btree ("order_id","partner_id");--> statement-breakpoint
CREATE INDEX "assignments_partner_id_accepted_at_id_index" ON "assignments" USING btree ("partner_id","accepted_at","id");--> statement-breakpoint
CREATE INDEX "returns_due" ON "assignments" USING btree ("partner_id") WHERE return_state = 'due';--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_flag_a_kind" ON "order_flags" USING btree ("order_id","partner_id","kind") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "order_flags_order_id_index" ON "order_flags" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_created_at_number_index" ON "orders" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "orders_status_created_at_number_index" ON "orders" USING btree ("status","created_at","number");--> statement-breakpoint
CREATE INDEX "open_orders" ON "orders" USING btree ("created_at","number") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "orders_customer_phone_index" ON "orders" USING btree ("customer_phone");--> statement-breakpoint
CREATE INDEX "partners_created_at_id_index" ON "partners" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "partners_status_status_changed_at_id_index" ON "partners" USING btree ("status","status_changed_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_account_a_phone" ON "partners" USING btree ("phone") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "payout_methods_partner_id_index" ON "payout_methods" USING btree ("partner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_default_method" ON "payout_methods" USING btree ("partner_id") WHERE is_default;--> statement-breakpoint
CREATE UNIQUE INDEX "one_withdrawal_a_day_and_settlement_a_week" ON "payouts" USING btree ("partner_id","day","automatic") WHERE automatic or status <> 'failed';--> statement-breakpoint
CREATE INDEX "payouts_partner_id_created_at_number_index" ON "payouts" USING btree ("partner_id","created_at","number");--> statement-breakpoint
CREATE INDEX "payouts_status_created_at_number_index" ON "payouts" USING btree ("status","created_at","number");--> statement-breakpoint
CREATE INDEX "payouts_batch_id_status_index" ON "payouts" USING btree ("batch_id","status");--> statement-breakpoint
CREATE INDEX "payouts_created_at_number_index" ON "payouts" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "audit_log_created_at_id_index" ON "audit_log" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_subject_id_index" ON "audit_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_log_username_action_created_at_id_index" ON "audit_log" USING btree ("username","action","created_at","id");--> statement-breakpoint
CREATE INDEX "support_messages_partner_id_sent_at_number_index" ON "support_messages" USING btree ("partner_id","sent_at","number");--> statement-breakpoint
CREATE INDEX "support_threads_last_message_at_partner_id_index" ON "support_threads" USING btree ("last_message_at","partner_id");--> statement-breakpoint
CREATE INDEX "waiting_threads" ON "support_threads" USING btree ("waiting_since","partner_id") WHERE waiting_since is not null;--> statement-breakpoint
CREATE INDEX "order_trails" ON "pings" USING btree ("order_id","recorded_at") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "pings_recorded_at_index" ON "pings" USING btree ("recorded_at");
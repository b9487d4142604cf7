CREATE TABLE "idempotency_keys" (
	"install_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"charged_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_install_id_key_pk" PRIMARY KEY("install_id","key")
);
--> statement-breakpoint
CREATE TABLE "quota_periods" (
	"install_id" uuid PRIMARY KEY NOT NULL,
	"period_start" timestamp with time zone NOT NULL,
	"used" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"transcript_text" text,
	"sent_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone
);
--> statement-breakpoint
CREATE INDEX "idempotency_keys_charged_at" ON "idempotency_keys" USING btree ("charged_at");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("received_at","id") WHERE "reports"."resolved_at" is null;